const DEV_SERVER_PORT = 8000;

/** The development server runs on the same machine as the bundler, whose name is `hostname`. */
export function getDevServerUrl(hostname) {
  return `http://${hostname}:${DEV_SERVER_PORT}`;
}
