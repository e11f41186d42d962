import { mkdir, readFile, stat } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { PROJECT_DIRECTORY, runCommand, runNodeScript } from './runCommand';

export type ReleaseBundle = { platform: string; bytecodeMegabytes: number; sourcePaths: string[] };

const PLATFORMS = ['android', 'ios'];
const HERMESC_DIRECTORIES = new Map([
  ['darwin', 'osx-bin'],
  ['win32', 'win64-bin'],
]);

function getHermescPath(): string {
  // The bytecode version must match the runtime, so this is React Native's own dependency.
  const requireFromReactNative = createRequire(require.resolve('react-native/package.json'));
  const packageDirectory = path.dirname(
    requireFromReactNative.resolve('hermes-compiler/package.json'),
  );
  const binaryDirectory = HERMESC_DIRECTORIES.get(process.platform) ?? 'linux64-bin';
  return path.join(packageDirectory, 'hermesc', binaryDirectory, 'hermesc');
}

async function buildReleaseBundle(platform: string): Promise<ReleaseBundle> {
  const outputDirectory = path.join(PROJECT_DIRECTORY, 'build', platform);
  const bundlePath = path.join(outputDirectory, 'index.js');
  const sourceMapPath = path.join(outputDirectory, 'index.js.map');
  const bytecodePath = path.join(outputDirectory, 'index.hbc');

  await mkdir(outputDirectory, { recursive: true });
  await runNodeScript('expo/bin/cli', [
    'export:embed',
    ...['--platform', platform],
    ...['--dev', 'false'],
    ...['--minify', 'false'],
    ...['--bundle-output', bundlePath],
    ...['--sourcemap-output', sourceMapPath],
  ]);
  await runCommand(getHermescPath(), [
    ...['-O', '-w', '-emit-binary', '-output-source-map'],
    ...['-out', bytecodePath],
    bundlePath,
  ]);

  const { size } = await stat(bytecodePath);
  const { sources }: { sources: string[] } = JSON.parse(await readFile(sourceMapPath, 'utf8'));
  return { platform, bytecodeMegabytes: size / 1e6, sourcePaths: sources };
}

/** Bundles and compiles the app into build/, with the options that Gradle and Xcode use. */
export function buildReleaseBundles(): Promise<ReleaseBundle[]> {
  return Promise.all(PLATFORMS.map(buildReleaseBundle));
}
