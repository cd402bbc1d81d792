const path = require('node:path');

const { createMetroConfig } = require('../tools/createMetroConfig');

const config = createMetroConfig(__dirname);
config.watchFolders = [path.dirname(__dirname)];
config.resolver.assetExts.push('wasm');
// A new screenshot must not trigger Fast Refresh.
config.resolver.blockList.push(/[\\/]output[\\/](playwright|screenshots)/);

module.exports = config;
