const config = require('../client/app.config');

module.exports = { ...config, platforms: [...config.platforms, 'web'] };
