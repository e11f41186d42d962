import { findChainWarnings } from '../url/findChainWarnings';
import { describeWarning } from './describeWarning';

const describeChain = (urls, download) =>
  findChainWarnings({ urls, download }).map(describeWarning);

describe('describeWarning', () => {
  it('names the imitated site and the real one', () => {
    expect(describeChain(['https://paypal.com.account-check.example'])).toEqual([
      'This is not paypal.com. The real site is account-check.example.',
    ]);
  });

  it.each([
    [['https://p\u0430ypal.com'], 'its real address is xn--pypal-4ve.com'],
    [['https://paypa1.com'], 'spelled “paypa1”'],
    [['https://paypal.com@shop.example'], 'after the @ sign: shop.example'],
    [['https://paypl.com'], 'paypl.com, which is one typo away from paypal.com'],
    [['https://paypal-login.com'], 'paypal.com with “login” added'],
    [['https://paypal.tk'], 'ending in .tk'],
    [['https://3405803783'], '203.0.113.7'],
    [['https://shop.example/setup.exe'], '“setup.exe”'],
    [['https://s.example/a', 'http://shop.example/b'], 'encryption on the way to shop.example'],
    [['http://shop.example'], 'shop.example is not encrypted'],
    [['https://shop.example:8081'], 'port 8081'],
    [['https://shop.example/sale', 'https://shop.example/'], 'home page of shop.example'],
  ])('gives the evidence for %j', (urls, evidence) => {
    expect(describeChain(urls)).toEqual([expect.stringContaining(evidence)]);
  });

  it('describes a program without a file name', () => {
    const download = { contentType: 'application/x-msdownload', fileName: null };
    expect(describeChain(['https://shop.example/get'], download)).toEqual([
      'This link downloads a program or app. Install it only if you trust the site.',
    ]);
  });

  it('keeps the extension of a padded file name in view', () => {
    const [description] = describeChain([`https://shop.example/invoice.pdf${'_'.repeat(200)}.exe`]);
    expect(description).toContain(`“…${'_'.repeat(56)}.exe”`);
  });
});
