import { useIsFocused } from '@react-navigation/native';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { useAnnouncement } from '../../components/useAnnouncement';
import type { ScreenProps } from '../navigation';
import { CameraUnavailable } from './CameraUnavailable';
import { ScannedTextDialog } from './ScannedTextDialog';
import { useCameraStatus } from './useCameraStatus';
import { useScan } from './useScan';
import { Viewfinder } from './Viewfinder';

const PICTURE_MESSAGES = {
  no_code_in_picture: 'No QR code was found in that picture. Try a sharper or closer one.',
  picture_unreadable: "Couldn't scan that picture. Try another one, or use the camera.",
};

export function ScanScreen({ navigation }: ScreenProps<'Scan'>) {
  const { cameraStatus, reportCameraFailure } = useCameraStatus();
  const { problem, isReadingPicture, scanPicture, handleCameraCode, dismissProblem } = useScan();
  const isFocused = useIsFocused();
  const isCovered = !isFocused || isReadingPicture || problem?.code === 'not_a_link';
  const pictureMessage =
    problem && problem.code !== 'not_a_link' ? PICTURE_MESSAGES[problem.code] : null;
  useAnnouncement(pictureMessage);

  return (
    <Screen title="Scan QR" onBack={navigation.goBack}>
      <ScreenScrollView>
        {pictureMessage !== null && (
          <Notice tone="caution" message={pictureMessage} onDismiss={dismissProblem} />
        )}
        {cameraStatus === 'denied' || cameraStatus === 'failed' ? (
          <CameraUnavailable cause={cameraStatus} />
        ) : (
          <Viewfinder
            isCameraOn={cameraStatus === 'available' && !isCovered}
            onScan={handleCameraCode}
            onError={reportCameraFailure}
          />
        )}
        <Button
          label="Scan a picture"
          icon="image-outline"
          variant="tonal"
          isBusy={isReadingPicture}
          onPress={scanPicture}
        />
      </ScreenScrollView>
      {problem?.code === 'not_a_link' && (
        <ScannedTextDialog text={problem.text} onClose={dismissProblem} />
      )}
    </Screen>
  );
}
