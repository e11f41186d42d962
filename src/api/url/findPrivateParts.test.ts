import fc from 'fast-check';
import { findPrivateParts } from './findPrivateParts';
import { parseHttpUrl } from './parseUrl';

const ORIGIN = 'https://a.example';
const ADDRESS = 'reader@mail.example';
const BASE64_ADDRESS = Buffer.from(ADDRESS).toString('base64url');
const HEX_TOKEN = '9f8e7d6c5b4a39281706f5e4d3c2b1a0';
const RANDOM_TOKEN = '1Qx7Zk-pR2mVt9_LwB4nYc8HdJ3sFa6Ue';
const JWT = 'eyJhbGciOiJIUzI1NiJ9.eyJzdWIiOiI0MiJ9.k3Vd9QpLx2ZrT7mYb1NcW8sHf5JgA0eUo4iKq6tXyBz';

const findParts = (link) => findPrivateParts(parseHttpUrl(link, ORIGIN));
const wrapUrl = (url) =>
  `https://eur01.safelinks.protection.outlook.com/?url=${encodeURIComponent(url)}`;

describe('findPrivateParts', () => {
  it.each([
    ['in the query', `/p?x=1&to=${ADDRESS}&y=a+b`, '/p?x=1&y=a+b'],
    ['percent-encoded', '/p?to=reader%40mail.example', '/p'],
    ['percent-encoded twice', '/p?to=reader%2540mail%252Eexample', '/p'],
    ['as the whole query', `/p?${ADDRESS}`, '/p'],
    ['in the path', `/users/${ADDRESS}/orders?page=2`, '/users/?page=2'],
    ['in base64', `/p?e=${encodeURIComponent(btoa(ADDRESS))}`, '/p'],
    ['in base64 in the path', `/p/${BASE64_ADDRESS}`, '/p/'],
    ['in base64 after a prefix', `/p?e=v1-${BASE64_ADDRESS}`, '/p'],
    ['in base64 JSON', `/p?d=${btoa(JSON.stringify({ to: ADDRESS }))}`, '/p'],
    ['in a nested URL', `/p?next=${encodeURIComponent('/inbox?u=reader%40mail.example')}`, '/p'],
    ['with an international domain', '/p?to=jörg@bücher.example', '/p'],
  ])('removes an e-mail address %s', (_form, link, expectedLink) => {
    expect(findParts(link)).toEqual({ kinds: ['email_address'], publicUrl: ORIGIN + expectedLink });
  });

  it.each([
    ['/file?token=abc&v=2', '/file?v=2'],
    ['/file?accessToken=abc', '/file'],
    ['/map?api_key=abc', '/map'],
    ['/j/123?pwd=abc', '/j/123'],
    ['/cart?PHPSESSID=abc', '/cart'],
    ['/cart;jsessionid=A1B2', '/'],
    ['/file?X-Amz-Signature=abc', '/file'],
    ['/gift?code=483920', '/gift'],
    ['/doc?key=550e8400-e29b-41d4-a716-446655440000', '/doc'],
    ['/share/Xk29fLq8', '/share/'],
    [`/p?x=${HEX_TOKEN}`, '/p'],
    [`/p?x=${JWT}`, '/p'],
    [`/p?${RANDOM_TOKEN}`, '/p'],
    ['/p?x=Qx7Zk%2BpR2mVt9%2FLwB4nYc8HdJ3sFa6Ue%3D', '/p'],
    [`/document/d/${RANDOM_TOKEN}/edit`, '/document/d/'],
    ['/go?to=https%3A%2F%2Fb.example%2Ffile%3Ftoken%3Dabc', '/go'],
    ['/go?to=b.example%2Ffile%3Ftoken%3Dabc', '/go'],
    ['/go?to=https%3A%2F%2Fb.example%2F%23access_token%3Dabc', '/go'],
    ['/go?to=https%3A%2F%2Fuser%3Apass%40b.example%2F', '/go'],
  ])('removes the token of %s', (link, expectedLink) => {
    expect(findParts(link)).toEqual({ kinds: ['token'], publicUrl: ORIGIN + expectedLink });
  });

  it.each([
    ['/login/verify?t=abc123&user=7', 'sign_in_link', '/login/verify'],
    ['/accounts/reset/MQ/c3k1ab-4f9c2e/', 'password_reset_link', '/accounts/reset'],
    ['/confirm?code=123456', 'email_confirmation_link', '/confirm'],
    ['/unsubscribe?u=7', 'unsubscribe_link', '/'],
    ['/list/7f3/unsubscribe', 'unsubscribe_link', '/list'],
  ])('keeps nothing that could use up %s', (link, expectedKind, expectedLink) => {
    expect(findParts(link)).toEqual({ kinds: [expectedKind], publicUrl: ORIGIN + expectedLink });
  });

  it('lists each kind once', () => {
    expect(findParts(`/p?a=${ADDRESS}&b=${ADDRESS}&token=1`).kinds).toEqual([
      'email_address',
      'token',
    ]);
  });

  it.each([
    ['its target', wrapUrl(`${ORIGIN}/p?to=${ADDRESS}`)],
    ["its target's fragment", wrapUrl(`${ORIGIN}/p#${ADDRESS}`)],
    ['its own parameter', `${wrapUrl(`${ORIGIN}/p`)}&data=05%7Creader%40mail.example%7C1`],
  ])('replaces a wrapper with its target if the address is in %s', (_location, url) => {
    expect(findParts(url).publicUrl).toBe(`${ORIGIN}/p`);
  });

  it.each([
    '/watch?v=aB3dE5gH7jK&t=42s',
    `/playlist?list=PL${RANDOM_TOKEN}`,
    wrapUrl(`${ORIGIN}/playlist?list=PL${RANDOM_TOKEN}`),
    '/channel/UCx7ZkpR2mVt9LwB4nYc8HdJ',
    `/project/commit/${HEX_TOKEN}1a2b3c4d`,
    '/dp/B08N5WRWNW?th=1',
    '/story/550e8400-e29b-41d4-a716-446655440000',
    '/blog/top-10-ways-to-brew-coffee-in-2027-4f9c2e7ab1d0',
    '/docs/AbstractSingletonProxyFactoryBean.html',
    '/@writer/post',
    '/logo@2x.png',
    '/npm/package@1.2.3-beta.final/index.js',
    '/rates?code=EUR&key=price',
    `/search?q=token&pageToken=${RANDOM_TOKEN}`,
    '/sale?utm_source=newsletter&utm_medium=email',
    `/p#${ADDRESS}`,
  ])('finds nothing in %s', (link) => {
    expect(findParts(link)).toBeNull();
  });

  it('returns a publicUrl with no private part for any URL', () => {
    const fragments = [
      '/',
      '?',
      '&',
      '=',
      '#',
      '%',
      '%25',
      '%2F',
      '@',
      'a',
      'token',
      'reset',
      'https://',
      ADDRESS,
      HEX_TOKEN,
    ];
    const links = fc.array(fc.oneof(fc.constantFrom(...fragments), fc.string()), { maxLength: 20 });
    const findRemainingParts = (url) => findParts(findParts(url)?.publicUrl ?? url);
    fc.assert(
      fc.property(links, (parts) => {
        expect(findRemainingParts(`${ORIGIN}/${parts.join('')}`)).toBeNull();
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});
