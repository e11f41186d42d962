import { findSuggestedValues, mergeSuggestions } from './tagSuggestions';

const createSources = (values) => values.map((value) => ({ key: 'utm_source', value }));

describe('mergeSuggestions', () => {
  it('moves a reused value to the front', () => {
    expect(mergeSuggestions(createSources(['a', 'b']), createSources(['b']))).toEqual(
      createSources(['b', 'a']),
    );
  });

  it('keeps the 20 latest values of a key', () => {
    const values = Array.from({ length: 20 }, (_, index) => `${index}`);
    expect(mergeSuggestions(createSources(values), createSources(['new']))).toEqual(
      createSources(['new', ...values.slice(0, 19)]),
    );
  });

  it('ignores a tag that is not one of the six fields', () => {
    expect(mergeSuggestions([], [{ key: 'utm_subscriber', value: '42' }])).toEqual([]);
  });
});

describe('findSuggestedValues', () => {
  const suggestions = [...createSources(['news', 'Café']), { key: 'utm_medium', value: 'email' }];

  it.each([
    ['', ['news', 'Café']],
    ['ew', ['news']],
    ['cafe', ['Café']],
    ['news', []],
    ['News', ['news']],
  ])('for the value "%s" returns %j', (value, expected) => {
    expect(findSuggestedValues(suggestions, { key: 'utm_source', value })).toEqual(expected);
  });
});
