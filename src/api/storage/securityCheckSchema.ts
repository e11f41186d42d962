import * as z from 'zod/mini';
import { SCANNER_ERROR_CODES } from '../security/scannerErrorCodes';

/** A URL has at most one completed check and one later attempt that is queued or has failed. */
export const securityCheckSchema = z.object({
  /** The URL in the redirect chain that the check is about. */
  hopUrl: z.string(),
  /** What was sent to VirusTotal, which may lack the fragment or a token of `hopUrl`. */
  submittedUrl: z.string(),
  state: z.enum(['queued', 'completed', 'failed']),
  errorCode: z.nullable(z.enum(SCANNER_ERROR_CODES)),
  /** The id of a submitted scan that has not finished. */
  scanId: z.nullable(z.string()),
  verdict: z.enum(['clean', 'suspicious', 'malicious', 'unknown']),
  harmless: z.number(),
  malicious: z.number(),
  suspicious: z.number(),
  undetected: z.number(),
  timeout: z.number(),
  scannedAt: z.nullable(z.string()),
  flaggingEngines: z.array(
    z.object({
      engineName: z.string(),
      category: z.enum(['malicious', 'suspicious']),
      result: z.string(),
    }),
  ),
  reportUrl: z.nullable(z.string()),
});

export type SecurityCheck = z.infer<typeof securityCheckSchema>;
export type Verdict = SecurityCheck['verdict'];
