import { assessUrl } from '../../../api/security/assessment';
import type { SecurityCheck } from '../../../api/storage/securityCheckSchema';
import { RiskBadge } from '../../../components/RiskBadge';
import { VerdictChip } from '../../../components/VerdictChip';
import { WrapRow } from '../../../components/WrapRow';

/** The verdict in a row. The URL's own warning signs join it, so that green never hides them. */
export function UrlVerdict({ check }: { check: SecurityCheck }) {
  return (
    <WrapRow>
      <RiskBadge riskLevel={assessUrl(check.hopUrl).riskLevel} />
      <VerdictChip verdict={check.verdict} />
    </WrapRow>
  );
}
