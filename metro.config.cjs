const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

config.resolver.assetExts.push('woff2');

// A module runs when it is first used and not at launch, so that screens not yet opened cost nothing.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// The watch's root takes the phone's place in index.js. Metro caches what it makes of a file but not where an import
// leads, so the two builds cannot be mixed up.
if (process.env.APP_ROOT === 'watch') {
  config.resolver.resolveRequest = (context, name, platform) =>
    context.resolveRequest(context, name === './src/shell/App.js' ? './src/watch/App.js' : name, platform);
}

module.exports = config;
