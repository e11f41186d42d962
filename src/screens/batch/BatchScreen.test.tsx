import { screen, within } from '@testing-library/react-native';
import { parse } from 'papaparse';
import {
  emitEvent,
  enterText,
  goBack,
  pressButton,
  pressElement,
  renderApp,
  selectChoice,
} from '../../../test/renderApp';
import { failWith, neverRespond, redirectTo, servePage } from '../../../test/routes';
import { createCampaignRepository } from '../../api/storage/campaignRepository';

const PAGE_URL = 'https://shop.example/sale';
const MISSING_URL = 'https://shop.example/missing';
const TAGGED_URL = 'https://short.example/a?utm_source=ads';
const LOOKALIKE_URL = 'https://paypal.com.check.example/a';
const SLOW_URL = 'https://slow.example/page';
const FAILING_URL = 'https://down.example/page';
const ONE_TIME_URL = 'https://docs.example/auth/magic-link?token=9f8e7d6c5b4a39281706f5e4d3c2b1a0';

async function openBatch(options = {}) {
  const routes = {
    [PAGE_URL]: servePage('Spring Sale'),
    [TAGGED_URL]: redirectTo(PAGE_URL),
    [LOOKALIKE_URL]: servePage('Confirm'),
    [SLOW_URL]: neverRespond,
    [FAILING_URL]: failWith('connection_failed'),
    [ONE_TIME_URL]: servePage('Signed in'),
  };
  const app = await renderApp({ routes, ...options });
  await pressButton('Check many');
  return { ...app, routes };
}

async function pasteList(text, options = {}) {
  const app = await openBatch(options);
  app.device.state.clipboardText = text;
  await pressButton('Paste');
  return app;
}

async function checkLinks(...urls) {
  const app = await pasteList(urls.join('\n'));
  await pressButton(/^Check \d+ links?$/);
  return app;
}

async function shareLinks(device) {
  await emitEvent(() =>
    device.sendIncomingText({ source: 'share', text: `${PAGE_URL} ${MISSING_URL}` }),
  );
  await pressButton('Check all');
}

function getRows() {
  return within(screen.getByLabelText('Checked links')).queryAllByHintText('Opens the result');
}

function createLongList(linkCount, urlLength) {
  return Array.from({ length: linkCount }, (_, index) =>
    `${PAGE_URL}/${index}/`.padEnd(urlLength, 'a'),
  ).join('\n');
}

describe('the list', () => {
  it.each(['2 links found', '1 duplicate dropped', '1 line with no link'])(
    'reports "%s" before starting',
    async (title) => {
      await pasteList(
        'Name\tLink\r\nA\tshop.example.org/a\r\n\r\nB\t"shop.example.org/b"\r\nC\tshop.example.org/a',
      );
      expect(screen.getByRole('button', { name: title })).toBeOnTheScreen();
    },
  );

  it('names the lines with no link', async () => {
    await pasteList(`${PAGE_URL}\nTo be decided`);
    await pressButton('1 line with no link');
    expect(screen.getByText('Line 2')).toBeOnTheScreen();
  });

  it('names the limit of 1,000 links', async () => {
    await pasteList(createLongList(1001, 30));
    expect(screen.getByText(/1,001 links\. The limit is 1,000 links/)).toBeOnTheScreen();
  });

  it('keeps a 1 MB paste out of the text field', async () => {
    await pasteList(createLongList(1000, 1000));
    expect(screen.queryByLabelText('Links to check')).toBeNull();
    expect(screen.getByRole('button', { name: 'Check 1,000 links' })).toBeOnTheScreen();
  });

  it('shows no error for a half-typed link', async () => {
    await openBatch();
    await enterText('Links to check', 'sho');
    expect(screen.queryByText(/No links found/)).toBeNull();
  });

  it('explains why an empty list does not start', async () => {
    await openBatch();
    await pressButton('Check links');
    expect(screen.getByText(/No links found/)).toBeOnTheScreen();
  });

  it('gains a second paste on a new line', async () => {
    const { device } = await pasteList(PAGE_URL);
    device.state.clipboardText = MISSING_URL;
    await pressButton('Paste');
    expect(screen.getByLabelText('Links to check').props.value).toBe(`${PAGE_URL}\n${MISSING_URL}`);
  });

  it('is restored by "Undo clear"', async () => {
    await pasteList(PAGE_URL);
    await pressButton('Clear list');
    await pressButton('Undo clear');
    expect(screen.getByLabelText('Links to check')).toHaveDisplayValue(PAGE_URL);
  });

  it('survives leaving the screen', async () => {
    await pasteList(PAGE_URL);
    await goBack();
    await pressButton('Check many');
    expect(screen.getByLabelText('Links to check')).toHaveDisplayValue(PAGE_URL);
  });

  it('is filled by "Check all"', async () => {
    const { device } = await renderApp();
    await shareLinks(device);
    expect(screen.getByText('2 links found')).toBeOnTheScreen();
  });

  it.each([
    ['Cancel', '1 link found'],
    ['Replace', '2 links found'],
  ])('follows the answer "%s" when "Check all" would replace it', async (answer, expectedTitle) => {
    const { device } = await pasteList(SLOW_URL);
    await goBack();
    await shareLinks(device);
    await pressButton(answer);
    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });
});

