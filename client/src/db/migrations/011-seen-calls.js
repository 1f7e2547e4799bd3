export default `
ALTER TABLE calls ADD COLUMN isSeen INTEGER NOT NULL DEFAULT 0;
`;
