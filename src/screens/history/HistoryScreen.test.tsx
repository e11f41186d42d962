import { fireEvent, screen } from '@testing-library/react-native';
import { createSampleAnalysis, createSampleHistory } from '../../../dev/samples/sampleAnalyses';
import { getHistoryRows, getHistoryTitles, swipeRowLeft } from '../../../test/historyRows';
import {
  advanceTime,
  emitEvent,
  enterText,
  pressButton,
  pressElement,
  renderApp,
  selectChoice,
} from '../../../test/renderApp';

async function openHistory(analyses, beforeLaunch = undefined) {
  const app = await renderApp({ analyses, beforeLaunch });
  await pressButton('History');
  return app;
}

async function chooseClearAll() {
  await pressButton('More options');
  await pressElement(screen.getByText('Clear all'));
}

describe('a history row', () => {
  it('is titled with the host if the page has no title', async () => {
    await openHistory([createSampleAnalysis(['https://www.shop.example/a'])]);
    expect(getHistoryTitles()).toEqual(['www.shop.example']);
  });

  it('shows a relative time', async () => {
    await openHistory(createSampleHistory(2));
    expect(screen.getByText('2 hours ago')).toBeOnTheScreen();
  });

  it('is marked if any hop has a warning sign', async () => {
    await openHistory([
      createSampleAnalysis(['https://paypal.com.check.example/', 'https://shop.example/']),
    ]);
    expect(screen.getByText('Likely a trap')).toBeOnTheScreen();
  });

  it('copies its final URL', async () => {
    const [analysis] = createSampleHistory(1);
    const { device } = await openHistory([analysis]);
    await pressButton('Copy link');
    expect(device.state.clipboardText).toBe(analysis.finalUrl);
  });

  it('is deleted by its accessibility action', async () => {
    await openHistory(createSampleHistory(1));
    await emitEvent(() =>
      fireEvent(getHistoryRows()[0], 'accessibilityAction', {
        nativeEvent: { actionName: 'delete' },
      }),
    );
    expect(getHistoryRows()).toEqual([]);
  });
});

describe('filters', () => {
  it('finds an item beyond the loaded page', async () => {
    const analyses = createSampleHistory(120);
    analyses[119].title = 'Café Zürich';
    await openHistory(analyses);
    await enterText('Search history', 'CAFE zurich');
    expect(getHistoryTitles()).toEqual(['Café Zürich']);
  });

  it('says so if nothing matches', async () => {
    await openHistory(createSampleHistory(3));
    await enterText('Search history', 'absent');
    expect(screen.getByText('No matches')).toBeOnTheScreen();
  });

  it('shows only starred items under Favourites', async () => {
    const analyses = createSampleHistory(3);
    await openHistory(analyses);
    await pressElement(screen.getAllByRole('button', { name: 'Add to favourites' })[1]);
    await selectChoice('Favourites');
    expect(getHistoryTitles()).toEqual([analyses[1].title]);
  });
});

describe('two swipes within the undo period', () => {
  const analyses = createSampleHistory(3);

  beforeEach(async () => {
    await openHistory(analyses);
    await swipeRowLeft(analyses[0].title);
    await swipeRowLeft(analyses[2].title);
  });

  it('are counted in one snackbar', () => {
    expect(screen.getByText('2 links deleted')).toBeOnTheScreen();
  });

  it('are both restored by Undo', async () => {
    await pressButton('Undo');
    await advanceTime(5000);
    expect(getHistoryRows()).toHaveLength(3);
  });
});

describe('Clear all', () => {
  it('deletes nothing if the confirmation is cancelled', async () => {
    const { readStoredAnalyses } = await openHistory(createSampleHistory(2));
    await chooseClearAll();
    await pressButton('Cancel');
    expect(await readStoredAnalyses()).toHaveLength(2);
  });

  it('deletes items beyond the loaded page', async () => {
    const { readStoredAnalyses } = await openHistory(createSampleHistory(120));
    await chooseClearAll();
    await pressButton('Clear all');
    expect(await readStoredAnalyses()).toEqual([]);
  });
});

describe('read failures', () => {
  it('counts unreadable records beside the readable ones', async () => {
    await openHistory(createSampleHistory(2), ({ storage }) =>
      storage.items.set('analysis:2020:a', '{'),
    );
    expect(screen.getByText('1 saved link could not be read')).toBeOnTheScreen();
    expect(getHistoryRows()).toHaveLength(2);
  });

  it('loads on Retry after the keys could not be listed', async () => {
    const { storage } = await openHistory(createSampleHistory(2), (standIns) =>
      jest.spyOn(standIns.storage, 'getAllKeys').mockRejectedValue(new Error('SQLITE_BUSY')),
    );
    storage.getAllKeys.mockRestore();
    await pressButton('Retry');
    expect(getHistoryRows()).toHaveLength(2);
  });
});
