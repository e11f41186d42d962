const resolveWithPreset = require('@react-native/jest-preset/jest/resolver');
const resolveWithWorklets = require('react-native-worklets/jest/resolver');

// Metro prefers the "react-native" field of package.json to "main".
function preferReactNativeField(packageJson) {
  const entryPath = packageJson['react-native'];
  return typeof entryPath === 'string' ? { ...packageJson, main: entryPath } : packageJson;
}

module.exports = function resolveModule(request, options) {
  return resolveWithWorklets(request, {
    ...options,
    defaultResolver: (modulePath, workletsOptions) =>
      resolveWithPreset(modulePath, {
        ...workletsOptions,
        defaultResolver: options.defaultResolver,
        packageFilter: preferReactNativeField,
      }),
  });
};
