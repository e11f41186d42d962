import { Linking } from 'react-native';
import { appLauncher } from './appLauncher';

jest.mock('react-native', () => ({ Linking: { openURL: jest.fn() } }));

beforeEach(() => jest.clearAllMocks());

it('opens the serialized URL, so that the system sees the host that the app showed', async () => {
  await appLauncher.openInBrowser('https://a.example\\@b.example');

  expect(Linking.openURL).toHaveBeenCalledWith('https://a.example/@b.example');
});

it.each(['tel:123', 'intent://a#Intent;end', 'javascript:alert(1)'])('refuses %s', async (url) => {
  await expect(appLauncher.openInBrowser(url)).rejects.toThrow('http or https');
  expect(Linking.openURL).not.toHaveBeenCalled();
});
