import { findDevelopmentSources } from './findDevelopmentSources';

it.each([
  '/dev/fakeScanner.ts',
  '/test/fixtures/history.json',
  '/benchmarks/run.ts',
  '/scripts/bundle.ts',
  '/src/api/url/parseUrl.test.ts',
  '/src/App.test.tsx',
])('reports %s', (sourcePath) => {
  expect(findDevelopmentSources(['/index.ts', sourcePath])).toEqual([sourcePath]);
});

it.each(['/src/App.tsx', '/src/api/testConnection.ts', '/node_modules/library/dev/index.js'])(
  'accepts %s',
  (sourcePath) => {
    expect(findDevelopmentSources(['/index.ts', sourcePath])).toEqual([]);
  },
);

it('throws on a path format in which it would find nothing', () => {
  expect(() => findDevelopmentSources(['/app/index.ts', '/app/dev/fakeScanner.ts'])).toThrow(
    'path format',
  );
});
