import { screen } from '@testing-library/react-native';
import packageJson from '../../../package.json';
import {
  advanceTime,
  analyzeLink,
  goBack,
  pressButton,
  renderApp,
  selectChoice,
} from '../../../test/renderApp';
import { neverRespond, redirectTo } from '../../../test/routes';

describe('SettingsScreen', () => {
  it.each([
    ['Decrease redirect limit', { redirectLimit: 1 }],
    ['Increase redirect limit', { redirectLimit: 20 }],
    ['Decrease request timeout', { timeoutSec: 3 }],
    ['Increase request timeout', { timeoutSec: 30 }],
  ])('disables "%s" at %j', async (name, settings) => {
    await renderApp({ settings });
    await pressButton('Settings');
    expect(screen.getByRole('button', { name })).toBeDisabled();
  });

  it('applies a new redirect limit to the next analysis', async () => {
    await renderApp({
      settings: { redirectLimit: 2 },
      routes: { 'https://a.example/1': redirectTo('/2'), 'https://a.example/2': redirectTo('/3') },
    });
    await pressButton('Settings');
    await pressButton('Decrease redirect limit');
    await goBack();
    await analyzeLink('https://a.example/1');
    expect(screen.getByRole('heading', { name: 'Too many redirects' })).toBeOnTheScreen();
  });

  it('applies a new timeout to the next analysis', async () => {
    await renderApp({ settings: { timeoutSec: 4 }, routes: { 'https://a.example': neverRespond } });
    await pressButton('Settings');
    await pressButton('Decrease request timeout');
    await goBack();
    await analyzeLink('https://a.example');
    await advanceTime(3000);
    expect(screen.getByText('Timed out')).toBeOnTheScreen();
  });

  it('reports a setting that cannot be saved', async () => {
    const { storage } = await renderApp();
    jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('SQLITE_FULL'));
    await pressButton('Settings');
    await selectChoice('Dark');
    expect(screen.getByText("Couldn't save your settings")).toBeOnTheScreen();
  });

  it('shows the name and version', async () => {
    await renderApp();
    await pressButton('Settings');
    expect(
      screen.getByText(`Linkloupe ${packageJson.version}`, { exact: false }),
    ).toBeOnTheScreen();
  });
});
