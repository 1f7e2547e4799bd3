module.exports = require('../client/react-native.config');
