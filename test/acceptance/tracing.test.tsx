import { screen } from '@testing-library/react-native';
import { analyzeLink, pressButton, renderApp, selectTab } from '../renderApp';
import { redirectTo, serveHtml, servePage } from '../routes';

function getHopStatusCodes() {
  return screen
    .getAllByRole('button', { name: /^Hop \d/ })
    .map((row) => /, (\d{3})/.exec(row.props.accessibilityLabel)[1]);
}

describe('a pasted short link that redirects twice', () => {
  beforeEach(async () => {
    const { device } = await renderApp({
      routes: {
        'https://short.example/a': redirectTo('https://click.example/b'),
        'https://click.example/b': redirectTo('https://shop.example/sale'),
        'https://shop.example/sale': servePage('Sale'),
      },
    });
    device.state.clipboardText = 'https://short.example/a';
    await pressButton('Paste');
    await pressButton('Analyze');
  });

  it('shows the final URL in Summary', () => {
    expect(screen.getByText('https://shop.example/sale')).toBeOnTheScreen();
  });

  it('shows "2 hops" in Summary', () => {
    expect(screen.getByText('2 hops')).toBeOnTheScreen();
  });

  it('lists 301, 301 and 200 in Redirects', async () => {
    await selectTab('Redirects');
    expect(getHopStatusCodes()).toEqual(['301', '301', '200']);
  });
});

describe('typed input', () => {
  it('starts the chain at https://example.org for "example.org"', async () => {
    await renderApp({ routes: { 'https://example.org': servePage('Example') } });
    await analyzeLink('example.org');
    await selectTab('Redirects');
    await pressButton(/^Hop 1/);
    expect(screen.getAllByText('https://example.org')[0]).toBeOnTheScreen();
  });

  it('rejects "ftp://x"', async () => {
    await renderApp();
    await analyzeLink('ftp://x');
    expect(screen.getByText('Not a valid web address.')).toBeOnTheScreen();
  });
});

describe('a redirect loop', () => {
  beforeEach(async () => {
    await renderApp({
      routes: {
        'https://loop.example/a': redirectTo('/b', 302),
        'https://loop.example/b': redirectTo('/a', 307),
      },
    });
    await analyzeLink('https://loop.example/a');
  });

  it('shows "Redirect loop"', () => {
    expect(screen.getByRole('heading', { name: 'Redirect loop' })).toBeOnTheScreen();
  });

  it('lists the hops', () => {
    expect(getHopStatusCodes()).toEqual(['302', '307']);
  });
});

describe('page metadata', () => {
  it('prefers og:title to <title>', async () => {
    const html = '<title>Shop</title><meta property="og:title" content="Spring Sale">';
    await renderApp({ routes: { 'https://shop.example': serveHtml(html) } });
    await analyzeLink('https://shop.example');
    expect(screen.getByText('Spring Sale')).toBeOnTheScreen();
  });
});
