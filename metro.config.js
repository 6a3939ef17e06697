const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// Transforms inline a DOM component's absolute path and the server's URL, but Metro's cache key
// contains neither.
config.cacheVersion = __dirname + (process.env.EXPO_PUBLIC_SERVER_URL ?? '');
// SQLite runs as WebAssembly in the browser.
config.resolver.assetExts.push('wasm');
// Modules are evaluated on first use, so that start-up does not pay for screens that are not open.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
