import { screen } from '@testing-library/react-native';
import { getHistoryTitles, swipeRowLeft } from '../historyRows';
import {
  advanceTime,
  analyzeLink,
  goBack,
  pressButton,
  pressElement,
  renderApp,
} from '../renderApp';
import { servePage } from '../routes';

const routes = {
  'https://first.example': servePage('First'),
  'https://second.example': servePage('Second'),
};

async function analyzeTwoLinks() {
  const app = await renderApp({ routes });
  for (const url of Object.keys(routes)) {
    await analyzeLink(url);
    await goBack();
  }
  return app;
}

describe('History after two analyses', () => {
  it('lists both, newest first', async () => {
    await analyzeTwoLinks();
    await pressButton('History');
    expect(getHistoryTitles()).toEqual(['Second', 'First']);
  });

  it('keeps both after a swipe and Undo', async () => {
    await analyzeTwoLinks();
    await pressButton('History');
    await swipeRowLeft('Second');
    await pressButton('Undo');
    await advanceTime(5000);
    expect(getHistoryTitles()).toEqual(['Second', 'First']);
  });

  it('keeps one after a swipe, Undo, a second swipe and the undo period', async () => {
    const { restartApp } = await analyzeTwoLinks();
    await pressButton('History');
    await swipeRowLeft('Second');
    await pressButton('Undo');
    await swipeRowLeft('Second');
    await advanceTime(5000);
    await restartApp();
    expect(getHistoryTitles()).toEqual(['First']);
  });
});

describe('History with saving turned off', () => {
  it('stays empty after an analysis', async () => {
    await renderApp({ routes });
    await pressButton('Settings');
    await pressElement(screen.getByRole('switch', { name: 'Save analyses to history' }));
    await goBack();
    await analyzeLink('https://first.example');
    await goBack();
    await pressButton('History');
    expect(screen.getByText('No links analyzed yet.')).toBeOnTheScreen();
  });
});

describe('airplane mode', () => {
  it('shows "You\'re offline" on Analyze', async () => {
    const { device } = await renderApp({ routes });
    device.setOnline(false);
    await analyzeLink('https://first.example');
    expect(screen.getByText("You're offline")).toBeOnTheScreen();
  });

  it('still opens History', async () => {
    const { device } = await analyzeTwoLinks();
    device.setOnline(false);
    await pressButton('History');
    expect(getHistoryTitles()).toEqual(['Second', 'First']);
  });
});
