import { isTrustedSender } from '../contacts/strangers';
import { isMeteredNetwork } from '../utils/metered-network';

export const DATA_SAVER_MAX_BYTES = 1_000_000;

export function getMaxAutoDownloadBytes(network, settings) {
  const [isEnabled, maxBytes] = isMeteredNetwork(network, settings)
    ? [settings.autoDownloadCellular, settings.autoDownloadCellularMaxBytes]
    : [settings.autoDownloadWifi, settings.autoDownloadWifiMaxBytes];
  if (!isEnabled) return 0;
  return Math.min(maxBytes ?? Infinity, settings.dataSaver ? DATA_SAVER_MAX_BYTES : Infinity);
}

/**
 * Resolves to 'download', 'wait' for a tap, or 'ask' whether the Wi-Fi is metered. It runs again
 * on each change of network or settings, also during the download.
 * @param attachment Its row, with the message's `conversationId`, `senderId` and `kind`.
 */
export async function decideAutoDownload(context, attachment) {
  const { network } = context;
  const settings = context.getSettings();
  if (context.budget.isEnforced) return 'wait';
  if (attachment.sizeBytes > getMaxAutoDownloadBytes(network, settings)) return 'wait';
  if (!(await isTrustedSender(context.database, attachment))) return 'wait';
  return network.isCostUnknown && settings.treatWifiAsMetered === null ? 'ask' : 'download';
}
