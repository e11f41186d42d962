import { screen } from '@testing-library/react-native';
import { StatusBar } from 'react-native';
import { themes } from '../../src/theme';
import { emitEvent, pressButton, renderApp, selectChoice } from '../renderApp';

function getWordmark() {
  return screen.getByRole('heading', { name: 'Linkloupe' });
}

describe('the dark theme', () => {
  it('is restored after a restart', async () => {
    const { restartApp } = await renderApp();
    await pressButton('Settings');
    await selectChoice('Dark');
    await restartApp();
    expect(getWordmark()).toHaveStyle({ color: themes.dark.colors.onSurface });
  });

  it('is the only theme applied on a cold start', async () => {
    const { device } = await renderApp({ settings: { theme: 'dark' } });
    expect(device.state.appliedThemes).toEqual([
      { preference: 'dark', backgroundColor: themes.dark.colors.background },
    ]);
  });

  it('has light status bar content', async () => {
    await renderApp({ settings: { theme: 'dark' } });
    expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe('light-content');
  });
});

describe('the system theme', () => {
  it('follows a change of the device theme', async () => {
    const { device } = await renderApp({ settings: { theme: 'system' } });
    expect(getWordmark()).toHaveStyle({ color: themes.light.colors.onSurface });
    await emitEvent(() => device.setColorScheme('dark'));
    expect(getWordmark()).toHaveStyle({ color: themes.dark.colors.onSurface });
  });
});
