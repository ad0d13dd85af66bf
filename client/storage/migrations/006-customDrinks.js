export default `
ALTER TABLE customDrinks ADD COLUMN servingMl INTEGER;
ALTER TABLE customDrinks ADD COLUMN vessel TEXT;
ALTER TABLE customDrinks ADD COLUMN colour TEXT;
`;
