import NativeClipboard from '@react-native-clipboard/clipboard';
import { clipboard } from './clipboard';

jest.mock('react-native', () => ({ Platform: { OS: 'android' } }));
jest.mock('@react-native-clipboard/clipboard', () => ({ getString: jest.fn() }));

it('returns the copied text', async () => {
  NativeClipboard.getString.mockResolvedValue('https://a.example/null');

  expect(await clipboard.getText()).toBe('https://a.example/null');
});

it('returns no text for a copied image on Android', async () => {
  NativeClipboard.getString.mockResolvedValue('null');

  expect(await clipboard.getText()).toBe('');
});
