/** Runs the steps of a release build that need neither the Android SDK nor Xcode. */
import { buildReleaseBundles, type ReleaseBundle } from './buildReleaseBundles';
import { findDevelopmentSources } from './findDevelopmentSources';
import { runNodeScript } from './runCommand';

async function verifyAutolinking(): Promise<void> {
  // The command exits with 0 even if it finds duplicates.
  const output = await runNodeScript('expo/bin/autolinking', ['verify', '--json']);
  const { duplicates }: { duplicates: { name: string }[] } = JSON.parse(output);
  if (duplicates.length > 0) {
    const names = duplicates.map(({ name }) => name).join(', ');
    throw new Error(`These native modules are installed more than once: ${names}.`);
  }
  console.log('autolinking: no duplicate native modules');
}

async function runCodegen(): Promise<void> {
  await runNodeScript('react-native/scripts/generate-codegen-artifacts.js', [
    ...['--path', '.'],
    ...['--targetPlatform', 'all'],
    ...['--outputPath', 'build/codegen'],
  ]);
  console.log('codegen: native interfaces generated');
}

function verifyBundle({ platform, bytecodeMegabytes, sourcePaths }: ReleaseBundle): void {
  const developmentSources = findDevelopmentSources(sourcePaths);
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} release bundle contains ${developmentSources.join(', ')}.`);
  }
  console.log(`${platform}: ${bytecodeMegabytes.toFixed(2)} MB of bytecode, no development code`);
}

async function main(): Promise<void> {
  await verifyAutolinking();
  await runCodegen();
  (await buildReleaseBundles()).forEach(verifyBundle);
}

main().catch((error) => {
  console.error(error);
  process.exitCode = 1;
});
