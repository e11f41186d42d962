import fc from 'fast-check';
import { findLostTags, findTagProblem, traceParams } from './traceParams';

const createChain = (queries) => queries.map((query, index) => `https://a.io/${index}?${query}`);
const listFates = (queries) =>
  traceParams(createChain(queries)).map(({ key, lastValue, fate, redirectNumber }) =>
    `${key}=${lastValue} ${fate} ${redirectNumber ?? ''}`.trim(),
  );

describe('traceParams', () => {
  it.each([
    ['an empty chain', [], []],
    ['a chain with no redirect', ['a=1'], ['a=1 arrived']],
    ['a dropped parameter', ['a=1&b=2', 'b=2', 'b=2'], ['a=1 dropped 1', 'b=2 arrived']],
    ['a changed value', ['a=1', 'a=1', 'a=2'], ['a=2 changed 2']],
    ['an added parameter', ['', 'a=1', 'a=1'], ['a=1 added 1']],
    ['re-encoding', ['a_b=x+%7e', 'a%5Fb=x%20~'], ['a_b=x ~ arrived']],
    ['double encoding', ['a=x%20y', 'a=x%2520y'], ['a=x%20y changed 1']],
    ['a parameter dropped, then restored', ['a=1', '', 'a=1'], ['a=1 arrived']],
    ['a parameter restored with another value', ['a=1', '', 'a=2'], ['a=2 changed 2']],
    ['a parameter dropped twice', ['a=1', '', 'a=1', ''], ['a=1 dropped 3']],
    ['a value changed, then changed back', ['a=1', 'a=2', 'a=1'], ['a=1 arrived']],
    ['a parameter added, then dropped', ['', 'a=1', ''], ['a=1 dropped 2']],
    ['reordered duplicates', ['a=1&a=2', 'a=2&a=1'], ['a=1 arrived', 'a=2 arrived']],
    ['a dropped duplicate', ['a=1&a=2', 'a=2'], ['a=1 dropped 1', 'a=2 arrived']],
    ['an added duplicate', ['a=1', 'a=1&a=1'], ['a=1 arrived', 'a=1 added 1']],
    [
      'a change to the remaining duplicate',
      ['a=1&a=2', 'a=2', 'a=3'],
      ['a=1 dropped 1', 'a=3 changed 2'],
    ],
    ['stray separators', ['&a=1&', 'a=1'], ['a=1 arrived']],
  ])('traces %s', (_description, queries, expected) => {
    expect(listFates(queries)).toEqual(expected);
  });

  it('lists every event of a parameter', () => {
    expect(traceParams(createChain(['', 'a=1', 'a=2', '', 'a=2']))[0].events).toEqual([
      { type: 'added', redirectNumber: 1 },
      { type: 'changed', redirectNumber: 2 },
      { type: 'dropped', redirectNumber: 3 },
      { type: 'restored', redirectNumber: 4 },
    ]);
  });

  it('keeps the first value of a changed parameter', () => {
    expect(traceParams(createChain(['a=1', 'a=2']))[0].firstValue).toBe('1');
  });

  it("reports exactly the final URL's parameters as not dropped", () => {
    const pairs = fc.array(fc.constantFrom('a=1', 'a=2', 'a=', 'b=1'), { maxLength: 4 });
    fc.assert(
      fc.property(fc.array(pairs, { minLength: 1 }), (pairsByUrl) => {
        const presentPairs = traceParams(
          createChain(pairsByUrl.map((urlPairs) => urlPairs.join('&'))),
        )
          .filter(({ fate }) => fate !== 'dropped')
          .map(({ key, lastValue }) => `${key}=${lastValue}`);
        expect(presentPairs.sort()).toEqual([...pairsByUrl.at(-1)].sort());
      }),
      { seed: 1 },
    );
  });
});

describe('findLostTags', () => {
  it.each([
    ['reports a dropped tag', ['utm_source=a&utm_medium=b', 'utm_medium=b'], ['utm_source']],
    ['reports a tag that a short link added', ['', 'utm_source=a', ''], ['utm_source']],
    ['reports a tag whose value was emptied', ['utm_source=a', 'utm_source='], ['utm_source']],
    ['reports a duplicated tag once', ['utm_id=1&utm_id=2', 'utm_id=1', ''], ['utm_id']],
    ['ignores a restored tag', ['utm_source=a', '', 'utm_source=a'], []],
    ['ignores a changed tag', ['utm_source=a', 'utm_source=b'], []],
    ['ignores other parameters', ['session=1', ''], []],
    ['accepts an empty chain', [], []],
  ])('%s', (_description, queries, expected) => {
    expect(findLostTags(createChain(queries))).toEqual(expected);
  });
});

describe('findTagProblem', () => {
  it.each([
    [['utm_id=1', ''], { key: 'utm_id', type: 'dropped', redirectNumber: 1 }],
    [['utm_id=1', 'utm_id='], { key: 'utm_id', type: 'emptied', redirectNumber: 1 }],
    [['', 'utm_id=1', 'utm_id=2'], { key: 'utm_id', type: 'changed', redirectNumber: 2 }],
    [['', 'utm_id=1'], null],
    [['utm_id=1', 'utm_id=2', 'utm_id=1'], null],
  ])('for the queries %j returns %j', (queries, expected) => {
    expect(findTagProblem(traceParams(createChain(queries))[0])).toEqual(expected);
  });
});
