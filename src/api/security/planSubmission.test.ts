import { planSubmission } from './planSubmission';

describe('planSubmission', () => {
  it('removes the userinfo and fragment without a question', () => {
    expect(planSubmission('https://user:pass@a.example/p?x=1#token=abc')).toEqual({
      status: 'allowed',
      url: 'https://a.example/p?x=1',
      privateParts: null,
    });
  });

  it.each([
    ['HTTPS://user:pass@a.example/p', 'https://a.example/p'],
    ['https://user:p@ss@a.example/p', 'https://a.example/p'],
    ['https://a.example\\@192.168.1.1/p', 'https://a.example/@192.168.1.1/p'],
  ])('reads the unserialized %s as %s', (url, expectedUrl) => {
    expect(planSubmission(url).url).toBe(expectedUrl);
  });

  it.each([
    ['http://localhost:3000/', 'local_address'],
    ['http://192.168.1.1/admin', 'local_address'],
    ['http://[::1]/', 'local_address'],
    ['http://printer.local/', 'local_address'],
    ['https://www.google.com/url?q=http%3A%2F%2F10.0.0.5%2Fwiki', 'local_address'],
    ['intent://item/42#Intent;scheme=shop;end', 'not_web_address'],
    ['mailto:reader@mail.example', 'not_web_address'],
  ])('refuses %s as %s', (url, reason) => {
    expect(planSubmission(url)).toEqual({ status: 'refused', reason });
  });
});
