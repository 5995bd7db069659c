// APP_ROOT=watch makes Expo build the watch companion, which the server offers under /watch.
export default ({ config }) =>
  process.env.APP_ROOT === 'watch' ? { ...config, experiments: { ...config.experiments, baseUrl: '/watch' } } : config;
