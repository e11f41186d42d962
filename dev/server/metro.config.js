const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const projectRoot = path.resolve(__dirname, '../..');

// The browser preview's bundler. Its only module mapping is the renderer.
module.exports = mergeConfig(getDefaultConfig(projectRoot), {
  projectRoot,
  resolver: {
    platforms: ['web'],
    resolverMainFields: ['browser', 'module', 'main'],
    unstable_conditionNames: ['browser'],
    useWatchman: false,
    // The icon package requires expo-font optionally. app.html declares the font instead.
    blockList: [/node_modules[/\\]expo-font[/\\]/],
    resolveRequest: (context, moduleName, platform) =>
      context.resolveRequest(
        { ...context, preferNativePlatform: false },
        moduleName === 'react-native' ? 'react-native-web' : moduleName,
        platform,
      ),
  },
  transformer: { assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry' },
  serializer: { getPolyfills: () => [], getModulesRunBeforeMainModule: () => [] },
  reporter: {
    update(event) {
      if (event.type === 'bundling_error') {
        console.error(event.error.message);
      }
    },
  },
});
