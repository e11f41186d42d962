import { useEffect } from 'react';
import type { PictureScanResult, QrCameraProps, QrScanner } from '../../src/api/services';
import { createEmitter } from './createEmitter';

type ScannerState = {
  isPermissionGranted: boolean;
  permissionRequestCount: number;
  isTorchOn: boolean;
  pictureResult: PictureScanResult;
};

/** A camera with no picture. `showCode` reports one frame with a QR code to a mounted camera. */
export function createFakeQrScanner() {
  const state: ScannerState = {
    isPermissionGranted: true,
    permissionRequestCount: 0,
    isTorchOn: false,
    pictureResult: { status: 'not_found' },
  };
  const scanEvents = createEmitter<string>();
  const errorEvents = createEmitter<null>();

  function setTorch(isTorchOn: boolean) {
    state.isTorchOn = isTorchOn;
  }

  function Camera({ isTorchOn, onScan, onError }: QrCameraProps) {
    useEffect(() => scanEvents.subscribe(onScan), [onScan]);
    useEffect(() => errorEvents.subscribe(onError), [onError]);
    useEffect(() => {
      setTorch(isTorchOn);
      return () => setTorch(false);
    }, [isTorchOn]);
    return null;
  }

  const qrScanner: QrScanner = {
    Camera,
    hasCameraPermission: async () => state.isPermissionGranted,
    async requestCameraPermission() {
      state.permissionRequestCount += 1;
      return state.isPermissionGranted;
    },
    scanPicture: async () => state.pictureResult,
  };

  return {
    ...qrScanner,
    state,
    isCameraRunning: scanEvents.hasListeners,
    showCode: scanEvents.emit,
    failCamera: () => errorEvents.emit(null),
  };
}

export type FakeQrScanner = ReturnType<typeof createFakeQrScanner>;
