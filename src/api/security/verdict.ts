import { getChainUrls } from '../storage/analysisRecord';
import type { Analysis } from '../storage/analysisSchema';
import type { SecurityCheck, Verdict } from '../storage/securityCheckSchema';

const VERDICT_RANKS: Record<Verdict, number> = {
  clean: 0,
  unknown: 1,
  suspicious: 2,
  malicious: 3,
};

export type EngineCounts = Pick<
  SecurityCheck,
  'malicious' | 'suspicious' | 'harmless' | 'undetected'
>;

export function getVerdict({ malicious, suspicious, harmless, undetected }: EngineCounts): Verdict {
  if (malicious > 0) {
    return 'malicious';
  }
  if (suspicious > 0) {
    return 'suspicious';
  }
  return harmless + undetected > 0 ? 'clean' : 'unknown';
}

/** Returns the completed check with the worst verdict among the URLs of the current chain. */
export function findWorstCheck(analysis: Analysis): SecurityCheck | null {
  const chainUrls = getChainUrls(analysis);
  const [worstCheck] = analysis.securityChecks
    .filter((check) => check.state === 'completed' && chainUrls.includes(check.hopUrl))
    .sort((left, right) => VERDICT_RANKS[right.verdict] - VERDICT_RANKS[left.verdict]);
  return worstCheck ?? null;
}
