export default `
ALTER TABLE messages ADD COLUMN searchText TEXT;
`;
