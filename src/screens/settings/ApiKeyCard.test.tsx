import { screen } from '@testing-library/react-native';
import { createMemoryHttpClient } from '../../../test/createMemoryHttpClient';
import {
  advanceTime,
  analyzeLink,
  enterText,
  goBack,
  pressButton,
  renderApp,
  selectTab,
} from '../../../test/renderApp';
import { servePage } from '../../../test/routes';
import { createVirusTotalScanner } from '../../api/security/createVirusTotalScanner';

const FIELD_LABEL = 'VirusTotal API key';

async function openSettings(savedApiKey = null, options = {}) {
  const app = await renderApp(options);
  app.device.state.apiKey = savedApiKey;
  await pressButton('Settings');
  return app;
}

async function saveKey(text) {
  await enterText(FIELD_LABEL, text);
  await pressButton('Save');
}

describe('Save', () => {
  it('stores a pasted key without its invisible characters', async () => {
    const { device } = await openSettings();
    device.state.clipboardText = ' \u200btest-clean\n';
    await pressButton('Paste key');
    await pressButton('Save');
    expect(device.state.apiKey).toBe('test-clean');
  });

  it('empties the field', async () => {
    await openSettings();
    await saveKey('test-clean');
    expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue('');
  });

  it('keeps the saved key if the text cannot be a key', async () => {
    const { device } = await openSettings('test-clean');
    await saveKey('“ab12…”');
    expect(screen.getByText(/only letters and digits/)).toBeOnTheScreen();
    expect(device.state.apiKey).toBe('test-clean');
  });

  it('reports a keystore failure and keeps the text', async () => {
    const { services } = await openSettings();
    jest.spyOn(services.keystore, 'saveApiKey').mockRejectedValue(new Error('Keystore is locked.'));
    await saveKey('test-clean');
    expect(screen.getByText("Couldn't save your API key")).toBeOnTheScreen();
    expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue('test-clean');
  });
});

describe('the field', () => {
  it('is masked', async () => {
    await openSettings();
    expect(screen.getByLabelText(FIELD_LABEL)).toHaveProp('secureTextEntry', true);
  });

  it('does not hold a saved key', async () => {
    await openSettings('test-clean');
    expect(screen.getByText('Key saved')).toBeOnTheScreen();
    expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue('');
  });

  it('is left unsaved only after a confirmation', async () => {
    await openSettings();
    await enterText(FIELD_LABEL, 'test-clean');
    await goBack();
    await pressButton('Leave');
    await advanceTime(1000);
    expect(screen.queryByLabelText(FIELD_LABEL)).toBeNull();
  });
});

describe('Test', () => {
  it.each([
    ['test-clean', 'The key works'],
    ['test-rejected', 'API key rejected'],
    ['test-quota', 'Daily/minute quota reached, try later'],
  ])('of the saved key %s shows "%s"', async (apiKey, expectedTitle) => {
    await openSettings(apiKey);
    await pressButton('Test');
    expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
  });

  it('tries the key in the field without saving it', async () => {
    const { device } = await openSettings('test-clean');
    await enterText(FIELD_LABEL, 'test-rejected');
    await pressButton('Test');
    expect(screen.getByText('API key rejected')).toBeOnTheScreen();
    expect(device.state.apiKey).toBe('test-clean');
  });

  it('drops its result if the key has changed meanwhile', async () => {
    const { securityScanner } = await openSettings('test-clean');
    jest
      .spyOn(securityScanner, 'getReport')
      .mockImplementation(() => new Promise((resolve) => setTimeout(resolve, 2000, null)));
    await pressButton('Test');
    await enterText(FIELD_LABEL, 'test-rejected');
    await advanceTime(2000);
    expect(screen.queryByText('The key works')).toBeNull();
  });
});

describe('Remove', () => {
  it('deletes the key from the keystore', async () => {
    const { device } = await openSettings('test-clean');
    await pressButton('Remove');
    await pressButton('Remove key');
    expect(device.state.apiKey).toBeNull();
  });

  it('reports a keystore failure', async () => {
    const { services } = await openSettings('test-clean');
    jest
      .spyOn(services.keystore, 'removeApiKey')
      .mockRejectedValue(new Error('Keystore is locked.'));
    await pressButton('Remove');
    await pressButton('Remove key');
    expect(screen.getByText("Couldn't remove your API key")).toBeOnTheScreen();
  });
});

// Any console output fails a test, so these also prove that the key is not logged.
describe('a key that the real client used in a request whose error quotes it', () => {
  const API_KEY = 'c0ffee'.repeat(10);
  const API_URL = 'https://www.virustotal.com/api/v3';
  let app;

  beforeEach(async () => {
    const httpClient = createMemoryHttpClient({
      'https://shop.example': servePage('Sale'),
      [`${API_URL}/urls`]: ({ headers }) => {
        throw new Error(`Request failed with headers=${JSON.stringify(headers)}.`);
      },
    });
    app = await openSettings(null, {
      services: { httpClient, securityScanner: createVirusTotalScanner(httpClient) },
    });
    await saveKey(API_KEY);
    await goBack();
    await analyzeLink('https://shop.example');
    await selectTab('Security');
    await pressButton('Check with VirusTotal');
  });

  it('is absent from storage', async () => {
    const storedText = JSON.stringify(await app.storage.getMany(await app.storage.getAllKeys()));
    expect(storedText).toContain('connection_failed');
    expect(storedText).not.toContain(API_KEY);
  });

  it('is absent from the error on the screen', () => {
    expect(screen.getByText("Couldn't reach VirusTotal")).toBeOnTheScreen();
    expect(screen.queryByText(API_KEY, { exact: false, includeHiddenElements: true })).toBeNull();
  });

  it('is sent only to VirusTotal, in the x-apikey header', () => {
    const keyLocations = app.httpClient.requests.flatMap(({ url, body = '', headers }) =>
      Object.entries({ url, body, ...headers })
        .filter(([, value]) => value.includes(API_KEY))
        .map(([name]) => `${new URL(url).hostname} ${name}`),
    );
    expect(new Set(keyLocations)).toEqual(new Set(['www.virustotal.com x-apikey']));
  });
});
