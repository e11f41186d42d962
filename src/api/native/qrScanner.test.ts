import { scanFromURLAsync } from 'expo-camera';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { qrScanner } from './qrScanner';

const PICTURE_URI = 'file:///cache/ImagePicker/picture.png';
const mockDeleteFile = jest.fn();

jest.mock('react-native', () => ({ StyleSheet: {} }));
jest.mock('expo-camera', () => ({ CameraView: 'CameraView', scanFromURLAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  File: jest.fn((uri) => ({ delete: () => mockDeleteFile(uri) })),
}));

describe('Camera', () => {
  it.each([
    ['the raw value on Android', { raw: 'tel:+15550100', data: '+15550100' }, 'tel:+15550100'],
    ['the data on iOS', { data: 'https://a.example' }, 'https://a.example'],
    ['no text for binary content', {}, ''],
  ])('reports %s', (_description, barcode, expectedText) => {
    const onScan = jest.fn();
    const cameraView = qrScanner.Camera({ isTorchOn: false, onScan, onError: jest.fn() });

    cameraView.props.onBarcodeScanned(barcode);

    expect(onScan).toHaveBeenCalledWith(expectedText);
  });
});

describe('scanPicture', () => {
  beforeEach(() => {
    mockDeleteFile.mockClear();
    launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [{ uri: PICTURE_URI }] });
    scanFromURLAsync.mockResolvedValue([]);
  });

  it('returns the text of every code', async () => {
    scanFromURLAsync.mockResolvedValue([{ data: 'a' }, { raw: 'tel:1', data: '1' }]);

    expect(await qrScanner.scanPicture()).toEqual({ status: 'found', texts: ['a', 'tel:1'] });
  });

  it('reports a picture with no code', async () => {
    expect(await qrScanner.scanPicture()).toEqual({ status: 'not_found' });
  });

  it('reports a dismissed picker', async () => {
    launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await qrScanner.scanPicture()).toEqual({ status: 'cancelled' });
  });

  it('deletes the cached copy', async () => {
    await qrScanner.scanPicture();

    expect(mockDeleteFile).toHaveBeenCalledWith(PICTURE_URI);
  });

  it('deletes the cached copy if decoding fails', async () => {
    scanFromURLAsync.mockRejectedValue(new Error('ML Kit is unavailable.'));

    await expect(qrScanner.scanPicture()).rejects.toThrow('ML Kit');
    expect(mockDeleteFile).toHaveBeenCalledWith(PICTURE_URI);
  });
});
