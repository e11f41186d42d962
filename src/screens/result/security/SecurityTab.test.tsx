import { screen, within } from '@testing-library/react-native';
import { getHistoryRows } from '../../../../test/historyRows';
import { FINAL_URL, openSecurityTab, SHORT_URL } from '../../../../test/openSecurityTab';
import {
  advanceTime,
  goBack,
  pressButton,
  pressElement,
  selectTab,
} from '../../../../test/renderApp';
import { failWith, neverRespond, servePage } from '../../../../test/routes';
import { CodedError } from '../../../api/CodedError';

const CHECK_LABEL = 'Check with VirusTotal';
const POLLING_DURATION_MS = 30_000;

async function checkLink(apiKey, finalUrl = FINAL_URL) {
  const app = await openSecurityTab(apiKey, finalUrl);
  await pressButton(CHECK_LABEL);
  return app;
}

describe('before a check', () => {
  it('sends nothing', async () => {
    const { getLookupUrls } = await openSecurityTab('test-clean');
    expect(getLookupUrls()).toEqual([]);
  });

  it('says that other users can see the address', async () => {
    await openSecurityTab('test-clean');
    expect(screen.getByText(/Other VirusTotal users can see/)).toBeOnTheScreen();
  });

  it('shows the URL without the userinfo and fragment, which are not sent', async () => {
    await openSecurityTab('test-clean', 'https://user:pass@shop.example/sale#top');
    expect(screen.getByText(FINAL_URL)).toBeOnTheScreen();
  });

  it('shows all of a long URL on request', async () => {
    const longUrl = `${FINAL_URL}?q=${'garden+'.repeat(100)}`;
    await openSecurityTab('test-clean', longUrl);
    await pressButton('Show the whole address');
    expect(screen.getByText(longUrl)).toBeOnTheScreen();
  });

  it('offers no check until the trace ends', async () => {
    await openSecurityTab('test-clean', FINAL_URL, neverRespond);
    expect(screen.queryByRole('button', { name: CHECK_LABEL })).toBeNull();
  });

  it('offers the last URL of a failed trace', async () => {
    const { getLookupUrls } = await openSecurityTab('test-clean', FINAL_URL, failWith('tls_error'));
    await pressButton(CHECK_LABEL);
    expect(getLookupUrls()).toEqual([FINAL_URL]);
  });

  it('explains why an app link has no check', async () => {
    await openSecurityTab('test-clean', 'shop://item/42');
    expect(screen.getByText(/opens an app, so it is never sent/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: CHECK_LABEL })).toBeNull();
  });
});