describe('rewriting', () => {
  const preset = { id: 'a', name: 'Newsletter', tags: [{ key: 'utm_source', value: 'news' }] };
  const beforeLaunch = ({ storage }) => createCampaignRepository(storage).writePreset(preset);

  it('copies the tagged list with no request', async () => {
    const { device, httpClient } = await pasteList(`${PAGE_URL}\n${MISSING_URL}`, { beforeLaunch });
    await selectChoice('Newsletter');
    await pressButton('Copy list');
    expect(device.state.clipboardText).toBe(
      `${PAGE_URL}?utm_source=news\n${MISSING_URL}?utm_source=news`,
    );
    expect(httpClient.requests).toEqual([]);
  });

  it('checks links that differ only in their trackers once, without them', async () => {
    const { readStoredAnalyses } = await pasteList(`${PAGE_URL}?fbclid=1\n${PAGE_URL}?fbclid=2`);
    await pressElement(screen.getByRole('switch', { name: 'Remove trackers' }));
    await pressButton('Check 1 link');
    expect(await readStoredAnalyses()).toMatchObject([{ inputUrl: PAGE_URL }]);
  });
});

describe('the results', () => {
  it('show the progress', async () => {
    await checkLinks(SLOW_URL, PAGE_URL);
    expect(screen.getByText('1 of 2 checked')).toBeOnTheScreen();
    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 50 });
  });

  it('name the chosen device', async () => {
    await pasteList(PAGE_URL);
    await selectChoice('Desktop');
    await pressButton('Check 1 link');
    expect(screen.getByText('Traced as Desktop')).toBeOnTheScreen();
  });

  it.each([
    ['Broken (1)', /Broken link/],
    ['Warnings (1)', /Likely a trap/],
    ['Tags lost (1)', /1 tag lost/],
    ['Unconfirmed (1)', /Needs your OK/],
  ])('are filtered by "%s"', async (filterLabel, expectedText) => {
    await checkLinks(PAGE_URL, MISSING_URL, LOOKALIKE_URL, TAGGED_URL, ONE_TIME_URL);
    await selectChoice(filterLabel);
    expect(getRows()).toHaveLength(1);
    expect(getRows()[0]).toHaveTextContent(expectedText);
  });

  it('follow an approval on the Result screen', async () => {
    await checkLinks(ONE_TIME_URL);
    await pressElement(getRows()[0]);
    await pressButton('Continue the check');
    await pressButton('Check anyway');
    await goBack();
    expect(getRows()[0]).toHaveTextContent(/Signed in/);
  });

  it('are completed by "Check the rest" after Cancel', async () => {
    const { routes } = await checkLinks(PAGE_URL, SLOW_URL);
    await pressButton('Cancel');
    routes[SLOW_URL] = servePage('Slow');
    await pressButton('Check the rest');
    expect(screen.getByText('2 of 2 checked')).toBeOnTheScreen();
  });

  it('are no longer requested once the app is unmounted', async () => {
    const { httpClient } = await checkLinks(SLOW_URL);
    await emitEvent(screen.unmount);
    expect(httpClient.requests[0].signal.aborted).toBe(true);
  });

  it('are updated by "Retry failed"', async () => {
    const { routes } = await checkLinks(FAILING_URL);
    routes[FAILING_URL] = servePage('Back online');
    await pressButton('Retry failed');
    expect(getRows()[0]).toHaveTextContent(/Back online/);
  });

  it('say why the batch is paused', async () => {
    const { device } = await checkLinks(SLOW_URL);
    await emitEvent(() => device.setOnline(false));
    expect(screen.getByText("Paused: you're offline")).toBeOnTheScreen();
  });

  it('survive leaving the screen', async () => {
    await checkLinks(PAGE_URL);
    await goBack();
    await pressButton('Check many');
    expect(getRows()[0]).toHaveTextContent(/Spring Sale/);
  });

  it('are exported in input order, whatever the filter', async () => {
    const { device } = await checkLinks(SLOW_URL, MISSING_URL, PAGE_URL);
    await selectChoice('Broken (1)');
    await pressButton('Export all as CSV');
    const rows = parse(device.state.sharedFiles[0].content, { header: true }).data;
    expect(rows.map((row) => row.Status)).toEqual([
      'Not analyzed yet',
      '404 Broken link',
      '200 Reached',
    ]);
  });
});

describe('starting another batch', () => {
  it.each([
    ['running', SLOW_URL],
    ['unexported', PAGE_URL],
  ])('asks first if the current one is %s', async (_state, url) => {
    await checkLinks(url);
    await pressButton('Edit list');
    await pressButton('Check 1 link');
    expect(screen.getByText('Replace the current results?')).toBeOnTheScreen();
  });

  it('asks nothing after an export', async () => {
    const { readStoredAnalyses } = await checkLinks(PAGE_URL);
    await pressButton('Export CSV');
    await pressButton('Edit list');
    await pressButton('Check 1 link');
    expect(await readStoredAnalyses()).toHaveLength(2);
  });
});
