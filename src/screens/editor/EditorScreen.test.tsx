import { fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, TextInput } from 'react-native';
import { addParam, getPreview, openEditor } from '../../../test/editorActions';
import {
  advanceTime,
  emitEvent,
  enterText,
  goBack,
  pressButton,
  renderApp,
  selectTab,
} from '../../../test/renderApp';
import { servePage } from '../../../test/routes';

const PAGE_URL = 'https://a.io/p?x=1';
const ROUTES = { 'https://a.io/p': servePage('Landing page') };

const getButton = (name) => screen.getByRole('button', { name });
const getFocusedLabel = () =>
  TextInput.prototype.focus.mock.contexts.at(-1).props.accessibilityLabel;

async function pressButtonTwice(name) {
  const button = getButton(name);
  await emitEvent(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}

describe('the base field', () => {
  it('splits a link from the Paste button into the fields', async () => {
    const { device } = await openEditor('');
    device.state.clipboardText = 'https://a.io/p?dept=R%26D#top';
    await pressButton('Paste');
    const values = ['Base URL', 'Key 1', 'Value of dept', 'Fragment'].map(
      (label) => screen.getByLabelText(label).props.value,
    );
    expect(values).toEqual(['https://a.io/p', 'dept', 'R&D', 'top']);
  });

  it('shows no error while an address is being typed', async () => {
    await openEditor('');
    fireEvent(screen.getByLabelText('Base URL'), 'focus');
    await enterText('Base URL', 'sho');
    expect(screen.queryByText('Not a valid web address.')).toBeNull();
  });
});

describe.each([
  ['an invalid base', () => enterText('Base URL', 'ftp://x'), 'Not a valid web address.'],
  ['an added row with no key', () => pressButton('Add parameter'), 'Enter a key.'],
  ['a key edited to spaces', () => enterText('Key 1', ' '), 'Enter a key.'],
  [
    'a link over the length limit',
    () => enterText('Value of x', 'é'.repeat(700)),
    /The limit is 4,096 characters/,
  ],
])('%s', (_description, editLink, expectedMessage) => {
  beforeEach(async () => {
    await openEditor(PAGE_URL);
    await editLink();
  });

  it('shows the cause', () => {
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('disables every export', () => {
    for (const name of ['Copy', 'Save to history', 'Analyze', 'Share link', 'Show QR code']) {
      expect(getButton(name)).toBeDisabled();
    }
  });
});

describe('rows', () => {
  it('keeps the bytes of the other rows when one is deleted', async () => {
    await openEditor('https://a.io/?k=%D7%AA%B4%AE&utm_source=x');
    await pressButton('Delete utm_source');
    expect(getPreview()).toHaveTextContent('https://a.io/?k=%D7%AA%B4%AE');
  });

  it.each([
    ['Add parameter', 'Key 2'],
    ['Add Medium tag', 'Value of utm_medium'],
  ])('"%s" focuses "%s"', async (buttonName, expected) => {
    await openEditor(PAGE_URL);
    await pressButton(buttonName);
    expect(getFocusedLabel()).toBe(expected);
  });
});

describe('repairs', () => {
  it.each([
    ['Replace with “&”', 'https://a.io/?a=1&amp;b=2', 'https://a.io/?a=1&b=2'],
    ['Move tags before “#”', 'https://a.io/#top?utm_id=1', 'https://a.io/?utm_id=1#top'],
  ])('"%s" repairs %s', async (buttonName, url, expected) => {
    await openEditor(url);
    await pressButton(buttonName);
    expect(getPreview()).toHaveTextContent(expected);
  });
});

describe('Remove trackers', () => {
  it.each([
    ['lists what it removed', 'https://a.io/?fbclid=1', 'fbclid=1'],
    ['says why a signed link stays whole', 'https://a.io/?fbclid=1&sig=2', /link is signed/],
    ['says that there are none', PAGE_URL, 'No known trackers in this link'],
  ])('%s', async (_description, url, expectedText) => {
    await openEditor(url);
    await pressButton('Remove trackers');
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('undoes one removal', async () => {
    await openEditor('https://a.io/?utm_term=a+b&id=7&fbclid=1');
    await pressButton('Remove trackers');
    await pressButton('Undo removing utm_term');
    expect(getPreview()).toHaveTextContent('https://a.io/?utm_term=a+b&id=7');
  });
});

describe('above the keyboard', () => {
  const emitKeyboardEvent = (eventName) =>
    emitEvent(() =>
      DeviceEventEmitter.emit(eventName, { endCoordinates: { screenY: 360, height: 280 } }),
    );

  beforeEach(async () => {
    await openEditor(PAGE_URL);
    await emitKeyboardEvent('keyboardDidShow');
  });

  afterEach(() => emitKeyboardEvent('keyboardDidHide'));

  it('keeps the preview and Copy', () => {
    expect(getPreview()).toHaveTextContent(PAGE_URL);
    expect(getButton('Copy')).toBeEnabled();
  });

  it('hides the other actions', () => {
    expect(screen.queryByRole('button', { name: 'Save to history' })).toBeNull();
  });
});

describe('Save to history', () => {
  it('stores a pending item and sends no request', async () => {
    const { httpClient, readStoredAnalyses } = await openEditor(PAGE_URL);
    await pressButton('Save to history');
    expect(await readStoredAnalyses()).toMatchObject([{ inputUrl: PAGE_URL, status: 'pending' }]);
    expect(httpClient.requests).toEqual([]);
  });

  it('saves once for a double tap', async () => {
    const { readStoredAnalyses } = await openEditor(PAGE_URL);
    await pressButtonTwice('Save to history');
    expect(await readStoredAnalyses()).toHaveLength(1);
  });

  it('reports a failed write', async () => {
    const { storage } = await openEditor(PAGE_URL);
    jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('Storage is full.'));
    await pressButton('Save to history');
    expect(screen.getByText("Couldn't save to history")).toBeOnTheScreen();
  });

  it('says why it is disabled while history is off', async () => {
    await openEditor(PAGE_URL, { settings: { saveHistory: false } });
    expect(getButton('Save to history')).toBeDisabled();
    expect(screen.getByText('History is turned off in Settings.')).toBeOnTheScreen();
  });

  describe('after a restart', () => {
    const MACRO_URL = "https://a.io/{page}?q=it's+%7e&c={{campaign.name}}&u=*|UID|*";
    let device;

    beforeEach(async () => {
      const app = await openEditor(MACRO_URL);
      device = app.device;
      await pressButton('Save to history');
      await app.restartApp();
      await pressButton(/Not analyzed yet/);
    });

    it('copies the exact bytes', async () => {
      await pressButton('Copy Input URL');
      expect(device.state.clipboardText).toBe(MACRO_URL);
    });

    it('edits the exact bytes', async () => {
      await selectTab('Parameters');
      await pressButton('Edit parameters');
      expect(getPreview()).toHaveTextContent(MACRO_URL);
    });
  });
});

describe('Analyze', () => {
  it('opens the result of the edited link', async () => {
    await openEditor(PAGE_URL, { routes: ROUTES });
    await addParam('y', '2');
    await pressButton('Analyze');
    expect(screen.getByText('Landing page')).toBeOnTheScreen();
  });

  it('completes a saved item without adding a second one', async () => {
    const { readStoredAnalyses } = await openEditor(PAGE_URL, { routes: ROUTES });
    await pressButton('Save to history');
    await pressButtonTwice('Analyze');
    expect(await readStoredAnalyses()).toMatchObject([{ status: 'done' }]);
  });
});

describe('sending the link on', () => {
  it('shares the edited link', async () => {
    const { device } = await openEditor(PAGE_URL);
    await enterText('Value of x', 'a b');
    await pressButton('Share link');
    expect(device.state.sharedTexts).toEqual(['https://a.io/p?x=a%20b']);
  });

  it('shows a QR code', async () => {
    await openEditor(PAGE_URL);
    await pressButton('Show QR code');
    expect(screen.getByLabelText('QR code of the link')).toBeOnTheScreen();
  });
});

describe('leaving', () => {
  const DEEP_LINK = { source: 'deep_link', text: 'linkloupe://analyze?url=https%3A%2F%2Fb.io' };
  const getQuestion = () => screen.getByText('Discard your edits?');
  const getHomeField = () => screen.getByLabelText('Link to check');

  it('closes an untouched editor at once', async () => {
    await renderApp();
    await pressButton('Build link');
    await goBack();
    expect(getHomeField()).toBeOnTheScreen();
  });

  it.each(['Copy', 'Save to history', 'Share link'])('closes at once after %s', async (name) => {
    await openEditor(PAGE_URL);
    await pressButton(name);
    await goBack();
    expect(getHomeField()).toBeOnTheScreen();
  });

  it('keeps the edits on Cancel', async () => {
    await openEditor(PAGE_URL);
    await goBack();
    await pressButton('Cancel');
    expect(getPreview()).toHaveTextContent(PAGE_URL);
  });

  it('asks after a failed save', async () => {
    const { storage } = await openEditor(PAGE_URL);
    jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('Storage is full.'));
    await pressButton('Save to history');
    await goBack();
    expect(getQuestion()).toBeOnTheScreen();
  });

  it('follows a deep link on Discard', async () => {
    const { device } = await openEditor(PAGE_URL);
    await emitEvent(() => device.sendIncomingText(DEEP_LINK));
    await pressButton('Discard');
    await advanceTime(1000);
    expect(getHomeField()).toHaveDisplayValue('https://b.io');
  });

  it('asks when a deep link closes it from under another screen', async () => {
    const { device } = await openEditor(PAGE_URL, {
      routes: ROUTES,
      settings: { hasSeenVisitNotice: true },
    });
    await emitEvent(() => device.sendIncomingText({ source: 'share', text: 'https://a.io/p' }));
    await emitEvent(() => device.sendIncomingText(DEEP_LINK));
    expect(getQuestion()).toBeOnTheScreen();
  });
});
