import * as z from 'zod/mini';
import {
  ANALYSIS_ERROR_CODES,
  DESTINATION_STATES,
  REDIRECT_KINDS,
} from '../analysis/analysisResult';
import { DEVICE_PROFILES } from '../analysis/deviceProfiles';
import type { HttpHeaders } from '../services';
import { PAUSE_REASONS } from '../url/pauseReasons';
import { securityCheckSchema } from './securityCheckSchema';

const nullableString = z.nullable(z.string());

function isHeader(header: unknown): boolean {
  return Array.isArray(header) && typeof header[0] === 'string' && typeof header[1] === 'string';
}

// Headers are most of a record, and a tuple schema for each one would double its parsing time.
const headersSchema = z.custom<HttpHeaders>(
  (value) => Array.isArray(value) && value.every(isHeader),
);

const hopSchema = z.object({
  index: z.number(),
  url: z.string(),
  method: z.enum(['HEAD', 'GET']),
  statusCode: z.number(),
  statusText: z.string(),
  locationHeader: nullableString,
  durationMs: z.number(),
  headers: headersSchema,
  redirectKind: z.nullable(z.enum(REDIRECT_KINDS)),
});

const attributionSchema = z.object({
  siteName: nullableString,
  author: nullableString,
  publishedDate: nullableString,
  canonicalUrl: nullableString,
});

const downloadSchema = z.object({
  contentType: nullableString,
  byteLength: z.nullable(z.number()),
  fileName: nullableString,
});

export const analysisSchema = z.object({
  id: z.string(),
  inputUrl: z.string(),
  normalizedUrl: z.string(),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
  isFavourite: z.boolean(),
  deviceProfile: z.enum(DEVICE_PROFILES),
  /** The final URL before the latest re-analysis, if that changed it. */
  previousFinalUrl: nullableString,
  securityChecks: z.array(securityCheckSchema),

  // The fields of AnalysisResult. The status is 'pending' until a trace has ended.
  status: z.enum(['pending', 'done', 'failed']),
  errorCode: z.nullable(z.enum(ANALYSIS_ERROR_CODES)),
  finalUrl: nullableString,
  failedUrl: nullableString,
  hops: z.array(hopSchema),
  hopCount: z.number(),
  finalStatusCode: z.nullable(z.number()),
  title: nullableString,
  description: nullableString,
  destinationState: z.nullable(z.enum(DESTINATION_STATES)),
  attribution: z.optional(attributionSchema),
  download: z.optional(downloadSchema),
  protectedUrl: z.optional(z.string()),
  pauseReason: z.optional(z.enum(PAUSE_REASONS)),
});

export type Analysis = z.infer<typeof analysisSchema>;
