import { RISK_LEVEL_LABELS } from '../api/messages/assessmentMessages';
import type { RiskLevel } from '../api/security/assessment';
import { Badge } from './Badge';

/** Marks a list row that has warning signs, and renders nothing for one that has none. */
export function RiskBadge({ riskLevel }: { riskLevel: RiskLevel }) {
  return riskLevel === 'none' ? null : (
    <Badge tone={riskLevel} label={RISK_LEVEL_LABELS[riskLevel]} />
  );
}
