import fc from 'fast-check';
import {
  analyzeHtml,
  analyzeRoutes,
  PAGE_CONTENT,
  START_URL,
  TARGET_URL,
} from '../../../../test/analyzeRoutes';
import { redirectTo, serveHtml, servePage } from '../../../../test/routes';

const createRefreshTag = (url, delaySec = 0) =>
  `<meta http-equiv="refresh" content="${delaySec}; url=${url}">`;

const REFRESH_TAG = createRefreshTag(TARGET_URL);
const REDIRECT_SCRIPT = `<script>location.replace("${TARGET_URL}")</script>`;
const LARGE_STYLE = `<style>${' '.repeat(20_000)}</style>`;

describe('HTTP redirects', () => {
  it.each([301, 302, 303, 307, 308])('follows a %i', async (statusCode) => {
    const result = await analyzeRoutes({ [START_URL]: redirectTo(TARGET_URL, statusCode) });
    expect(result.statusCodes).toEqual([statusCode, 200]);
  });

  it.each([
    { statusCode: 302 },
    redirectTo('', 302),
    redirectTo(TARGET_URL, 300),
    redirectTo(TARGET_URL, 201),
  ])('ends at %j', async (response) => {
    const result = await analyzeRoutes({ [START_URL]: response });
    expect(result).toMatchObject({ status: 'done', finalUrl: START_URL, redirectKinds: [null] });
  });

  it.each([
    ['next', 'https://a.example/next'],
    ['//b.example/x/../y', 'https://b.example/y'],
    ['/a b?c=d e', 'https://a.example/a%20b?c=d%20e'],
    ['/?q=a+b%2Bc%20d', 'https://a.example/?q=a+b%2Bc%20d'],
    ['/café', 'https://a.example/caf%C3%A9'],
    ['https://bücher.example/', 'https://xn--bcher-kva.example/'],
  ])('resolves the Location %s', async (location, expectedUrl) => {
    const result = await analyzeRoutes({
      [START_URL]: redirectTo(location),
      [expectedUrl]: servePage('Next'),
    });
    expect(result.finalUrl).toBe(expectedUrl);
  });

  it.each([
    [TARGET_URL, `${TARGET_URL}#section`],
    [`${TARGET_URL}#other`, `${TARGET_URL}#other`],
    [`${TARGET_URL}#`, `${TARGET_URL}#`],
    ['tel:+15550100', 'tel:+15550100'],
  ])('redirects a URL with a fragment by %s to %s', async (location, expectedUrl) => {
    const result = await analyzeRoutes(
      { [START_URL]: redirectTo(location) },
      { url: `${START_URL}#section` },
    );
    expect(result.finalUrl).toBe(expectedUrl);
  });

  it.each([
    'intent://item/1#Intent;scheme=shop;package=example.shop;end',
    'mailto:name@a.example',
    'market://details?id=example.shop',
  ])('ends at the app link %s without requesting it', async (location) => {
    expect(await analyzeRoutes({ [START_URL]: redirectTo(location) })).toMatchObject({
      destinationState: 'app_link',
      finalUrl: location,
      requestLines: [`HEAD ${START_URL}`],
    });
  });

  it.each([
    'javascript:alert(1)',
    'Java\tScript:alert(1)',
    'data:text/html,x',
    'file:///notes.txt',
    'https://[',
    'http://',
  ])('fails on the Location %s', async (location) => {
    expect(await analyzeRoutes({ [START_URL]: redirectTo(location) })).toMatchObject({
      errorCode: 'invalid_redirect',
      failedUrl: location,
      finalUrl: null,
    });
  });

  it('fails on a Location that is too long to store', async () => {
    const result = await analyzeRoutes({ [START_URL]: redirectTo('/'.padEnd(100_000, 'a')) });
    expect([result.errorCode, result.failedUrl.length]).toEqual(['invalid_redirect', 4096]);
  });

  it('resolves for any response header values', async () => {
    const value = fc.string({
      unit: fc.oneof(
        fc.constantFrom('0;', '//', '=', '; Domain=', '%', '"'),
        fc.string({ unit: 'binary', maxLength: 2 }),
        fc.string(),
      ),
    });
    const name = fc.constantFrom(
      'Location',
      'Refresh',
      'Set-Cookie',
      'Content-Type',
      'Content-Disposition',
    );
    const responses = fc.record({
      statusCode: fc.constantFrom(200, 302),
      headers: fc.dictionary(name, value),
    });
    const property = fc.asyncProperty(responses, async (response) => {
      expect((await analyzeRoutes({ [START_URL]: response })).hops[0].url).toBe(START_URL);
    });
    await fc.assert(property, { seed: 1, numRuns: 300 });
  });
});

