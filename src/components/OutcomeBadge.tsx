import { OUTCOME_LABELS } from '../api/messages/outcomeMessages';
import type { Outcome } from '../api/storage/outcome';
import type { Tone } from '../theme';
import { Badge } from './Badge';
import type { IconName } from './Icon';

export const OUTCOME_STYLES: Record<Outcome, { tone: Tone; icon: IconName }> = {
  pending: { tone: 'neutral', icon: 'clock-outline' },
  reached: { tone: 'neutral', icon: 'flag-checkered' },
  broken: { tone: 'caution', icon: 'link-variant-off' },
  http_error: { tone: 'caution', icon: 'server-off' },
  download: { tone: 'neutral', icon: 'file-download-outline' },
  app_link: { tone: 'neutral', icon: 'apps' },
  sign_in_required: { tone: 'neutral', icon: 'lock-outline' },
  blocked: { tone: 'neutral', icon: 'robot-off-outline' },
  unresolved_redirect: { tone: 'neutral', icon: 'help-circle-outline' },
  not_requested: { tone: 'accent', icon: 'hand-back-right-outline' },
  offline: { tone: 'caution', icon: 'wifi-off' },
  timeout: { tone: 'caution', icon: 'timer-sand-complete' },
  dns_error: { tone: 'caution', icon: 'web-off' },
  tls_error: { tone: 'danger', icon: 'lock-alert-outline' },
  connection_failed: { tone: 'caution', icon: 'lan-disconnect' },
  loop_detected: { tone: 'caution', icon: 'sync-alert' },
  too_many_redirects: { tone: 'caution', icon: 'dots-horizontal-circle-outline' },
  invalid_redirect: { tone: 'danger', icon: 'cancel' },
};

export function OutcomeBadge({ outcome }: { outcome: Outcome }) {
  return <Badge {...OUTCOME_STYLES[outcome]} label={OUTCOME_LABELS[outcome]} />;
}
