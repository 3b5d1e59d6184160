const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// In the browser, SQLite and the barcode decoder are WebAssembly.
config.resolver.assetExts.push('wasm');

module.exports = config;
