import {
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import { keystore } from './keystore';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'AccessibleWhenUnlockedThisDeviceOnly' },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
  getGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

it('returns the stored key', async () => {
  getGenericPassword.mockResolvedValue({ username: 'apiKey', password: 'secret' });

  expect(await keystore.getApiKey()).toBe('secret');
});

it('returns null if no key is stored', async () => {
  getGenericPassword.mockResolvedValue(false);

  expect(await keystore.getApiKey()).toBeNull();
});

it('rejects if the keystore cannot be read', async () => {
  getGenericPassword.mockRejectedValue(new Error('Keystore locked.'));

  await expect(keystore.getApiKey()).rejects.toThrow('Keystore locked.');
});

it('saves the key for this device only', async () => {
  setGenericPassword.mockResolvedValue({});

  await keystore.saveApiKey('secret');

  expect(setGenericPassword).toHaveBeenLastCalledWith(
    'apiKey',
    'secret',
    expect.objectContaining({ accessible: 'AccessibleWhenUnlockedThisDeviceOnly' }),
  );
});

it('rejects if the key was not saved', async () => {
  setGenericPassword.mockResolvedValue(false);

  await expect(keystore.saveApiKey('secret')).rejects.toThrow('returned false');
});

it('rejects if the key was not removed', async () => {
  resetGenericPassword.mockResolvedValue(false);

  await expect(keystore.removeApiKey()).rejects.toThrow('returned false');
});
