import { useStore } from 'zustand';
import { Notice } from '../../components/Notice';
import { useStores } from '../AppContext';

export function VisitNotice() {
  const { hasSeenVisitNotice, changeSetting } = useStore(useStores().settings);
  if (hasSeenVisitNotice) {
    return null;
  }
  return (
    <Notice
      tone="neutral"
      icon="eye-outline"
      message="The site sees the check, as if you had opened the link."
      onDismiss={() => changeSetting('hasSeenVisitNotice', true)}
    />
  );
}
