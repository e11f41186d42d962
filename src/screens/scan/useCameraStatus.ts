import { useEffect, useState } from 'react';
import { useServices } from '../AppContext';

type CameraStatus = 'requesting' | 'available' | 'denied' | 'failed';

/** Asks for the camera permission once, and notices a change made in the system settings. */
export function useCameraStatus() {
  const { qrScanner, appLifecycle } = useServices();
  const [cameraStatus, setCameraStatus] = useState<CameraStatus>('requesting');

  useEffect(() => {
    function applyPermission(permission: Promise<boolean>) {
      permission.then(
        (isGranted) => setCameraStatus(isGranted ? 'available' : 'denied'),
        () => setCameraStatus('failed'),
      );
    }

    applyPermission(qrScanner.requestCameraPermission());
    return appLifecycle.subscribe((isInForeground) => {
      if (isInForeground) {
        applyPermission(qrScanner.hasCameraPermission());
      }
    });
  }, [qrScanner, appLifecycle]);

  return { cameraStatus, reportCameraFailure: () => setCameraStatus('failed') };
}
