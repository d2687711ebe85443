const { availableParallelism } = require('node:os');
const appConfig = require('../../frontend/metro.config.cjs');

module.exports = {
  ...appConfig,
  maxWorkers: availableParallelism(),
  transformerPath: require.resolve('./sharedTransformer.cjs'),
};
