import { normalizeHeaders } from './normalizeHeaders';

describe('normalizeHeaders', () => {
  it.each([
    [
      'UTF-8 bytes as Latin-1 characters',
      Buffer.from('/café/寿司').toString('latin1'),
      '/café/寿司',
    ],
    ['decoded text', '/café/寿司', '/café/寿司'],
    ['a repeated value', '/a, /a', '/a'],
    ['a value with a comma', '/a, b', '/a, b'],
  ])('reads a Location that arrives as %s', (_name, value, expectedValue) => {
    expect(normalizeHeaders([['Location', value]])).toEqual([['Location', expectedValue]]);
  });

  it('splits joined cookies, but not at the comma of a date', () => {
    const cookies = ['a=1; Expires=Wed, 21 Oct 2099 07:28:00 GMT', 'b=2'];
    const headers = normalizeHeaders([['set-cookie', cookies.join(', ')]]);
    expect(headers.map(([, value]) => value)).toEqual(cookies);
  });
});
