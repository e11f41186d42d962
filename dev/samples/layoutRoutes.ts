import { redirectTo, servePage, type Routes } from '../../test/routes';

const LONG_PAGE_URL =
  'https://news.regional-editions.eu-west.archive.the-society-for-the-preservation-of-coastal-footpaths.example' +
  '/reports/2027/the-state-of-every-footpath-between-the-northern-estuary-and-the-southern-cliffs';
const LONG_QUERY = `?utm_source=newsletter&utm_campaign=annual-report-for-members-and-friends&filter=${'a1b2c3d4'.repeat(60)}`;

/** Pages whose URL or text is hard to lay out: very long, right to left, CJK or international. */
export const LAYOUT_ROUTES: Routes = {
  'https://short.example/long': redirectTo(LONG_PAGE_URL + LONG_QUERY),
  [LONG_PAGE_URL]: servePage(
    'The state of every footpath on the coast, mile by mile, after a winter of storms. '.repeat(4),
    'This report lists each stile, bridge and signpost, and what it will cost to mend. '.repeat(13),
  ),

  'https://short.example/arabic': redirectTo(encodeURI('https://news.example/الطقس?المدينة=عمان')),
  [encodeURI('https://news.example/الطقس')]: servePage(
    'توقعات الطقس لنهاية الأسبوع: أمطار ورياح على الساحل (2027)',
    'تنخفض درجات الحرارة يوم الجمعة، ويعود الطقس المشمس يوم الأحد!',
  ),

  'https://short.example/japanese': redirectTo('https://xn--rss835b.example/weekend'),
  'https://xn--rss835b.example/weekend': servePage(
    '週末の天気予報：沿岸部では雨と強風にご注意ください',
    '金曜日は気温が下がりますが、日曜日には全国的に晴れ間が戻る見込みです。',
  ),

  'https://xn--bcher-kva.example/neu': servePage('Neue Bücher im Frühjahr'),
  'https://short.example/account': redirectTo('https://xn--pypal-4ve.example/'),
  'https://xn--pypal-4ve.example/': servePage('Confirm your details'),
};
