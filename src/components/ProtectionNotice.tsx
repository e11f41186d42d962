import { PROTECTION_MESSAGES } from '../api/messages/editorMessages';
import type { ProtectionReason } from '../api/url/findProtectionReason';
import { Notice } from './Notice';

/** Explains why a link's trackers are not removed. */
export function ProtectionNotice({ reason }: { reason: ProtectionReason }) {
  return (
    <Notice
      tone="accent"
      icon="lock-outline"
      title="Trackers kept"
      message={PROTECTION_MESSAGES[reason]}
    />
  );
}
