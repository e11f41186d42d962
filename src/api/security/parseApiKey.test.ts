import { parseApiKey } from './parseApiKey';

describe('parseApiKey', () => {
  it.each([' ab12\n', '\u200bab12\ufeff', 'ab\r\n12', 'ab\u00ad12\u00a0'])(
    'removes the invisible characters of %j',
    (text) => {
      expect(parseApiKey(text)).toBe('ab12');
    },
  );

  it.each(['\u200b', 'API key: ab12', 'ab12…', 'ключ', 'ab\u000012'])('rejects %j', (text) => {
    expect(parseApiKey(text)).toBeNull();
  });
});
