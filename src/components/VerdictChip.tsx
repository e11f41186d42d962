import type { Verdict } from '../api/storage/securityCheckSchema';
import { Badge, type BadgeProps } from './Badge';

const VERDICT_BADGES: Record<Verdict, BadgeProps> = {
  clean: { tone: 'success', icon: 'shield-check-outline', label: 'Clean' },
  suspicious: { tone: 'caution', icon: 'shield-alert-outline', label: 'Suspicious' },
  malicious: { tone: 'danger', icon: 'shield-remove-outline', label: 'Malicious' },
  unknown: { tone: 'neutral', icon: 'shield-outline', label: 'Unknown' },
};

export function VerdictChip({ verdict }: { verdict: Verdict }) {
  return <Badge {...VERDICT_BADGES[verdict]} />;
}
