/**
 * Cached drinks override bundled ones by id, in the editor's order. A cache in another language (after an
 * offline switch) gives its figures, and the bundle the names.
 */
export const mergeCatalogues = (bundled, cached, isSameLanguage) => {
  const remaining = new Map(bundled.map((drink) => [drink.id, drink]));
  const current = cached.map((drink) => {
    const twin = remaining.get(drink.id);
    remaining.delete(drink.id);
    return twin && !isSameLanguage ? { ...drink, name: twin.name, aliases: twin.aliases } : drink;
  });
  return [...current, ...remaining.values()];
};
