const config = require('../client/app.config');

module.exports = {
  ...config,
  platforms: [...config.platforms, 'web'],
  plugins: ['expo-dev-client', ...config.plugins],
};
