/** @param firstDay A local date as YYYY-MM-DD. */
export function listUsageCounters(db, firstDay) {
  return db.getAll('SELECT * FROM usageCounters WHERE day >= ?', [firstDay]);
}

export function incrementUsageCounter(db, { day, category, isMetered, bytesIn, bytesOut }) {
  return db.run(
    `INSERT INTO usageCounters (day, category, isMetered, bytesIn, bytesOut) VALUES (?, ?, ?, ?, ?)
     ON CONFLICT (day, category, isMetered) DO UPDATE
     SET bytesIn = bytesIn + excluded.bytesIn, bytesOut = bytesOut + excluded.bytesOut`,
    [day, category, isMetered, bytesIn, bytesOut],
  );
}

export function deleteUsageCounters(db) {
  return db.run('DELETE FROM usageCounters');
}