describe('refreshes', () => {
  it('follows a Refresh header', async () => {
    const result = await analyzeRoutes({
      [START_URL]: serveHtml(PAGE_CONTENT, 200, { Refresh: `3;URL=${TARGET_URL}` }),
    });
    expect(result.redirectKinds).toEqual(['refresh_header', null]);
  });

  it.each([
    { 'Content-Type': 'application/vnd.android.package-archive' },
    { 'Content-Disposition': 'attachment' },
  ])('ignores the Refresh header of a download with %j', async (headers) => {
    const result = await analyzeRoutes({
      [START_URL]: { headers: { ...headers, Refresh: `0;url=${TARGET_URL}` } },
    });
    expect(result).toMatchObject({ finalUrl: START_URL, destinationState: 'download' });
  });

  it.each([
    ['in upper case without quotes', `<META HTTP-EQUIV=Refresh CONTENT=0;URL=${TARGET_URL}>`],
    ['with character references', createRefreshTag('&#39;https://b.example&#x2F;target&#39;')],
    ['relative to <base>', `<base href="https://b.example/">${createRefreshTag('target')}`],
    ['at the end of a long body', PAGE_CONTENT.repeat(200) + REFRESH_TAG],
    [
      'after the Open Graph tags',
      `<meta name=og:title content=A><meta name=og:description content=B>${LARGE_STYLE}${REFRESH_TAG}`,
    ],
    [
      'in <noscript> beside an equal script',
      `<noscript>${REFRESH_TAG}</noscript>${REDIRECT_SCRIPT}`,
    ],
    [
      'in <noscript> on a large page without content',
      `${LARGE_STYLE}<noscript>${REFRESH_TAG}</noscript>`,
    ],
    [
      'in <noscript> to another site, on a page with content',
      `<noscript>${REFRESH_TAG}</noscript>${PAGE_CONTENT}`,
    ],
  ])('follows a meta refresh %s', async (_name, html) => {
    expect(await analyzeHtml(html)).toMatchObject({
      finalUrl: TARGET_URL,
      redirectKinds: ['meta_refresh', null],
    });
  });

  it.each([
    ['to the page itself', createRefreshTag('/start#top')],
    ['in a comment', `<!-- ${REFRESH_TAG} -->`],
    ['in a template', `<template>${REFRESH_TAG}</template>`],
    [
      'in <noscript> to the same site, on a page with content',
      `<noscript>${createRefreshTag('//m.a.example/')}</noscript><body>${LARGE_STYLE}${PAGE_CONTENT}`,
    ],
    [
      'in <noscript> to instructions on another site, on a page with content',
      `<noscript>${createRefreshTag('//enable-javascript.example/')}</noscript>${PAGE_CONTENT}`,
    ],
    [
      "to a large web app's no-script version",
      `<noscript>${createRefreshTag('/?noscript=1')}</noscript>${LARGE_STYLE}`,
    ],
  ])('ignores a meta refresh %s', async (_name, html) => {
    expect(await analyzeHtml(html)).toMatchObject({ finalUrl: START_URL, redirectKinds: [null] });
  });

  it('recognizes that a typed bare host refreshes itself', async () => {
    const url = 'https://a.example';
    const result = await analyzeRoutes({ [url]: serveHtml(createRefreshTag('/')) }, { url });
    expect(result).toMatchObject({ status: 'done', hopCount: 0 });
  });
});

