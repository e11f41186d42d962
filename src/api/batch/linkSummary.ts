import { assessAnalysis, type RiskLevel } from '../security/assessment';
import { getChainUrls } from '../storage/analysisRecord';
import type { Analysis } from '../storage/analysisSchema';
import { getOutcome, type Outcome } from '../storage/outcome';
import type { Verdict } from '../storage/securityCheckSchema';
import { findLostTags } from '../url/traceParams';

/** The findings that a batch row, the filters and the CSV export share. */
export type LinkSummary = {
  outcome: Outcome;
  riskLevel: RiskLevel;
  verdict: Verdict | null;
  lostTags: string[];
};

export function summarizeLink(analysis: Analysis): LinkSummary {
  const { riskLevel, securityCheck } = assessAnalysis(analysis);
  return {
    outcome: getOutcome(analysis),
    riskLevel,
    verdict: securityCheck?.verdict ?? null,
    lostTags: findLostTags(getChainUrls(analysis)),
  };
}
