import { rewriteLinks } from './rewriteLinks';

const TAGS = [{ key: 'utm_source', value: 'spring news' }];
const TAG = { shouldRemoveTrackers: false, tags: TAGS };
const CLEAN = { shouldRemoveTrackers: true };
const CLEAN_AND_TAG = { shouldRemoveTrackers: true, tags: TAGS };

it.each([
  [
    'adds tags before the fragment',
    'https://a.io/p?x=1#top',
    TAG,
    'https://a.io/p?x=1&utm_source=spring%20news#top',
  ],
  [
    'replaces an existing tag',
    'https://a.io/?utm_source=old&x=1',
    TAG,
    'https://a.io/?utm_source=spring%20news&x=1',
  ],
  ['removes trackers', 'https://a.io/?fbclid=1&x=1', CLEAN, 'https://a.io/?x=1'],
  [
    'keeps the new tags when it also removes trackers',
    'https://a.io/?utm_term=old',
    CLEAN_AND_TAG,
    'https://a.io/?utm_source=spring%20news',
  ],
])('%s', (_name, url, options, expectedUrl) => {
  expect(rewriteLinks([url], options)).toEqual([{ url: expectedUrl, status: 'changed' }]);
});

it('reports a link without trackers as unchanged', () => {
  expect(rewriteLinks(['https://a.io'], CLEAN)).toEqual([
    { url: 'https://a.io', status: 'unchanged' },
  ]);
});

it.each([TAG, CLEAN, CLEAN_AND_TAG])('keeps a signed link intact with %j', (options) => {
  const url = 'https://files.example/a.pdf?utm_source=old&X-Amz-Signature=abc';
  expect(rewriteLinks([url], options)).toEqual([{ url, status: 'protected' }]);
});

it('keeps a link that the tags would make too long', () => {
  const url = 'https://a.io/'.padEnd(4090, 'a');
  expect(rewriteLinks([url], TAG)).toEqual([{ url, status: 'too_long' }]);
});
