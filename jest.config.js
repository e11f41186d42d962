const reactNativePreset = require('@react-native/jest-preset/jest-preset');

// Packages that are published as ES modules, Flow or TypeScript.
const TRANSFORMED_PACKAGES = [
  '@exodus/bytes',
  '@react-native[^/]*',
  '@react-navigation',
  '@shopify/flash-list',
  'dom-serializer',
  'domelementtype',
  'domhandler',
  'domutils',
  'entities',
  'expo[^/]*',
  'htmlparser2',
  'p-limit',
  'pretty-bytes',
  'react-native[^/]*',
  'yocto-queue',
];
const transformIgnorePatterns = [`node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`];

function createScreenProject(platform) {
  return {
    ...reactNativePreset,
    displayName: platform,
    testMatch: ['<rootDir>/{src,test}/**/*.test.tsx'],
    haste: { ...reactNativePreset.haste, defaultPlatform: platform },
    resolver: '<rootDir>/test/setup/resolveModule.js',
    transform: {
      ...reactNativePreset.transform,
      '\\.ttf$': require.resolve('@react-native/jest-preset/jest/assetFileTransformer'),
    },
    transformIgnorePatterns,
    setupFiles: [...reactNativePreset.setupFiles, '<rootDir>/test/setup/phoneGlobals.ts'],
    setupFilesAfterEnv: [
      '<rootDir>/test/setup/failOnConsoleOutput.ts',
      '<rootDir>/test/setup/screenTests.ts',
    ],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'unit',
      testMatch: ['<rootDir>/{src,dev,scripts,test}/**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/test/e2e/'],
      transformIgnorePatterns,
      setupFiles: ['<rootDir>/test/setup/phoneGlobals.ts'],
      setupFilesAfterEnv: ['<rootDir>/test/setup/failOnConsoleOutput.ts'],
    },
    createScreenProject('ios'),
    createScreenProject('android'),
    { displayName: 'browser', testMatch: ['<rootDir>/test/e2e/*.test.ts'] },
  ],
};
