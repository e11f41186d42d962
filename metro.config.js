const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// With inline requires, the charset, IDNA, suffix and confusables tables are evaluated on first use
// and not before the first frame.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