describe('script redirects', () => {
  it.each([
    ['a script', REDIRECT_SCRIPT],
    ['an onload attribute', `<body onload="location = &quot;${TARGET_URL}&quot;">`],
    [
      'a script on a page of 199 visible characters',
      `${REDIRECT_SCRIPT}<p>${'&amp;'.repeat(199)}</p>`,
    ],
    ['a script on a page of exactly 16 KB', REDIRECT_SCRIPT.padEnd(16 * 1024)],
  ])('follows %s', async (_name, html) => {
    expect(await analyzeHtml(html)).toMatchObject({
      finalUrl: TARGET_URL,
      redirectKinds: ['script', null],
    });
  });

  it.each([
    ['on a page of 200 visible characters', `${REDIRECT_SCRIPT}<p>${'a'.repeat(200)}</p>`],
    ['on a page over 16 KB', REDIRECT_SCRIPT.padEnd(16 * 1024 + 1)],
    ['in a click handler', `<button onclick="location = '${TARGET_URL}'">Continue</button>`],
    ['that is not JavaScript', REDIRECT_SCRIPT.replace('<script', '<script type="text/plain"')],
  ])('ignores a script %s', async (_name, html) => {
    expect(await analyzeHtml(html)).toMatchObject({
      finalUrl: START_URL,
      destinationState: 'reached',
    });
  });

  it('reports a computed target as unresolved', async () => {
    const result = await analyzeHtml('<script>location = decode(payload)</script>');
    expect(result).toMatchObject({ finalUrl: START_URL, destinationState: 'unresolved_redirect' });
  });
});

describe('redirects that disagree', () => {
  const createTimerScript = (url) => `<script>setTimeout(() => location = "${url}", 2000)</script>`;

  it.each([
    ['a script before an immediate refresh', createRefreshTag('/other') + REDIRECT_SCRIPT],
    [
      'a load handler before an immediate refresh',
      `${createRefreshTag('/other')}<body onload="location = '${TARGET_URL}'">`,
    ],
    ['a refresh before a later timer', REFRESH_TAG + createTimerScript('/other')],
    [
      'a timer before a later refresh',
      createRefreshTag('/other', 5) + createTimerScript(TARGET_URL),
    ],
    [
      'a timer before a refresh in <noscript>',
      `<noscript>${createRefreshTag('/other')}</noscript>${createTimerScript(TARGET_URL)}`,
    ],
  ])('follows %s', async (_name, html) => {
    expect((await analyzeHtml(html)).finalUrl).toBe(TARGET_URL);
  });

  it.each([
    ['a script before an immediate Refresh header', REDIRECT_SCRIPT, '0; url=/other'],
    ['a meta refresh before a later Refresh header', REFRESH_TAG, '5; url=/other'],
    ['a Refresh header before a later timer', createTimerScript('/other'), `1; url=${TARGET_URL}`],
  ])('follows %s', async (_name, html, refreshHeader) => {
    const result = await analyzeRoutes({
      [START_URL]: serveHtml(html, 200, { Refresh: refreshHeader }),
    });
    expect(result.finalUrl).toBe(TARGET_URL);
  });
});

describe('wrappers', () => {
  const innerUrl = `https://www.google.com/url?q=${encodeURIComponent(TARGET_URL)}`;
  const outerUrl = `https://l.facebook.com/l.php?u=${encodeURIComponent(innerUrl)}`;

  it('decodes one layer per hop when wrappers answer without redirecting', async () => {
    const routes = { [outerUrl]: servePage('Leaving'), [innerUrl]: { statusCode: 403 } };
    expect(await analyzeRoutes(routes, { url: outerUrl })).toMatchObject({
      finalUrl: TARGET_URL,
      redirectKinds: ['wrapper', 'wrapper', null],
    });
  });

  it("prefers a wrapper's own redirect to its decoded target", async () => {
    const routes = { [innerUrl]: redirectTo(START_URL), [START_URL]: servePage('Warning') };
    expect((await analyzeRoutes(routes, { url: innerUrl })).finalUrl).toBe(START_URL);
  });
});
