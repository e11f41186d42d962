import { isUnsubscribeUrl } from './isUnsubscribeUrl';
import { parseUrl } from './parseUrl';

const isUnsubscribeLink = (link) => isUnsubscribeUrl(parseUrl(link, 'https://mail.example'));

describe('isUnsubscribeUrl', () => {
  it.each([
    '/unsubscribe',
    '/unsubscribe?u=1a&id=2b&e=3c',
    '/wf/unsubscribe?upn=abc',
    '/Unsubscribe.aspx?id=7',
    '/unsub/9f8e7d',
    '/unsub_center.aspx?qs=9f8e7d',
    '/email/opt-out/9f8e7d',
    '/oneClickUnsubscribe?id=7',
    '/emailunsubscribe?id=7',
    '/notifications/unsubscribe-auth/ABC123',
    '/action/disable_email?token=abc',
    '/newsletter/abmelden?id=7',
    '/blog/unsubscribe?email=a%40mail.example',
    '/preferences?unsubscribe=1',
    '/preferences?unsubscribe',
    '/preferences?unsubscribe_token=abc',
    '/preferences?crm_unsubscribe=1',
    '/lists/?p=unsubscribe&uid=abc',
    'https://unsubscribe.mail.example/9f8e7d',
  ])('recognizes the endpoint %s', (link) => {
    expect(isUnsubscribeLink(link)).toBe(true);
  });

  it.each([
    '/how-to-unsubscribe',
    '/blog/unsubscribe-rates-explained?utm_source=news',
    '/help/unsubscribe',
    '/help/unsubscribe?utm_source=news',
    '/wiki/Opt-out',
    '/search?q=unsubscribe',
    '/sale?utm_content=unsubscribe',
    '/unsubscribed',
    '/news/unsubstantiated',
    '/subscribe',
    'https://unsubscribe.example/pricing',
  ])('ignores the ordinary page %s', (link) => {
    expect(isUnsubscribeLink(link)).toBe(false);
  });
});
