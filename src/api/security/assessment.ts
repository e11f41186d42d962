import { getChainUrls } from '../storage/analysisRecord';
import type { Analysis } from '../storage/analysisSchema';
import type { SecurityCheck, Verdict } from '../storage/securityCheckSchema';
import { findChainWarnings } from '../url/findChainWarnings';
import type { UrlWarning } from '../url/findUrlWarnings';
import { unwrapUrl } from '../url/unwrapUrl';
import { findWorstCheck } from './verdict';

export type RiskLevel = 'none' | 'caution' | 'danger';

/** The warning signs of a chain and its VirusTotal verdict, as one judgement. */
export type Assessment = {
  riskLevel: RiskLevel;
  warnings: UrlWarning[];
  securityCheck: SecurityCheck | null;
};

export type Chain = Parameters<typeof findChainWarnings>[0];

export function getChain(analysis: Analysis): Chain {
  return {
    urls: getChainUrls(analysis),
    download: analysis.download,
    isWebPage: analysis.destinationState === 'reached',
  };
}

export function getRiskLevel(warnings: UrlWarning[], verdict: Verdict | null): RiskLevel {
  const severities = warnings.map((warning) => warning.severity);
  if (verdict === 'malicious' || severities.includes('danger')) {
    return 'danger';
  }
  return verdict === 'suspicious' || severities.includes('caution') ? 'caution' : 'none';
}

export function assessAnalysis(analysis: Analysis): Assessment {
  const warnings = findChainWarnings(getChain(analysis));
  const securityCheck = findWorstCheck(analysis);
  const riskLevel = getRiskLevel(warnings, securityCheck?.verdict ?? null);
  return { riskLevel, warnings, securityCheck };
}

/** Assesses a link that has not been requested, together with the link that it wraps. */
export function assessUrl(url: string): Assessment {
  const warnings = findChainWarnings({ urls: [...new Set([url, unwrapUrl(url).url])] });
  return { riskLevel: getRiskLevel(warnings, null), warnings, securityCheck: null };
}
