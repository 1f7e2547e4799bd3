// Makes parts of a Phone's device slow or faulty.

/** Makes each database read fail, until restoreDatabaseReads. */
export function failDatabaseReads({ page }) {
  return page.evaluate(() => {
    globalThis.previewOverrides.beforeDatabaseRead = () =>
      Promise.reject(new Error('disk I/O error'));
  });
}

export function restoreDatabaseReads(phone) {
  return phone.setOverrides({ beforeDatabaseRead: null });
}

/** Blocks the database until the page reloads. */
export function blockDatabaseReads({ page }) {
  return page.evaluate(() => {
    globalThis.previewOverrides.beforeDatabaseRead = () => new Promise(() => {});
  });
}
