const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// Checkouts share Metro's cache directory, but a DOM component's transform contains its absolute path.
config.cacheVersion = __dirname;
// SQLite runs as WebAssembly in the browser.
config.resolver.assetExts.push('wasm');
// Modules are evaluated on first use, so that start-up does not pay for screens that are not open.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
