import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useServices } from '../AppContext';
import { useShowMessage } from '../hooks/useShowMessage';

export function CameraUnavailable({ cause }: { cause: 'denied' | 'failed' }) {
  const { appLauncher } = useServices();
  const showMessage = useShowMessage();

  if (cause === 'failed') {
    return (
      <EmptyState
        icon="camera-off-outline"
        title="Couldn't start the camera"
        message="Another app may be using it. You can still scan a picture of the code."
      />
    );
  }
  return (
    <EmptyState
      icon="camera-off-outline"
      title="Camera access is off"
      message="Linkloupe uses the camera only to read QR codes. Allow it in your phone's settings, or scan a picture of the code."
    >
      <Button
        label="Open system settings"
        variant="filled"
        onPress={() =>
          appLauncher.openSystemSettings().catch(() => showMessage("Couldn't open the settings"))
        }
      />
    </EmptyState>
  );
}
