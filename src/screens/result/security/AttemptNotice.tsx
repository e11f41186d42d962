import {
  SCAN_RUNNING_MESSAGE,
  SCANNER_ERROR_MESSAGES,
} from '../../../api/messages/securityMessages';
import type { SecurityCheck } from '../../../api/storage/securityCheckSchema';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { useAppNavigation } from '../../navigation';

type Props = { check: SecurityCheck; onRetry(): void; onDismiss(): void };

/** Explains a check that failed or whose scan is still running. */
export function AttemptNotice({ check: { errorCode }, onRetry, onDismiss }: Props) {
  const navigation = useAppNavigation();
  const isRunning = errorCode === null;
  const { title, message } = isRunning ? SCAN_RUNNING_MESSAGE : SCANNER_ERROR_MESSAGES[errorCode];
  useAnnouncement(title);

  return (
    <Notice
      tone={isRunning ? 'neutral' : 'caution'}
      icon={isRunning ? 'timer-sand' : undefined}
      title={title}
      message={message}
      onDismiss={onDismiss}
      actions={
        <>
          <Button label={isRunning ? 'Try again' : 'Retry'} icon="refresh" onPress={onRetry} />
          {errorCode === 'invalid_key' && (
            <Button label="Open Settings" onPress={() => navigation.navigate('Settings')} />
          )}
        </>
      }
    />
  );
}
