import { screen } from '@testing-library/react-native';
import { FINAL_URL, openSecurityTab } from '../openSecurityTab';
import { enterText, goBack, pressButton, selectTab } from '../renderApp';

describe('Security with no key saved', () => {
  it('shows the prompt to add a key', async () => {
    await openSecurityTab(null);
    expect(screen.getByText('Add your VirusTotal API key in Settings')).toBeOnTheScreen();
  });

  it('sends nothing to VirusTotal', async () => {
    const { getReport, submitUrl } = await openSecurityTab(null);
    expect(getReport).not.toHaveBeenCalled();
    expect(submitUrl).not.toHaveBeenCalled();
  });

  it('offers the check once a key is saved in Settings', async () => {
    await openSecurityTab(null);
    await pressButton('Open Settings');
    await enterText('VirusTotal API key', 'test-clean');
    await pressButton('Save');
    await goBack();
    expect(screen.getByRole('button', { name: 'Check with VirusTotal' })).toBeOnTheScreen();
  });
});

describe('a check that finds 2 malicious, 60 harmless and 10 undetected', () => {
  let device;

  beforeEach(async () => {
    ({ device } = await openSecurityTab('test-malicious'));
    await pressButton('Check with VirusTotal');
  });

  it.each(['2 malicious', '0 suspicious', '60 harmless', '10 undetected'])(
    'shows "%s"',
    (count) => {
      expect(screen.getByLabelText(count)).toBeOnTheScreen();
    },
  );

  it('shows the malicious chip', () => {
    expect(screen.getByText('Malicious')).toBeOnTheScreen();
  });

  it('asks before opening the link', async () => {
    await selectTab('Summary');
    await pressButton('Open in browser');
    expect(screen.getByRole('heading', { name: 'Open this link?' })).toBeOnTheScreen();
    expect(device.state.openedUrls).toEqual([]);
  });

  it('opens the link after the confirmation', async () => {
    await selectTab('Summary');
    await pressButton('Open in browser');
    await pressButton('Open anyway');
    expect(device.state.openedUrls).toEqual([FINAL_URL]);
  });
});
