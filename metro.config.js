const {readdirSync} = require('node:fs');
const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

// An inline require puts a module off until it is used, which keeps the launch
// short, but it looks the module up again on each call. The algebra engine
// makes thousands of small calls for one tap, so its files require up front.
const ENGINE = path.join(__dirname, 'src/algebra');
const blockList = Object.fromEntries(
  readdirSync(ENGINE, {recursive: true}).map(file => [
    path.join(ENGINE, file),
    true,
  ]),
);

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Metro's cache does not notice a change to Babel's settings by itself.
  cacheVersion: JSON.stringify(require('./babel.config')),
  transformer: {
    getTransformOptions: async () => ({
      transform: {inlineRequires: {blockList}},
    }),
  },
});
