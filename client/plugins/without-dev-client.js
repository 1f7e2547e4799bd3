const { createRunOncePlugin } = require('expo/config-plugins');

/** Marks expo-dev-client's plugin as done. Prebuild would apply the copy that dev/ installs. */
module.exports = createRunOncePlugin((config) => config, 'expo-dev-client');
