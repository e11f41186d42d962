import { screen } from '@testing-library/react-native';
import { getPreview } from '../../../../test/editorActions';
import {
  analyzeLink,
  enterText,
  pressButton,
  renderApp,
  selectChoice,
  selectTab,
} from '../../../../test/renderApp';
import { neverRespond, redirectTo, servePage } from '../../../../test/routes';

const START_URL = 'https://a.io/register?utm_source=ads&utm_medium=paid';

/** Analyzes `url`. A request for "/register" is redirected to `location`. */
async function openTab(url, location = '/register/') {
  await renderApp({
    routes: {
      'https://a.io/register': redirectTo(location),
      'https://a.io/register/': servePage('Register'),
      'https://a.io/slow': neverRespond,
    },
  });
  await analyzeLink(url);
  await selectTab('Parameters');
}

describe('the fate of a parameter', () => {
  it.each([
    ['?utm_medium=paid', 'Dropped at hop 1'],
    ['?utm_medium=paid', 'Arrived'],
    ['?utm_medium=paid', 'utm_source was dropped by the first redirect.'],
    ['?utm_source=web&utm_medium=paid', 'Changed at hop 1'],
    ['?utm_source=web&utm_medium=paid', 'ads → web'],
    ['?utm_source=ads&utm_medium=paid&lang=en', 'Added at hop 1'],
    ['?utm_source=ads&utm_medium=paid', 'All campaign tags arrive'],
  ])('after a redirect to %s shows "%s"', async (query, expectedText) => {
    await openTab(START_URL, `/register/${query}`);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it.each([
    ['a failed trace', 'https://unknown.example/'],
    ['a missing page', '/missing'],
  ])('does not claim arrival for %s', async (_description, target) => {
    await openTab(START_URL, `${target}?utm_source=ads&utm_medium=paid`);
    expect(screen.getByText("Can't tell if the tags arrive")).toBeOnTheScreen();
    expect(screen.queryByText('Arrived')).toBeNull();
  });

  it('is not shown while the trace runs', async () => {
    await openTab('https://a.io/slow?utm_source=ads');
    expect(screen.queryByText('utm_source')).toBeNull();
  });
});

describe('descriptions', () => {
  it.each([
    ['labels a known parameter', '?fbclid=1', 'Facebook click ID · Tracker'],
    ['says why a signed link keeps its trackers', '?fbclid=1&sig=2', /link is signed/],
    ['says that a link has no parameters', '', 'No parameters'],
  ])('%s', async (_description, query, expectedText) => {
    await openTab(`https://a.io/register/${query}`);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('Edit parameters', () => {
  async function openEditorAfterRedirect(location) {
    await openTab(START_URL, location);
    await pressButton('Edit parameters');
  }

  it('opens the final URL', async () => {
    await openEditorAfterRedirect('/register/?x=1');
    expect(getPreview()).toHaveTextContent('https://a.io/register/?x=1');
  });

  it('keeps the edits to both URLs across switches', async () => {
    await openEditorAfterRedirect('/register/?x=1');
    await enterText('Value of x', '2');
    await selectChoice('Original URL');
    await pressButton('Delete utm_source');
    await selectChoice('Final URL');
    expect(getPreview()).toHaveTextContent('https://a.io/register/?x=2');
    await selectChoice('Original URL');
    expect(getPreview()).toHaveTextContent('https://a.io/register?utm_medium=paid');
  });

  it('offers no switch for a link that does not redirect', async () => {
    await openTab('a.io/register/');
    await pressButton('Edit parameters');
    expect(screen.queryByRole('radio', { name: 'Original URL' })).toBeNull();
  });

  it('opens the last web address of a chain that ends in an app', async () => {
    await openEditorAfterRedirect('shop://item/1');
    expect(getPreview()).toHaveTextContent(START_URL);
  });
});
