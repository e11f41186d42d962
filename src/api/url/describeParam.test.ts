import { describeParam } from './describeParam';
import { GLOBAL_PARAM_RULES } from './rules/globalParamRules';
import { splitList } from './rules/ruleIndex';
import { SITE_PARAM_RULES } from './rules/siteParamRules';

const findDuplicates = (items) => items.filter((item, index) => items.indexOf(item) !== index);

describe('describeParam', () => {
  it.each([
    ['fbclid', 'a.io', 'Facebook click ID', true],
    ['utm_source', 'a.io', 'Campaign source', true],
    ['utm_audience', 'a.io', 'Campaign tag', true],
    ['gclid', 'www.youtube.com', 'Google Ads click ID', true],
    ['si', 'music.youtube.com', 'YouTube share ID', true],
    ['v', 'www.youtube.com', 'Video ID', false],
    ['t', 'youtu.be', 'Start time', false],
    ['t', 'x.com', 'X share ID', true],
  ])('labels %s on %s as "%s"', (key, hostname, label, isTracker) => {
    expect(describeParam(key, hostname)).toEqual({ label, isTracker });
  });

  it.each(['si', 'FBCLID', 'xfbclid', 'constructor', '__proto__', ''])(
    'does not know "%s" on an unlisted site',
    (key) => {
      expect(describeParam(key, 'a.io')).toBeNull();
    },
  );
});

describe('parameter rules', () => {
  it('give each key one label per site', () => {
    const duplicateKeys = [GLOBAL_PARAM_RULES, ...SITE_PARAM_RULES].flatMap(
      ({ trackers, functional = {} }) =>
        findDuplicates([trackers, functional].flatMap(Object.values).flatMap(splitList)),
    );
    expect(duplicateKeys).toEqual([]);
  });

  it('list each host once', () => {
    expect(findDuplicates(SITE_PARAM_RULES.flatMap(({ hosts }) => splitList(hosts)))).toEqual([]);
  });
});
