import { analyzeRoutes, PAGE_CONTENT, START_URL, TARGET_URL } from '../../../../test/analyzeRoutes';
import { redirectTo, serveHtml } from '../../../../test/routes';

const LOGIN_URL = 'https://b.example/login';

const serveArticle = (title, statusCode = 200, headers = {}) =>
  serveHtml(`<title>${title}</title>${PAGE_CONTENT}`, statusCode, headers);
const analyzeResponse = (response) => analyzeRoutes({ [START_URL]: response });
const analyzeRedirectTo = (url, response) =>
  analyzeRoutes({ [START_URL]: redirectTo(url, 302), [url]: response });

describe('downloads', () => {
  it('reports the type, size and name of a file', async () => {
    const headers = { 'Content-Type': 'Application/PDF; qs=0.9', 'Content-Length': '2048' };
    expect(
      await analyzeRedirectTo('https://b.example/Annual%20report.pdf', { headers }),
    ).toMatchObject({
      destinationState: 'download',
      title: null,
      download: { contentType: 'application/pdf', byteLength: 2048, fileName: 'Annual report.pdf' },
    });
  });

  it('does not read the body of a file', async () => {
    const body = jest.fn();
    await analyzeResponse({ headers: { 'Content-Type': 'application/zip' }, body });
    expect(body).not.toHaveBeenCalled();
  });

  it.each([
    ['attachment', null],
    ['attachment; filename="a;b \\"c\\".html"', 'a;b "c".html'],
    ["attachment; filename=plain.txt; filename*=UTF-8''caf%C3%A9.txt", 'café.txt'],
    ['attachment; filename="caf%C3%A9%2Eexe"', 'café.exe'],
    ['attachment; filename="../../setup.exe"', 'setup.exe'],
  ])('reads the file name in "%s"', async (disposition, expectedName) => {
    const { download } = await analyzeResponse(
      serveHtml('', 200, { 'Content-Disposition': disposition }),
    );
    expect(download.fileName).toBe(expectedName);
  });

  it('keeps the extension when it shortens a file name', async () => {
    const headers = { 'Content-Disposition': `attachment; filename=${'a'.repeat(9000)}.exe` };
    expect((await analyzeResponse({ headers })).download.fileName).toBe(`${'a'.repeat(250)}….exe`);
  });

  it.each([
    [{ body: '\n<title>Page</title>' }, 'reached'],
    [{ body: '%PDF-1.7' }, 'download'],
    [{ headers: { 'Content-Type': 'application/xhtml+xml' } }, 'reached'],
    [{ headers: { 'Content-Type': 'text/plain, text/html' } }, 'reached'],
    [{ headers: { 'Content-Type': ['text/plain', 'text/html'] } }, 'reached'],
    [{ headers: { 'Content-Type': 'charset=utf-8' }, body: '<title>Page</title>' }, 'reached'],
    [{ headers: { 'Content-Type': '*/*' }, body: '<title>Page</title>' }, 'reached'],
    [{ headers: { 'Content-Type': 'application/unknown' }, body: '%PDF-1.7' }, 'download'],
    [{ headers: { 'Content-Type': 'application/json' }, statusCode: 404 }, 'reached'],
  ])('classifies %j as %s', async (response, expectedState) => {
    expect((await analyzeResponse(response)).destinationState).toBe(expectedState);
  });
});

describe('blocks', () => {
  it.each([
    ['a 403', serveArticle('Forbidden', 403)],
    ['a 429', serveArticle('Slow down', 429)],
    ['a challenge header', serveArticle('Un instant', 200, { 'CF-Mitigated': 'challenge' })],
    ['a challenge title', serveArticle('Just a moment...')],
    ['a robot check', serveArticle('Robot or human?')],
    ['an ambiguous title on an error', serveArticle('Access Denied', 503)],
    ['an ambiguous title without content', serveHtml('<title>Are you a robot?</title>')],
  ])('recognizes %s', async (_name, response) => {
    expect((await analyzeResponse(response)).destinationState).toBe('blocked');
  });

  it.each([
    ['Just a moment...', 200],
    ['Forbidden', 403],
  ])('does not store the title "%s" with status %i', async (title, statusCode) => {
    expect((await analyzeResponse(serveArticle(title, statusCode))).title).toBeNull();
  });

  it.each([
    ['Access denied: a history of locks', 200],
    ['Just a moment with the author', 200],
    ['Not found', 404],
    ['Maintenance', 503],
  ])('does not take "%s" with status %i for one', async (title, statusCode) => {
    expect(await analyzeResponse(serveArticle(title, statusCode))).toMatchObject({
      destinationState: 'reached',
      title,
    });
  });
});

describe('sign-in pages', () => {
  it.each([
    ['path', 'https://b.example/users/sign_in', serveArticle('Welcome')],
    ['host', 'https://login.b.example/', serveArticle('Welcome')],
    ['title', TARGET_URL, serveArticle('Sign in – Accounts')],
    ['password field', TARGET_URL, serveHtml('<form><input type="password"></form>')],
    [
      'return parameter under an article directory',
      'https://b.example/blog/wp-login.php?redirect_to=https://a.example/start',
      serveArticle('Welcome'),
    ],
    ['path, with status 403', LOGIN_URL, serveArticle('Welcome', 403)],
  ])('recognizes one by its %s', async (_name, url, response) => {
    expect(await analyzeRedirectTo(url, response)).toMatchObject({
      destinationState: 'sign_in_required',
      finalUrl: url,
      protectedUrl: START_URL,
    });
  });

  it.each([
    ['a 401', { statusCode: 401 }],
    ['a sign-in form', serveArticle('Log in | Intranet')],
  ])('protects a URL that answers with %s itself', async (_name, response) => {
    expect(await analyzeResponse(response)).toMatchObject({
      destinationState: 'sign_in_required',
      protectedUrl: START_URL,
    });
  });

  it('offers the page between a short link and a chain of sign-in URLs', async () => {
    const { protectedUrl } = await analyzeRoutes({
      [START_URL]: redirectTo(TARGET_URL),
      [TARGET_URL]: redirectTo('/login?next=%2F'),
      [LOGIN_URL]: redirectTo('https://c.example/oauth2/authorize'),
      'https://c.example/oauth2/authorize': serveArticle('Welcome'),
    });
    expect(protectedUrl).toBe(TARGET_URL);
  });

  it.each([
    ['%2Ftarget', TARGET_URL],
    ['https://unchecked.example/', START_URL],
  ])('offers for a short link to a sign-in with next=%s the URL %s', async (next, expectedUrl) => {
    const { protectedUrl } = await analyzeRedirectTo(
      `${LOGIN_URL}?next=${next}`,
      serveArticle('Welcome'),
    );
    expect(protectedUrl).toBe(expectedUrl);
  });

  it('has reached a sign-in page that the link itself names', async () => {
    const url = 'http://b.example/login';
    const result = await analyzeRoutes(
      { [url]: redirectTo(LOGIN_URL), [LOGIN_URL]: serveArticle('Sign in') },
      { url },
    );
    expect(result.destinationState).toBe('reached');
  });

  it.each([
    ['https://b.example/docs/login', 'Log in with a passkey', 200],
    ['https://b.example/login-form-design', 'Login forms that work', 200],
    ['https://b.example/2027/passkeys', 'Sign in with a passkey: how it works', 200],
    [LOGIN_URL, 'Not found', 404],
  ])('has reached %s, titled "%s", with status %i', async (url, title, statusCode) => {
    expect((await analyzeRedirectTo(url, serveArticle(title, statusCode))).destinationState).toBe(
      'reached',
    );
  });
});
