import { screen } from '@testing-library/react-native';
import { pressButton, renderApp } from '../test/renderApp';
import { neverRespond } from '../test/routes';

jest.mock('./screens/settings/SettingsScreen', () => ({
  SettingsScreen() {
    throw new Error('SettingsScreen failed to render.');
  },
}));

describe('the launch screen', () => {
  it('stays while the theme setting is being read', async () => {
    const { device } = await renderApp({
      beforeLaunch: ({ storage }) =>
        jest.spyOn(storage, 'getItem').mockImplementation(neverRespond),
    });
    expect(device.state.isLaunchScreenVisible).toBe(true);
  });

  it('is hidden once Home has rendered', async () => {
    const { device } = await renderApp();
    expect(device.state.isLaunchScreenVisible).toBe(false);
  });
});

describe('the error boundary', () => {
  it('leads back to Home after a screen throws', async () => {
    // React logs every error that a boundary catches.
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
    await renderApp();
    await pressButton('Settings');
    await pressButton('Back to Home');
    consoleError.mockRestore();
    expect(screen.getByText('Paste a link to inspect it.')).toBeOnTheScreen();
  });
});
