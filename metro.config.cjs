const { join } = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

config.resolver.assetExts.push('woff2');

// A module runs when it is first used and not at launch, so that screens not yet opened cost nothing.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// The watch's root takes the phone's place in index.js. Metro caches what it makes of a file but not where an import
// leads, so the two builds cannot be mixed up.
const ROOTS = process.env.APP_ROOT === 'watch' ? { './src/shell/App.js': './src/watch/App.js' } : {};

// Metro looks for a file's .web.js twin only when it is given a path without an ending, and never through `imports`.
const pathOf = (name) => (name.startsWith('#src/') ? join(__dirname, name.slice(1).replace(/\.js$/, '')) : name);

config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(context, Object.hasOwn(ROOTS, name) ? ROOTS[name] : pathOf(name), platform);

module.exports = config;
