export default `
ALTER TABLE messages ADD COLUMN isNotified INTEGER NOT NULL DEFAULT 0;
`;
