export default `
ALTER TABLE contacts ADD COLUMN isDeleted INTEGER NOT NULL DEFAULT 0;
`;
