import fc from 'fast-check';
import { decodePercentEncoding } from './decodePercentEncoding';

describe('decodePercentEncoding', () => {
  it.each([
    ['decodes UTF-8', 'caf%C3%a9%20bar', 'café bar'],
    ['decodes one layer only', '%2541', '%41'],
    ['keeps a plus sign', 'a+b', 'a+b'],
    ['decodes around a stray percent sign', '100%%20caf%C3%A9%2541', '100% café%41'],
    ['decodes around bytes that are not UTF-8', 'k%3D%D7%AA%B4%AE%26', 'k=%D7%AA%B4%AE&'],
  ])('%s', (_description, text, expected) => {
    expect(decodePercentEncoding(text)).toBe(expected);
  });

  it('never throws', () => {
    const unit = fc.constantFrom('%', '%C3', '%A9', '%FF', '%ED%A0', '4', '\ud800');
    fc.assert(
      fc.property(fc.string({ unit }), (text) => {
        expect(() => decodePercentEncoding(text)).not.toThrow();
      }),
      { seed: 1 },
    );
  });
});
