import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { getHistoryTitles } from '../../../test/historyRows';
import { advanceTime, analyzeLink, goBack, pressButton, renderApp } from '../../../test/renderApp';
import { failWith, neverRespond, redirectTo, servePage } from '../../../test/routes';

const SHORT_URL = 'https://short.example/a';
const PAGE_URL = 'https://shop.example/sale';
const ONE_TIME_URL = 'https://shop.example/auth/magic-link?token=9f8e7d6c5b4a39281706f5e4d3c2b1a0';

async function analyzeRedirect(targetUrl = PAGE_URL, targetRoute = servePage('Sale')) {
  const routes = { [SHORT_URL]: redirectTo(targetUrl), [targetUrl]: targetRoute };
  const app = await renderApp({ routes });
  await analyzeLink(SHORT_URL);
  return { ...app, routes };
}

describe('a running analysis', () => {
  it('shows the current hop', async () => {
    await analyzeRedirect(PAGE_URL, neverRespond);
    expect(screen.getByText('Checking hop 2…')).toBeOnTheScreen();
  });

  it('shows the hops so far', async () => {
    await analyzeRedirect(PAGE_URL, neverRespond);
    expect(screen.getByRole('button', { name: /^Hop 1, 301/ })).toBeOnTheScreen();
  });

  it('returns to Home with the link on Cancel', async () => {
    await analyzeRedirect(PAGE_URL, neverRespond);
    await pressButton('Cancel');
    await advanceTime(1000);
    expect(screen.getByLabelText('Link to check')).toHaveDisplayValue(SHORT_URL);
  });

  it('is saved after the user leaves the screen', async () => {
    await analyzeRedirect(
      PAGE_URL,
      () => new Promise((resolve) => setTimeout(resolve, 2000, servePage('Sale'))),
    );
    await goBack();
    await advanceTime(5000);
    expect(getHistoryTitles()).toEqual(['Sale']);
  });

  it('announces its end to screen readers', async () => {
    await analyzeRedirect();
    await pressButton('Re-analyze');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Analysis finished. Reached: shop.example. No warning signs found.',
    );
  });
});

describe('a failed analysis', () => {
  it.each([
    ['dns_error', /No site named shop\.example was found/],
    ['tls_error', /shop\.example could not set up a secure connection/],
    ['connection_failed', /shop\.example refused or dropped the connection/],
  ])('names the host for %s', async (errorCode, expectedMessage) => {
    await analyzeRedirect(PAGE_URL, failWith(errorCode));
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('does not claim that there are no warning signs', async () => {
    await analyzeRedirect(PAGE_URL, failWith('dns_error'));
    expect(screen.queryByText('No warning signs found')).toBeNull();
  });

  it('succeeds on Retry', async () => {
    const { routes } = await analyzeRedirect(PAGE_URL, failWith('dns_error'));
    routes[PAGE_URL] = servePage('Sale');
    await pressButton('Retry');
    expect(screen.getByText('Sale')).toBeOnTheScreen();
  });
});

describe('Re-analyze', () => {
  it('shows the earlier destination if it changed', async () => {
    const { routes } = await analyzeRedirect();
    routes[SHORT_URL] = servePage('Expired');
    await pressButton('Re-analyze');
    expect(screen.getByText('The destination has changed')).toBeOnTheScreen();
    expect(screen.getByText(PAGE_URL)).toBeOnTheScreen();
  });

  it('announces a failure with the heading that it shows', async () => {
    const { device } = await analyzeRedirect();
    device.setOnline(false);
    await pressButton('Re-analyze');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      "Analysis failed. You're offline.",
    );
  });

  it('shows a failure above the stored result', async () => {
    const { device } = await analyzeRedirect();
    device.setOnline(false);
    await pressButton('Re-analyze');
    expect(screen.getByText("You're offline")).toBeOnTheScreen();
    expect(screen.getByText('Sale')).toBeOnTheScreen();
  });

  it('shows a failed write above the result', async () => {
    const { storage } = await analyzeRedirect();
    jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('SQLITE_FULL'));
    await pressButton('Re-analyze');
    expect(screen.getByText("Couldn't save to history")).toBeOnTheScreen();
    expect(screen.getByText('Sale')).toBeOnTheScreen();
  });
});

describe('a pause before a one-time link', () => {
  function getOneTimeLinkMethods(httpClient) {
    return httpClient.requests
      .filter(({ url }) => url === ONE_TIME_URL)
      .map(({ method }) => method);
  }

  it('says what checking may do', async () => {
    await analyzeRedirect(ONE_TIME_URL);
    expect(
      screen.getByText('This looks like a one-time sign-in link. Checking may use it up.'),
    ).toBeOnTheScreen();
  });

  it('sends nothing after "Stop here"', async () => {
    const { httpClient } = await analyzeRedirect(ONE_TIME_URL);
    await pressButton('Stop here');
    expect(getOneTimeLinkMethods(httpClient)).toEqual([]);
  });

  it('sends one GET after "Check anyway"', async () => {
    const { httpClient } = await analyzeRedirect(ONE_TIME_URL);
    await pressButton('Check anyway');
    expect(getOneTimeLinkMethods(httpClient)).toEqual(['GET']);
  });

  it('is declined and saved when the user leaves the screen', async () => {
    const { readStoredAnalyses } = await analyzeRedirect(ONE_TIME_URL);
    await goBack();
    expect(await readStoredAnalyses()).toMatchObject([{ destinationState: 'not_requested' }]);
  });
});

describe('the app bar', () => {
  it('saves a favourite', async () => {
    const { readStoredAnalyses } = await analyzeRedirect();
    await pressButton('Add to favourites');
    expect(await readStoredAnalyses()).toMatchObject([{ isFavourite: true }]);
  });

  it('shares a report', async () => {
    const { device } = await analyzeRedirect();
    await pressButton('Share report');
    expect(device.state.sharedTexts).toEqual([expect.stringContaining(`Destination: ${PAGE_URL}`)]);
  });
});
