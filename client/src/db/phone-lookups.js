export async function listNumbersCheckedBetween(db, startTime, endTime) {
  const rows = await db.getAll(
    'SELECT phoneE164 FROM phoneLookups WHERE checkedAt BETWEEN ? AND ?',
    [startTime, endTime],
  );
  return rows.map((row) => row.phoneE164);
}

export function savePhoneLookups(db, phoneNumbers, checkedAt) {
  return db.run(
    'INSERT OR REPLACE INTO phoneLookups (checkedAt, phoneE164) SELECT ?, value FROM json_each(?)',
    [checkedAt, JSON.stringify(phoneNumbers)],
  );
}
