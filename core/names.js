/** A typed or pasted name on one line, as { value }, or { error } with "blank" or "tooLong". */
export const readTypedName = (text, max) => {
  const value = text.replace(/[\s\p{Cc}]+/gu, " ").trim();
  if (value === "") return { error: "blank" };
  return [...value].length > max ? { error: "tooLong" } : { value };
};
