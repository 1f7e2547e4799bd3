export default `
CREATE TABLE usageCounters (
  day TEXT NOT NULL,
  category TEXT NOT NULL,
  isMetered INTEGER NOT NULL,
  bytesIn INTEGER NOT NULL,
  bytesOut INTEGER NOT NULL,
  PRIMARY KEY (day, category, isMetered)
) WITHOUT ROWID;
`;
