import { applyCampaignTags, findCampaignHints, readCampaignTags } from './campaignTags';
import { buildUrl, parseEditableUrl } from './editableUrl';

describe('applyCampaignTags', () => {
  const tags = [{ key: 'utm_source', value: 'news letter' }];

  it.each([
    ['appends a new tag before the fragment', '?q=a+b#top', '?q=a+b&utm_source=news%20letter#top'],
    ['replaces a tag in place', '?utm_source=old&a=1', '?utm_source=news%20letter&a=1'],
    ["drops the tag's duplicates", '?utm_source=a&utm_source=b', '?utm_source=news%20letter'],
    ['keeps duplicates of other keys', '?a=1&a=2', '?a=1&a=2&utm_source=news%20letter'],
    ['keeps the bytes of an equal tag', '?utm_source=news+letter', '?utm_source=news+letter'],
  ])('%s', (_description, url, expected) => {
    expect(buildUrl(applyCampaignTags(parseEditableUrl(url), tags))).toBe(expected);
  });
});

describe('readCampaignTags', () => {
  it.each([
    ['decodes tags and ignores other parameters', '?id=1&utm_source=a+b'],
    ['ignores a tag with no value', '?utm_term=&utm_source=a+b'],
    ['takes the first of duplicates', '?utm_source=a+b&utm_source=c'],
  ])('%s', (_description, url) => {
    expect(readCampaignTags(parseEditableUrl(url))).toEqual([{ key: 'utm_source', value: 'a b' }]);
  });
});

describe('findCampaignHints', () => {
  const TAGGED = '?utm_source=news&utm_medium=email';

  it.each([
    ['duplicate_tag', 'utm_source', `${TAGGED}&utm_source=ads`],
    ['missing_source', 'utm_source', '?utm_medium=email'],
    ['missing_medium', 'utm_medium', '?utm_source=news&utm_medium='],
    ['mixed_case', 'utm_campaign', `${TAGGED}&utm_campaign=Spring`],
    ['mixed_case', 'UTM_term', `${TAGGED}&UTM_term=shoes`],
    ['contains_space', 'utm_campaign', `${TAGGED}&utm_campaign=spring+sale`],
  ])('reports %s for %s in "%s"', (code, key, url) => {
    expect(findCampaignHints(parseEditableUrl(url))).toEqual([{ code, key }]);
  });

  it.each([
    '?q=Red+Shoes&q=2',
    TAGGED,
    `${TAGGED}&utm_id=AB12`,
    `${TAGGED}&utm_term={{ Ad.Name }}`,
    `${TAGGED}&utm_campaign=__CAMPAIGN_NAME__`,
  ])('has no hint for "%s"', (url) => {
    expect(findCampaignHints(parseEditableUrl(url))).toEqual([]);
  });
});
