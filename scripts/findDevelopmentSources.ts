// Expo CLI lists each source relative to the project, with a leading slash.
const DEVELOPMENT_SOURCE = /^\/(?:dev|test|benchmarks|scripts)\/|^\/src\/.*\.test\.[jt]sx?$/;

/** Returns the entries of a source map's `sources` that must not ship in a release. */
export function findDevelopmentSources(sourcePaths: string[]): string[] {
  if (!sourcePaths.includes('/index.ts')) {
    throw new Error('sourcePaths lacks "/index.ts", so its path format is not the expected one.');
  }
  return sourcePaths.filter((sourcePath) => DEVELOPMENT_SOURCE.test(sourcePath));
}
