const { CodeGenerator, withMainApplication } = require('expo/config-plugins');

const TIMEOUTS_SOURCE = `    com.facebook.react.modules.websocket.WebSocketModule.setCustomClientBuilder { builder ->
      builder.connectTimeout(60, java.util.concurrent.TimeUnit.SECONDS)
      builder.writeTimeout(0, java.util.concurrent.TimeUnit.SECONDS)
    }`;

/**
 * Leaves the relay socket's timeouts to the app. React Native fails a connect or a write after 10 s
 * on Android, and a long message needs more than that on a slow link.
 */
module.exports = function withWebSocketTimeouts(config) {
  return withMainApplication(config, (mainApplication) => {
    mainApplication.modResults.contents = CodeGenerator.mergeContents({
      tag: 'pipit-websocket-timeouts',
      src: mainApplication.modResults.contents,
      newSrc: TIMEOUTS_SOURCE,
      anchor: /super\.onCreate\(\)/,
      offset: 1,
      comment: '//',
    }).contents;
    return mainApplication;
  });
};
