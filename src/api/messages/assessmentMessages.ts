import type { Assessment, RiskLevel } from '../security/assessment';
import type { SecurityCheck } from '../storage/securityCheckSchema';
import { sanitizeText } from '../text/sanitizeText';
import { describeWarning } from './describeWarning';

export const RISK_LEVEL_LABELS: Record<RiskLevel, string> = {
  none: 'No warning signs found',
  caution: 'Be careful',
  danger: 'Likely a trap',
};

/** Sums up a completed check in one sentence, without a full stop. */
export function describeSecurityCheck(check: SecurityCheck): string {
  const flaggedCount = check.malicious + check.suspicious;
  const engineCount = flaggedCount + check.harmless + check.undetected;
  if (flaggedCount > 0) {
    return `${flaggedCount} of ${engineCount} engines flagged this link`;
  }
  return check.harmless > 0 ? 'No engine has flagged this link' : 'No engine has an opinion yet';
}

/** Returns one sentence for each warning sign, and one for the VirusTotal verdict. */
export function listReasons({ warnings, securityCheck }: Assessment): string[] {
  const reasons = warnings.map((warning) => sanitizeText(describeWarning(warning)));
  return securityCheck === null
    ? reasons
    : [...reasons, `VirusTotal: ${describeSecurityCheck(securityCheck)}.`];
}
