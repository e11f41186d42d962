import { screen } from '@testing-library/react-native';
import { analyzeLink, pressButton, renderApp } from '../../../../test/renderApp';
import { redirectTo, serveHtml, servePage } from '../../../../test/routes';

const PAGE_URL = 'https://shop.example/sale';
const TRAP_URL = 'https://paypal.com.account-check.example/a';
const LONG_DESCRIPTION = 'Half price.'.repeat(40);

async function analyzePage(url = PAGE_URL, route = servePage('Sale'), otherRoutes = {}) {
  const { device } = await renderApp({ routes: { [url]: route, ...otherRoutes } });
  await analyzeLink(url);
  return device.state;
}

describe('the destination card', () => {
  it.each([
    [PAGE_URL, 'No warning signs found'],
    ['https://paypal-login.example/a', 'Be careful'],
    [TRAP_URL, 'Likely a trap'],
  ])('assesses %s as "%s"', async (url, name) => {
    await analyzePage(url);
    expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
  });

  it.each([
    ['Broken link', serveHtml('', 404)],
    ['Broken link', serveHtml('', 410)],
    ['Site error', serveHtml('', 500)],
    ['Check blocked', serveHtml('<title>Just a moment...</title>', 403)],
    ['May go further', serveHtml('<script>location.href = atob(target)</script>')],
    ['Not a web page', { headers: { 'Content-Type': 'application/pdf' } }],
  ])('says "%s" for response %#', async (expectedLabel, route) => {
    await analyzePage(PAGE_URL, route);
    expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
  });

  it('gives the type and size of a file', async () => {
    await analyzePage(PAGE_URL, {
      headers: { 'Content-Type': 'video/mp4', 'Content-Length': '3000000000' },
    });
    expect(screen.getByText(/video\/mp4, 3 GB/)).toBeOnTheScreen();
  });

  it('shows the site name, author and date', async () => {
    const html = `<title>Tides</title><meta property="og:site_name" content="Coast Journal">
      <meta name="author" content="Science desk">
      <meta property="article:published_time" content="2026-11-03T23:30:00-08:00">`;
    await analyzePage(PAGE_URL, serveHtml(html));
    expect(screen.getByText('Coast Journal · By Science desk · 3 Nov 2026')).toBeOnTheScreen();
  });

  it('names an international domain as it is written', async () => {
    await analyzePage('https://xn--bcher-kva.example/');
    expect(screen.getByRole('heading', { name: 'bücher.example' })).toBeOnTheScreen();
  });

  it('collapses a long description', async () => {
    await analyzePage(PAGE_URL, servePage('Sale', LONG_DESCRIPTION));
    expect(screen.getByText(LONG_DESCRIPTION)).toHaveProp('numberOfLines', 3);
  });

  it('expands a long description on request', async () => {
    await analyzePage(PAGE_URL, servePage('Sale', LONG_DESCRIPTION));
    await pressButton('Show more');
    expect(screen.getByText(LONG_DESCRIPTION)).not.toHaveProp('numberOfLines');
  });

  it('shows a title without its bidirectional override', async () => {
    await analyzePage(PAGE_URL, servePage('Invoice \u202efdp.exe'));
    expect(screen.getByText('Invoice fdp.exe')).toBeOnTheScreen();
  });
});

describe('copying', () => {
  it.each([
    ['Copy Input URL', 'https://short.example/a'],
    ['Copy Final URL', `${PAGE_URL}?id=7&fbclid=abc`],
    ['Copy without trackers', `${PAGE_URL}?id=7`],
    ['Copy title and description', 'Sale\nHalf price'],
  ])('"%s" copies %j', async (buttonName, expectedText) => {
    const deviceState = await analyzePage(
      'https://short.example/a',
      redirectTo(`${PAGE_URL}?id=7&fbclid=abc`),
      {
        [PAGE_URL]: servePage('Sale', 'Half price'),
      },
    );
    await pressButton(buttonName);
    expect(deviceState.clipboardText).toBe(expectedText);
  });

  it('is confirmed with a snackbar', async () => {
    await analyzePage();
    await pressButton('Copy Final URL');
    expect(screen.getByText('Link copied')).toBeOnTheScreen();
  });

  it('offers no tracker removal for a link without trackers', async () => {
    await analyzePage();
    expect(screen.queryByText('Copy without trackers')).toBeNull();
  });
});

describe('Open in browser', () => {
  it('opens a link without warning signs at once', async () => {
    const deviceState = await analyzePage();
    await pressButton('Open in browser');
    expect(deviceState.openedUrls).toEqual([PAGE_URL]);
  });

  it.each([
    ['Cancel', []],
    ['Open anyway', [TRAP_URL]],
  ])('asks after a danger warning, and "%s" opens %j', async (buttonName, expectedUrls) => {
    const deviceState = await analyzePage(TRAP_URL);
    await pressButton('Open in browser');
    await pressButton(buttonName);
    expect(deviceState.openedUrls).toEqual(expectedUrls);
  });

  it.each(['tel:+15550100', 'javascript:alert(1)', 'file:///etc/hosts'])(
    'is not offered for %s',
    async (location) => {
      await analyzePage(PAGE_URL, redirectTo(location));
      expect(screen.getAllByText(location)[0]).toBeOnTheScreen();
      expect(screen.queryByText('Open in browser')).toBeNull();
    },
  );

  it('opens the page behind a sign-in page', async () => {
    const deviceState = await analyzePage(PAGE_URL, redirectTo('/login?next=%2Fsale', 302), {
      'https://shop.example/login': serveHtml('<title>Sign in</title><input type="password">'),
    });
    await pressButton('Open requested page');
    expect(deviceState.openedUrls).toEqual([PAGE_URL]);
  });
});

describe('an intent link', () => {
  function analyzeIntent(fallbackUrl) {
    const fallback = `S.browser_fallback_url=${encodeURIComponent(fallbackUrl)}`;
    return analyzePage(
      PAGE_URL,
      redirectTo(`intent://a#Intent;package=example.shop;${fallback};end`),
    );
  }

  it('shows its package', async () => {
    await analyzeIntent('https://web.example/a');
    expect(screen.getByText('Android app: example.shop')).toBeOnTheScreen();
  });

  it('shows its web fallback', async () => {
    await analyzeIntent('https://web.example/a');
    expect(screen.getByText('https://web.example/a')).toBeOnTheScreen();
  });

  it('asks before opening a web fallback with a danger warning', async () => {
    await analyzeIntent(TRAP_URL);
    await pressButton('Open web fallback');
    expect(screen.getByText('Open this link?')).toBeOnTheScreen();
  });
});

describe('sending the link on', () => {
  it('shares it through the share sheet', async () => {
    const deviceState = await analyzePage();
    await pressButton('Share link');
    expect(deviceState.sharedTexts).toEqual([PAGE_URL]);
  });

  it('shows a QR code for the longest link that fits', async () => {
    await analyzePage(PAGE_URL.padEnd(2331, 'a'));
    await pressButton('Show QR code');
    expect(screen.getByLabelText('QR code of the link')).toBeOnTheScreen();
  });

  it('says so if the link is too long for a QR code', async () => {
    await analyzePage(PAGE_URL.padEnd(2332, 'a'));
    await pressButton('Show QR code');
    expect(screen.getByText('Too long for a QR code')).toBeOnTheScreen();
  });
});
