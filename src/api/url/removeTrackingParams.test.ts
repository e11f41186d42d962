import fc from 'fast-check';
import { buildUrl, parseEditableUrl } from './editableUrl';
import {
  removeTrackingParams,
  removeTrackingRows,
  restoreRemovedParam,
} from './removeTrackingParams';

describe('removeTrackingParams', () => {
  it.each([
    ['https://a.io/?k=%B4%AE&utm_source=x&q=a+b&flag#top', 'https://a.io/?k=%B4%AE&q=a+b&flag#top'],
    ['https://a.io/p?gclid=1&msclkid=2&mc_eid=3#top', 'https://a.io/p#top'],
    ['https://a.io/p?&ttclid=1&', 'https://a.io/p'],
    ['https://a.io/?utm%5Fsource=x', 'https://a.io/'],
    ['https://a.io/?id=1&amp;utm_source=x', 'https://a.io/?id=1'],
    ['https://youtu.be/abc?si=1&t=42', 'https://youtu.be/abc?t=42'],
    ['HTTPS://M.YouTube.com:443/watch?v=a&si=1', 'HTTPS://M.YouTube.com:443/watch?v=a'],
    ['youtu.be/abc?si=1', 'youtu.be/abc'],
    ['?utm_source=x', ''],
    [
      'https://www.instagram.com/p/a/?img_index=2&igsh=1',
      'https://www.instagram.com/p/a/?img_index=2',
    ],
    ['https://www.tiktok.com/@a/video/1?_t=8&_r=1', 'https://www.tiktok.com/@a/video/1'],
    [
      'https://www.tiktok.com/@a/video/1?user_id=6&sec_user_id=M&timestamp=1&checksum=f',
      'https://www.tiktok.com/@a/video/1',
    ],
    ['https://a.io/?igshid=1', 'https://a.io/'],
    ['https://maps.app.goo.gl/a?g_st=ic', 'https://maps.app.goo.gl/a'],
    ['https://www.google.com/maps/place/A?entry=ttu&g_ep=E', 'https://www.google.com/maps/place/A'],
    ['https://www.amazon.com/dp/B0?starsLeft=1&psc=1', 'https://www.amazon.com/dp/B0?psc=1'],
    ['https://x.com/a/status/1?s=46&t=b', 'https://x.com/a/status/1'],
    ['https://m.facebook.com/story.php?id=2&__cft__[0]=a', 'https://m.facebook.com/story.php?id=2'],
    ['https://www.linkedin.com/posts/a?trk=b&rcm=c', 'https://www.linkedin.com/posts/a'],
    ['https://old.reddit.com/r/a/top?t=week&share_id=1', 'https://old.reddit.com/r/a/top?t=week'],
    ['https://open.spotify.com/episode/a?si=1&t=90', 'https://open.spotify.com/episode/a?t=90'],
    ['https://www.amazon.co.jp/dp/B0/ref=sr_1_2?qid=1&th=1', 'https://www.amazon.co.jp/dp/B0?th=1'],
    ['https://www.ebay.co.uk/itm/1?var=2&_trksid=p1', 'https://www.ebay.co.uk/itm/1?var=2'],
    [
      'https://de.aliexpress.com/item/1.html?spm=a&algo_pvid=b',
      'https://de.aliexpress.com/item/1.html',
    ],
    ['https://www.google.pl/search?q=a&ei=1&gs_lp=2', 'https://www.google.pl/search?q=a'],
  ])('cleans %s', (url, expected) => {
    expect(removeTrackingParams(url).url).toBe(expected);
  });

  it.each([
    'https://a.io/?ref=main&id=1&t=2&si=3&source=4&tag=5',
    'https://a.io/?UTM_SOURCE=x&Fbclid=1',
    'https://a.io/?utm_source=&gclid',
    'https://a.io/?next=%2F%3Futm_source%3Dx',
    'https://a.io/#/route?utm_source=x',
    'https://a.io/tree/ref=main',
    'https://a.io/?',
    'https://a.io/file?signature=abc',
    'https://notyoutube.com/?si=1',
    'https://youtube.com.a.io/?si=1',
    'https://youtube.com@a.io/youtube.com?si=1',
    'https://ads.tiktok.com/report?user_id=1',
    'https://www.bing.com/maps?sp=point.47.6_-122.1_Office',
    'https://console.aws.amazon.com/?tag=prod',
  ])('finds no tracker in %s', (url) => {
    expect(removeTrackingParams(url)).toEqual({ url, removedParams: [], protectionReason: null });
  });

  it.each([
    ['signed_link', 'https://a.io/f?X-Amz-Signature=abc&utm_source=x'],
    ['signed_link', 'https://a.io/f?sv=1&sig=abc&utm_source=x'],
    ['signed_link', 'https://a.io/f?utm_source=x&amp;hmac=abc'],
    ['signed_link', `https://a.io/f.png?utm_source=x&s=${'0f'.repeat(16)}`],
    ['unsubscribe_link', 'https://a.io/mail/unsubscribe?mc_eid=1'],
    ['unsubscribe_link', 'https://a.io/mail?unsubscribe=1&mc_eid=1'],
    ['unsubscribe_link', 'a.io/opt-out?_hsenc=1'],
    ['mail_web_view', 'https://a.io/index.php/email/emailWebview?mkt_tok=a'],
    ['mail_web_view', 'https://a.io/view-in-browser/7?_kx=a'],
    ['mail_web_view', 'https://us1.campaign-archive.com/?u=1&mc_eid=2'],
  ])('leaves a %s whole: %s', (protectionReason, url) => {
    expect(removeTrackingParams(url)).toEqual({ url, removedParams: [], protectionReason });
  });

  it('lists each removal with its decoded value and label', () => {
    const url = 'https://amazon.com/dp/B0/ref=nav?th=1&utm_term=red+shoes';
    expect(removeTrackingParams(url).removedParams).toMatchObject([
      { key: 'ref', value: 'nav', label: 'Amazon click source', location: 'path' },
      { key: 'utm_term', value: 'red shoes', label: 'Campaign search term', location: 'query' },
    ]);
  });

  it('leaves nothing for a second removal', () => {
    const unit = fc.constantFrom('/ref=a', 'gclid=1', 'tag=%', 'a', '\ud800', ...'/?&=#');
    fc.assert(
      fc.property(
        fc.constantFrom('', 'https://amazon.de/'),
        fc.string({ unit }),
        (base, suffix) => {
          const { url } = removeTrackingParams(base + suffix);
          expect(removeTrackingParams(url).removedParams).toEqual([]);
        },
      ),
      { seed: 1, numRuns: 500 },
    );
  });
});

