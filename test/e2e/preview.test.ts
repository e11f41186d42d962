import { readFileSync } from 'node:fs';
import { parse } from 'papaparse';
import { startPreview } from './startPreview';

// The first page load builds the bundle with an empty cache.
const BUILD_TIMEOUT_MS = 900_000;

let preview;
let page;
let app;

async function openPreview() {
  page = await preview.browser.newPage({
    viewport: { width: 1100, height: 920 },
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  app = page.frameLocator('iframe');
  await page.goto(preview.origin, { timeout: BUILD_TIMEOUT_MS });
  await app.getByText('Paste a link to inspect it.').waitFor();
}

beforeAll(async () => {
  preview = await startPreview();
}, BUILD_TIMEOUT_MS);
afterAll(() => preview.close());
beforeEach(openPreview, BUILD_TIMEOUT_MS);
afterEach(() => page.close());

function clickButton(name) {
  return app.getByRole('button', { name, exact: true }).click();
}

function readClipboard() {
  return page.evaluate('navigator.clipboard.readText()');
}

async function analyzeLink(text) {
  await app.getByLabel('Link to check').fill(text);
  await page.keyboard.press('Enter');
  await app.getByRole('button', { name: 'Re-analyze' }).waitFor();
}

function listEvaluatedTableModules() {
  return app.locator('body').evaluate(() =>
    [...globalThis.__r.getModules().values()]
      .filter((module) => module.isInitialized)
      .map((module) => module.verboseName)
      .filter((name) => /node_modules\/(@exodus\/bytes|tr46|tldts|tlds|unhomoglyph)\//.test(name)),
  );
}

describe('the app in Chromium', () => {
  it('evaluates no charset, IDNA, suffix or confusables table until a link needs it', async () => {
    expect(await listEvaluatedTableModules()).toEqual([]);
    await analyzeLink('short.example/sale');
    expect(await listEvaluatedTableModules()).not.toEqual([]);
  });

  it('traces a typed link over HTTP', async () => {
    await analyzeLink('short.example/sale');
    await app.getByRole('tab', { name: 'Redirects' }).click();
    expect(await app.getByText(/^\d{3} [A-Z]/).allInnerTexts()).toEqual([
      '301 Moved Permanently',
      '301 Moved Permanently',
      '200 OK',
    ]);
  });

  it('warns about the destination of a shared link', async () => {
    await clickButton('Dismiss');
    await page.getByLabel('Text to send').fill('Your parcel: https://short.example/parcel');
    await page.getByRole('button', { name: 'Share to Linkloupe' }).click();
    expect(await app.getByText(/^This is not/).innerText()).toBe(
      'This is not paypal.com. The real site is account-check.example.',
    );
  });

  it('opens a saved result after a restart', async () => {
    await analyzeLink('short.example/tides');
    await app.getByRole('button', { name: 'Add to favourites' }).waitFor();
    await page.reload();
    await app.getByText(/^Why spring tides/).click();
    await clickButton('Copy without trackers');
    expect(await readClipboard()).toBe('https://journal.example/science/spring-tides');
  });

  it('copies a link that was tagged in the editor', async () => {
    await clickButton('Build link');
    await app.getByLabel('Base URL').fill('https://shop.example/spring?q=red+shoes');
    await clickButton('Add Source tag');
    await app.getByLabel('Value of utm_source').fill('spring mail');
    await clickButton('Copy');
    expect(await readClipboard()).toBe(
      'https://shop.example/spring?q=red+shoes&utm_source=spring%20mail',
    );
  });

  it('exports the results of a pasted table as CSV', async () => {
    await clickButton('Check many');
    await app
      .getByLabel('Links to check')
      .fill('Mail\tshort.example/sale\nPoster\tshort.example/gone');
    await clickButton('Check 2 links');
    await app.getByText('2 of 2 checked').waitFor();
    const [download] = await Promise.all([
      page.waitForEvent('download'),
      clickButton('Export CSV'),
    ]);
    const { data: rows } = parse(readFileSync(await download.path(), 'utf8'), {
      header: true,
      skipEmptyLines: true,
    });
    expect(rows.map((row) => row.Status)).toEqual(['200 Reached', '404 Broken link']);
  });

  it('deletes a history row with a swipe, without opening it', async () => {
    await analyzeLink('short.example/sale');
    await clickButton('Back');
    await clickButton('History');
    const row = app.getByRole('button', { name: /Spring Sale/ });
    await row.hover({ position: { x: 300, y: 40 } });
    const { x, y } = await row.boundingBox();
    await page.mouse.down();
    await page.mouse.move(x + 40, y + 40, { steps: 12 });
    await page.mouse.up();
    await app.getByText('1 link deleted').waitFor();
    expect(await app.getByRole('heading').allInnerTexts()).toEqual([
      'History',
      'No links analyzed yet.',
    ]);
  });
});
