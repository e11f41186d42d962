import { useMemo } from 'react';
import { planSubmission } from '../../../api/security/planSubmission';
import { Button } from '../../../components/Button';

type Props = { url: string; isChecked: boolean; onOpenCheck(url: string): void };

/** Opens a hop in the Security tab, which shows what will be sent before anything is. */
export function CheckHopButton({ url, isChecked, onOpenCheck }: Props) {
  const isAllowed = useMemo(() => planSubmission(url).status === 'allowed', [url]);
  const label = isChecked ? 'Show VirusTotal result' : 'Check this hop';
  return (
    isAllowed && <Button label={label} icon="shield-search" onPress={() => onOpenCheck(url)} />
  );
}