describe('restoreRemovedParam', () => {
  const removeRows = (url) => removeTrackingRows(parseEditableUrl(url));

  it('restores one removal and no other', () => {
    const { editableUrl, removedParams } = removeRows('a.io?gclid=1&a=2&utm_term=x+y&b=3');
    expect(buildUrl(restoreRemovedParam(editableUrl, removedParams[1]))).toBe(
      'a.io?a=2&utm_term=x+y&b=3',
    );
  });

  it('restores the exact link in any order', () => {
    const url = 'https://amazon.com/dp/B0/ref=a%20b/130-1?tag=1&tag=2&k=x+y&qid=%7e&tag=1&th#top';
    const { editableUrl, removedParams } = removeRows(url);
    const permutation = fc.shuffledSubarray(removedParams, { minLength: 5 });
    fc.assert(
      fc.property(permutation, (shuffledParams) => {
        expect(buildUrl(shuffledParams.reduce(restoreRemovedParam, editableUrl))).toBe(url);
      }),
      { seed: 1 },
    );
  });

  it('restores a row beside its neighbour after other rows were edited', () => {
    const { editableUrl, removedParams } = removeRows('a.io?a=1&gclid=2&b=3');
    const params = [
      { ...editableUrl.params[1], value: '4' },
      { key: 'c', value: '5' },
    ];
    expect(buildUrl(restoreRemovedParam({ ...editableUrl, params }, removedParams[0]))).toBe(
      'a.io?gclid=2&b=4&c=5',
    );
  });

  it('restores a row among added rows', () => {
    const params = ['a', 'utm_id', 'b'].map((key) => ({ key, value: '1' }));
    const { editableUrl, removedParams } = removeTrackingRows({ ...parseEditableUrl(''), params });
    expect(buildUrl(restoreRemovedParam(editableUrl, removedParams[0]))).toBe('?a=1&utm_id=1&b=1');
  });

  it('restores a path segment after the base was edited', () => {
    const { editableUrl, removedParams } = removeRows('https://amazon.com/Lamp/dp/B0/ref=nav');
    const editedUrl = { ...editableUrl, base: 'https://amazon.de/dp/B1' };
    expect(buildUrl(restoreRemovedParam(editedUrl, removedParams[0]))).toBe(
      'https://amazon.de/dp/B1/ref=nav',
    );
  });

  it('restores a final path segment at the end of a path that grew', () => {
    const { editableUrl, removedParams } = removeRows('https://amazon.com/dp/B0/ref=nav');
    const editedUrl = { ...editableUrl, base: 'https://amazon.com/Lamp/dp/B0' };
    expect(buildUrl(restoreRemovedParam(editedUrl, removedParams[0]))).toBe(
      'https://amazon.com/Lamp/dp/B0/ref=nav',
    );
  });
});
