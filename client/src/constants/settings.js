export const DEFAULT_SETTINGS = {
  dataSaver: true,
  autoDownloadCellular: true,
  autoDownloadWifi: true,
  // null allows any size.
  autoDownloadCellularMaxBytes: 100_000,
  autoDownloadWifiMaxBytes: 1_000_000,
  // null until the user has chosen.
  treatWifiAsMetered: null,
  // The monthly limit of metered bytes, or null for none.
  budgetBytes: null,
  budgetRenewalDay: 1,
  dismissedBudgetNoticeId: null,
  showNotifications: true,
  showNotificationPreviews: true,
  hasRequestedNotifications: false,
  stayConnected: true,
  // 'system', 'light' or 'dark'.
  appearance: 'system',
  // 'system' or a key of LANGUAGE_NAMES.
  language: 'system',
  // 'ltr' or 'rtl' while the language needs a reload.
  pendingLayoutDirection: null,
};