describe('a result', () => {
  it.each([
    ['test-malicious', '2 of 72 engines flagged this link'],
    ['test-malicious', 'Sample Web Filter'],
    ['test-malicious', 'phishing'],
    ['test-single-engine', /^Only one engine flagged it/],
    ['test-clean', 'No engine has flagged this link'],
    ['test-clean', /^Scanned \d+ \w+ \d{4}, 3 hours ago$/],
    ['test-no-opinion', 'No engine has an opinion yet'],
    ['test-outdated', 'Outdated'],
  ])('of %s shows %s', async (apiKey, expectedText) => {
    await checkLink(apiKey);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('never says "safe"', async () => {
    await checkLink('test-clean');
    expect(screen.queryByText(/\bsafe\b/i)).toBeNull();
  });

  it('opens on VirusTotal', async () => {
    const { device } = await checkLink('test-clean');
    await pressButton('Open on VirusTotal');
    expect(device.state.openedUrls).toEqual([
      expect.stringContaining('https://www.virustotal.com/gui/url/'),
    ]);
  });

  it("that is clean appears with the app's own warning signs", async () => {
    await checkLink('test-clean', 'https://paypal.com.account-check.example/');
    expect(screen.getByText('Clean')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Likely a trap' })).toBeOnTheScreen();
  });

  it("that is suspicious changes Summary's assessment", async () => {
    await checkLink('test-suspicious');
    await selectTab('Summary');
    expect(screen.getByRole('heading', { name: 'Be careful' })).toBeOnTheScreen();
  });

  it.each([
    ['test-suspicious', []],
    ['test-clean', [FINAL_URL]],
  ])('of %s lets Open in browser open %j at once', async (apiKey, expectedUrls) => {
    const { device } = await checkLink(apiKey);
    await selectTab('Summary');
    await pressButton('Open in browser');
    expect(device.state.openedUrls).toEqual(expectedUrls);
  });
});

describe('a scan', () => {
  it('counts down while it waits for the minute quota', async () => {
    await checkLink('test-unknown-url');
    await advanceTime(15_000);
    await advanceTime(10_000);
    expect(screen.getByText(/Continuing in 50 s/)).toBeOnTheScreen();
  });

  it('sets the history chip after the user has left the screen', async () => {
    await checkLink('test-unknown-url');
    await goBack();
    await advanceTime(75_000);
    expect(within(getHistoryRows()[0]).getByText('Clean')).toBeOnTheScreen();
  });

  it('says that it is still running after the last poll', async () => {
    await checkLink('test-still-running');
    await advanceTime(POLLING_DURATION_MS);
    expect(screen.getByText('Scan still running, try again shortly')).toBeOnTheScreen();
  });

  it('can be tried again after Cancel', async () => {
    await checkLink('test-still-running');
    await pressButton('Cancel the check');
    expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });

  it('is submitted again after it is dismissed', async () => {
    const { submitUrl } = await checkLink('test-still-running');
    await advanceTime(POLLING_DURATION_MS);
    await pressButton('Dismiss');
    await pressButton(CHECK_LABEL);
    expect(submitUrl).toHaveBeenCalledTimes(2);
  });
});

describe('Rescan', () => {
  it('replaces an outdated report', async () => {
    await checkLink('test-outdated');
    await pressButton('Rescan');
    await advanceTime(5000);
    expect(screen.queryByText('Outdated')).toBeNull();
  });

  it.each([
    ['test-quota', 'Daily/minute quota reached, try later'],
    ['test-still-running', 'Scanning…'],
  ])('with %s shows "%s" beside the earlier result', async (apiKey, expectedText) => {
    const { device } = await checkLink('test-malicious');
    device.state.apiKey = apiKey;
    await pressButton('Rescan');
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(screen.getByText('Malicious')).toBeOnTheScreen();
  });

  it('resumes after a restart without a second submission', async () => {
    const { restartApp, submitUrl } = await checkLink('test-outdated');
    await pressButton('Rescan');
    await restartApp();
    await pressElement(getHistoryRows()[0]);
    await selectTab('Security');
    await pressButton('Try again');
    await advanceTime(5000);
    expect(screen.getByText(/^Scanned .*just now$/)).toBeOnTheScreen();
    expect(submitUrl).toHaveBeenCalledTimes(1);
  });
});

describe('a failed check', () => {
  it.each([
    ['test-rejected', 'API key rejected'],
    ['test-not-activated', /activate your account/],
    ['test-quota', 'Daily/minute quota reached, try later'],
  ])('with %s shows %s', async (apiKey, expectedText) => {
    await checkLink(apiKey);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it.each([
    ['timeout', "VirusTotal didn't answer in time"],
    ['forbidden', 'VirusTotal refused the request'],
    ['service_unavailable', 'VirusTotal is unavailable'],
    ['invalid_response', "Couldn't read VirusTotal's answer"],
  ])('explains %s and shows no verdict', async (errorCode, expectedTitle) => {
    const { getReport } = await openSecurityTab('test-clean');
    getReport.mockRejectedValue(new CodedError(errorCode, 'Scripted failure.'));
    await pressButton(CHECK_LABEL);
    expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
    expect(screen.queryByText(/^(Clean|Unknown)$/)).toBeNull();
  });

  it('succeeds on Retry once the device is online', async () => {
    const { device } = await openSecurityTab('test-clean');
    device.setOnline(false);
    await pressButton(CHECK_LABEL);
    expect(screen.getByText("You're offline")).toBeOnTheScreen();
    device.setOnline(true);
    await pressButton('Retry');
    expect(screen.getByText('Clean')).toBeOnTheScreen();
  });

  it('reports a keystore failure', async () => {
    const { services } = await openSecurityTab('test-clean');
    jest.spyOn(services.keystore, 'getApiKey').mockRejectedValue(new Error('Keystore is locked.'));
    await pressButton(CHECK_LABEL);
    expect(screen.getByText("Couldn't read your API key")).toBeOnTheScreen();
  });
});

describe('a URL with a private part', () => {
  const PRIVATE_URL = `${FINAL_URL}?to=reader%40mail.example`;

  it.each([
    ['Check without the private part', [FINAL_URL]],
    ['Send the whole link', [PRIVATE_URL]],
    ['Cancel', []],
  ])('after "%s" is sent as %j', async (answer, expectedUrls) => {
    const { getLookupUrls } = await checkLink('test-clean', PRIVATE_URL);
    await pressButton(answer);
    expect(getLookupUrls()).toEqual(expectedUrls);
  });

  it('keeps the answer for Retry', async () => {
    const { getLookupUrls } = await checkLink('test-quota', PRIVATE_URL);
    await pressButton('Check without the private part');
    await pressButton('Retry');
    expect(getLookupUrls()).toEqual([FINAL_URL, FINAL_URL]);
  });

  it('says that the result is for the shortened address', async () => {
    await checkLink('test-clean', PRIVATE_URL);
    await pressButton('Check without the private part');
    expect(screen.getByText('Address checked, without the private part')).toBeOnTheScreen();
  });

  it('asks before sending a one-time link that the trace did not request', async () => {
    const { getLookupUrls } = await openSecurityTab(
      'test-clean',
      'https://shop.example/reset-password/abc123',
    );
    await pressButton('Stop here');
    await pressButton(CHECK_LABEL);
    expect(screen.getByText(/one-time password reset link/)).toBeOnTheScreen();
    expect(getLookupUrls()).toEqual([]);
  });
});

describe("a check from a hop's row", () => {
  async function checkFirstHopAsMalicious() {
    const app = await checkLink('test-clean');
    app.device.state.apiKey = 'test-malicious';
    await selectTab('Redirects');
    await pressButton(/^Hop 1/);
    await pressButton('Check this hop');
    await pressButton(CHECK_LABEL);
    return app;
  }

  it("sends the hop's URL", async () => {
    const { getLookupUrls } = await checkFirstHopAsMalicious();
    expect(getLookupUrls()).toEqual([FINAL_URL, SHORT_URL]);
  });

  it('puts a chip on that row', async () => {
    await checkFirstHopAsMalicious();
    await selectTab('Redirects');
    expect(
      within(screen.getByRole('button', { name: /^Hop 1/ })).getByText('Malicious'),
    ).toBeOnTheScreen();
  });

  it("warns above the destination's clean result", async () => {
    await checkFirstHopAsMalicious();
    await pressButton(/^Final URL/);
    expect(screen.getByRole('heading', { name: 'Likely a trap' })).toBeOnTheScreen();
  });

  it('sets the history chip to the worst verdict', async () => {
    await checkFirstHopAsMalicious();
    await goBack();
    expect(within(getHistoryRows()[0]).getByText('Malicious')).toBeOnTheScreen();
  });
});

describe('a check whose URL has left the chain', () => {
  beforeEach(async () => {
    const { routes } = await checkLink('test-malicious');
    routes[SHORT_URL] = servePage('Expired');
    await selectTab('Summary');
    await pressButton('Re-analyze');
  });

  it("is shown as an earlier destination's", async () => {
    await selectTab('Security');
    expect(
      within(screen.getByRole('button', { name: /^Earlier destination/ })).getByText('Malicious'),
    ).toBeOnTheScreen();
  });

  it('does not set the history chip', async () => {
    await goBack();
    expect(within(getHistoryRows()[0]).queryByText('Malicious')).toBeNull();
  });
});
