export default `
ALTER TABLE chatMessages ADD COLUMN isUnread INTEGER;
ALTER TABLE chatMessages ADD COLUMN isWithdrawn INTEGER;
ALTER TABLE seats ADD COLUMN movedFrom TEXT;
ALTER TABLE seats ADD COLUMN isRemoved INTEGER;
`;
