import { Camera, CameraView, scanFromURLAsync, type BarcodeScanningResult } from 'expo-camera';
import { File } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { StyleSheet } from 'react-native';
import type { PictureScanResult, QrCameraProps, QrScanner } from '../services';

/**
 * On Android, `data` is ML Kit's display value, which can omit part of the code's content. On iOS
 * there is no `raw`, and `data` is absent for binary content.
 */
function getEncodedText({ raw, data }: BarcodeScanningResult): string {
  return raw ?? data ?? '';
}

function QrCamera({ isTorchOn, onScan, onError }: QrCameraProps) {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      enableTorch={isTorchOn}
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={(barcode) => onScan(getEncodedText(barcode))}
      onMountError={onError}
    />
  );
}

async function scanPicture(): Promise<PictureScanResult> {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
  const pictureUri = assets?.[0]?.uri;
  if (pictureUri === undefined) {
    return { status: 'cancelled' };
  }

  try {
    const texts = (await scanFromURLAsync(pictureUri, ['qr'])).map(getEncodedText);
    return texts.length > 0 ? { status: 'found', texts } : { status: 'not_found' };
  } finally {
    // pictureUri names the picker's copy in the cache directory, not the original.
    new File(pictureUri).delete();
  }
}

export const qrScanner: QrScanner = {
  Camera: QrCamera,
  requestCameraPermission: async () => (await Camera.requestCameraPermissionsAsync()).granted,
  hasCameraPermission: async () => (await Camera.getCameraPermissionsAsync()).granted,
  scanPicture,
};
