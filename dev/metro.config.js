const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');
const tsx = require('tsx/cjs/api');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.join(__dirname, '..')];
// In a browser, SQLite is WebAssembly.
config.resolver.assetExts.push('wasm');

// The dev server also answers /sync, from memory, so that sync can be tried with no database.
const { withSyncStandIn } = tsx.require('../test/sync-server/withSyncStandIn.ts', module.filename);
config.server.enhanceMiddleware = withSyncStandIn;

module.exports = config;
