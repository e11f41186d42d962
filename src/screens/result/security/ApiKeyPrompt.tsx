import { useStore } from 'zustand';
import { KEYSTORE_ERROR_MESSAGES } from '../../../api/messages/securityMessages';
import type { ApiKeyStatus } from '../../../api/stores/apiKeyStore';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { Notice } from '../../../components/Notice';
import { useStores } from '../../AppContext';
import { useAppNavigation } from '../../navigation';

/** Says why no check can run, and renders nothing if a key is saved. */
export function ApiKeyPrompt({ status }: { status: ApiKeyStatus }) {
  const navigation = useAppNavigation();
  const readApiKey = useStore(useStores().apiKey, (state) => state.readApiKey);
  const openSettings = () => navigation.navigate('Settings');

  if (status === 'unreadable') {
    return (
      <Notice
        tone="caution"
        {...KEYSTORE_ERROR_MESSAGES.read}
        actions={
          <>
            <Button label="Retry" icon="refresh" onPress={readApiKey} />
            <Button label="Open Settings" onPress={openSettings} />
          </>
        }
      />
    );
  }
  return (
    status === 'missing' && (
      <Card isFlush>
        <EmptyState
          icon="shield-key-outline"
          title="Add your VirusTotal API key in Settings"
          message="VirusTotal asks dozens of security engines about a link. A key is free, and nothing is sent until you ask."
        >
          <Button label="Open Settings" variant="filled" onPress={openSettings} />
        </EmptyState>
      </Card>
    )
  );
}
