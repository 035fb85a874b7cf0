const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The web build serves SQLite and the barcode decoder itself, so that both work offline.
config.resolver.assetExts.push('wasm');

// sqlite-wasm names its own workers without the "./" that Metro needs.
const SQLITE_WORKERS = new Set(['sqlite3-worker1.mjs', 'sqlite3-opfs-async-proxy.js']);
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(context, SQLITE_WORKERS.has(name) ? `./${name}` : name, platform);

// A module is evaluated when it is first used, which keeps it out of the start-up.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
