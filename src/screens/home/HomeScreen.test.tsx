import { fireEvent, screen } from '@testing-library/react-native';
import { createSampleHistory } from '../../../dev/samples/sampleAnalyses';
import { getHistoryRows, getHistoryTitles } from '../../../test/historyRows';
import {
  analyzeLink,
  emitEvent,
  enterText,
  goBack,
  pressButton,
  pressElement,
  renderApp,
} from '../../../test/renderApp';
import { servePage } from '../../../test/routes';

const routes = { 'https://shop.example/a': servePage('Shop') };
const VISIT_NOTICE = /The site sees the check/;

function getField() {
  return screen.getByLabelText('Link to check');
}

async function pasteText(clipboardText) {
  const app = await renderApp({ routes });
  app.device.state.clipboardText = clipboardText;
  await pressButton('Paste');
  return app;
}

describe('the link field', () => {
  it('submits with the Go key', async () => {
    await renderApp({ routes });
    await enterText('Link to check', 'shop.example/a');
    await emitEvent(() => fireEvent(getField(), 'submitEditing'));
    expect(screen.getByRole('heading', { name: 'shop.example' })).toBeOnTheScreen();
  });

  it('starts one analysis for a double tap on Analyze', async () => {
    const { readStoredAnalyses } = await pasteText('https://shop.example/a');
    const button = screen.getByRole('button', { name: 'Analyze' });
    await emitEvent(() => [1, 2].forEach(() => fireEvent.press(button)));
    expect(await readStoredAnalyses()).toHaveLength(1);
  });

  it('is emptied by Clear', async () => {
    await pasteText('https://shop.example/a');
    await pressButton('Clear');
    expect(getField()).toHaveDisplayValue('');
  });

  it('is reduced to the link of a long text pasted through the keyboard', async () => {
    await renderApp();
    await enterText('Link to check', `${'word '.repeat(5000)}https://shop.example/a`);
    expect(getField()).toHaveDisplayValue('https://shop.example/a');
  });

  it('keeps rejected text for correction', async () => {
    await renderApp();
    await analyzeLink('hello');
    expect(getField()).toHaveDisplayValue('hello');
  });

  it('names the limit for a link over 4,096 characters', async () => {
    await renderApp();
    await analyzeLink('https://shop.example/'.padEnd(4097, 'a'));
    expect(screen.getByText(/The limit is 4,096 characters/)).toBeOnTheScreen();
  });
});

describe('Paste', () => {
  it('is the only thing that reads the clipboard', async () => {
    const clipboard = { getText: jest.fn(), setText: jest.fn() };
    await renderApp({ routes, services: { clipboard } });
    await analyzeLink('https://shop.example/a');
    expect(clipboard.getText).not.toHaveBeenCalled();
  });

  it.each(['', ' \n'])('reports the clipboard %j as empty', async (text) => {
    await pasteText(text);
    expect(screen.getByText('Clipboard is empty')).toBeOnTheScreen();
  });

  it('fills the field with the link in a message', async () => {
    await pasteText('Storm closes schools https://share.example/a1');
    expect(getField()).toHaveDisplayValue('https://share.example/a1');
  });

  it('fills the field with the link chosen among several', async () => {
    await pasteText('See https://a.example/1 and https://b.example/2.');
    await pressButton('https://b.example/2');
    expect(getField()).toHaveDisplayValue('https://b.example/2');
  });

  it('says so if a link in the message is over the length limit', async () => {
    await pasteText(`https://a.example/1 and ${'https://b.example/'.padEnd(5000, 'a')}`);
    expect(screen.getByText(/over 4,096 characters/)).toBeOnTheScreen();
  });

  it('names the limit for text over 1 MB', async () => {
    await pasteText('a'.repeat(2_000_000));
    expect(screen.getByText(/The limit is 1 MB/)).toBeOnTheScreen();
  });

  it('shows warning signs before any request', async () => {
    const { httpClient } = await pasteText('https://paypal.com.account-check.example/');
    expect(
      screen.getByText('This is not paypal.com. The real site is account-check.example.'),
    ).toBeOnTheScreen();
    expect(httpClient.requests).toEqual([]);
  });

  it('offers the link inside a wrapper', async () => {
    await pasteText('https://www.google.com/url?q=https%3A%2F%2Fshop.example%2Fa&sa=D');
    await pressButton('Use this link');
    expect(getField()).toHaveDisplayValue('https://shop.example/a');
  });
});

describe('the visit notice', () => {
  it('shows on first use', async () => {
    await renderApp();
    expect(screen.getByText(VISIT_NOTICE)).toBeOnTheScreen();
  });

  it('stays dismissed after a restart', async () => {
    const { restartApp } = await renderApp();
    await pressButton('Dismiss');
    await restartApp();
    expect(screen.queryByText(VISIT_NOTICE)).toBeNull();
  });

  it('is gone after the first analysis', async () => {
    await renderApp({ routes });
    await analyzeLink('https://shop.example/a');
    await goBack();
    expect(screen.queryByText(VISIT_NOTICE)).toBeNull();
  });
});

describe('recent links', () => {
  it('shows the empty state without history', async () => {
    await renderApp();
    expect(screen.getByText('Paste a link to inspect it.')).toBeOnTheScreen();
  });

  it('lists the five newest', async () => {
    const analyses = createSampleHistory(8);
    await renderApp({ analyses });
    expect(getHistoryTitles()).toEqual(analyses.slice(0, 5).map(({ title }) => title));
  });

  it('opens a stored result without a request', async () => {
    const { httpClient } = await renderApp({ analyses: createSampleHistory(1) });
    await pressElement(getHistoryRows()[0]);
    expect(screen.getByText('2 hops')).toBeOnTheScreen();
    expect(httpClient.requests).toEqual([]);
  });
});
