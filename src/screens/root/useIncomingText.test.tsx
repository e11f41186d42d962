import { screen } from '@testing-library/react-native';
import { advanceTime, emitEvent, pressButton, renderApp } from '../../../test/renderApp';
import { servePage } from '../../../test/routes';

const PAGE_URL = 'https://share.example/a1';
const SHARE = { source: 'share', text: `Storm closes schools ${PAGE_URL}` };
const DEEP_LINK = {
  source: 'deep_link',
  text: `linkloupe://analyze?url=${encodeURIComponent(PAGE_URL)}`,
};

function renderReturningUser(options = {}) {
  return renderApp({
    routes: { [PAGE_URL]: servePage('Storm') },
    settings: { hasSeenVisitNotice: true },
    ...options,
  });
}

function deliverOnColdStart(incomingText, options = {}) {
  return renderReturningUser({
    ...options,
    beforeLaunch: ({ device }) => device.sendIncomingText(incomingText),
  });
}

async function deliverOnSettings(incomingText, options = {}) {
  const app = await renderReturningUser(options);
  await pressButton('Settings');
  await emitEvent(() => app.device.sendIncomingText(incomingText));
  await advanceTime(1000);
  return app;
}

describe.each([
  ['on a cold start', deliverOnColdStart],
  ['while another screen is open', deliverOnSettings],
])('incoming text %s', (_case, deliverText) => {
  it('shows the result of a shared link', async () => {
    await deliverText(SHARE);
    expect(screen.getByRole('heading', { name: 'share.example' })).toBeOnTheScreen();
  });

  it('analyzes a shared link once', async () => {
    const { device, readStoredAnalyses } = await deliverText(SHARE);
    await emitEvent(() => device.setColorScheme('dark'));
    expect(await readStoredAnalyses()).toHaveLength(1);
  });

  it.each([
    ['a deep link', DEEP_LINK, {}, PAGE_URL],
    ['a share on first use', SHARE, { settings: {} }, PAGE_URL],
    [
      'a share with a danger warning',
      { source: 'share', text: 'https://paypal.com@share.example/a1' },
      {},
      'https://paypal.com@share.example/a1',
    ],
  ])('only fills the field for %s', async (_kind, incomingText, options, expectedUrl) => {
    const { httpClient } = await deliverText(incomingText, options);
    expect(screen.getByLabelText('Link to check')).toHaveDisplayValue(expectedUrl);
    expect(httpClient.requests).toEqual([]);
  });

  it('analyzes the link chosen among several shared ones', async () => {
    await deliverText({ source: 'share', text: `https://other.example/x\n${PAGE_URL}` });
    await pressButton(PAGE_URL);
    expect(screen.getByRole('heading', { name: 'share.example' })).toBeOnTheScreen();
  });

  it('reports a share without a link', async () => {
    await deliverText({ source: 'share', text: 'See you at noon' });
    expect(screen.getByText('Not a valid web address.')).toBeOnTheScreen();
  });
});
