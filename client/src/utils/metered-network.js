/** Whether the mobile-data rules apply: by the system's flag, or by the user's setting. */
export function isMeteredNetwork(network, settings) {
  return network.isExpensive || settings.treatWifiAsMetered === true;
}
