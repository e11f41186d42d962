import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import {
  analyzeLink,
  pressButton,
  renderApp,
  selectChoice,
  selectTab,
} from '../../../../test/renderApp';
import { redirectTo, serveHtml, servePage } from '../../../../test/routes';

async function openRedirects(
  firstRoute = redirectTo('./b', 302, { 'Set-Cookie': 'session=secret' }),
) {
  const app = await renderApp({
    routes: { 'https://a.example/a': firstRoute, 'https://a.example/b': servePage('B') },
  });
  await analyzeLink('https://a.example/a');
  await selectTab('Redirects');
  return app;
}

describe('a hop row', () => {
  it('says how a page without an HTTP redirect leads on', async () => {
    await openRedirects(serveHtml('<meta http-equiv="refresh" content="0; url=/b">'));
    expect(screen.getByText('Redirects with a meta refresh tag')).toBeOnTheScreen();
  });

  it.each([
    ['method', 'HEAD'],
    ['raw Location', './b'],
    ['headers without cookie values', /set-cookie: session=…/i],
  ])('expands to its %s', async (_detail, expectedText) => {
    await openRedirects();
    await pressButton(/^Hop 1/);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('copies its request as a curl command', async () => {
    const { device } = await openRedirects();
    await pressButton(/^Hop 1/);
    await pressButton('Copy as curl');
    expect(device.state.clipboardText).toMatch(/^curl .*--head .* 'https:\/\/a\.example\/a'$/);
  });
});

describe('Copy chain', () => {
  it('copies one line for each hop', async () => {
    const { device } = await openRedirects();
    await pressButton('Copy chain');
    expect(device.state.clipboardText).toBe(
      '1. https://a.example/a (302 Found, 0 ms)\n2. https://a.example/b (200 OK, 0 ms)',
    );
  });
});

describe('Trace as', () => {
  it('defaults to this phone', async () => {
    await openRedirects();
    expect(
      screen.getByRole('radio', { name: Platform.OS === 'ios' ? 'iPhone' : 'Android' }),
    ).toBeChecked();
  });

  it('traces again with the User-Agent of the chosen device', async () => {
    const { httpClient } = await openRedirects();
    await selectChoice('Desktop');
    expect(httpClient.requests.at(-1).headers['user-agent']).toContain('Windows NT');
  });

  it('is recorded with the analysis', async () => {
    const { readStoredAnalyses } = await openRedirects();
    await selectChoice('Link-preview bot');
    expect(await readStoredAnalyses()).toMatchObject([{ deviceProfile: 'preview_bot' }]);
  });
});
