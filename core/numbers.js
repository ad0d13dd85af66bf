const NUMBER_AND_UNIT = /^([-−+]?)(\d[\d.,]*|[.,]\d+)(\D*|\D*(?:\/|pro|per|je)\d[\d.,]*\D+)$/;
const GROUPED_THOUSANDS = /^[1-9]\d{0,2}([.,])\d{3}(\1\d{3})*$/;
const MASS_PER_VOLUME = /^(\D+?)(?:(?:\/|pro|per|je)([\d.,]*)(\D+))?$/;

const FLUID_OUNCE_ML = 29.5735;
export const ALCOHOL_G_PER_ML = 0.789;

const unitTable = (rows) =>
  new Map(rows.flatMap(([size, names]) => names.split(" ").map((name) => [name, size])));

/** Millilitres in each unit of volume, by its name in lower case and without spaces or points. */
const ML_PER_UNIT = unitTable([
  [1, "ml milliliter milliliters millilitre millilitres"],
  [10, "cl zentiliter centiliter centilitre centilitres"],
  [100, "dl deziliter deciliter decilitre decilitres"],
  [1000, "l ltr liter liters litre litres"],
  [FLUID_OUNCE_ML, "floz oz"],
]);

const MG_PER_UNIT = unitTable([
  [0.001, "µg μg ug mcg"],
  [1, "mg milligramm milligram milligrams"],
  [1000, "g gr gramm gram grams"],
]);

const BY_VOLUME = ["%", "%vol", "vol%", "vol-%", "vol", "abv", "%abv", "prozent", "percent"];

const bare = (unit) => unit.replace(/\./g, "");
const decimalOf = (digits) => Number(digits.replace(",", "."));

// Drops binary noise such as 1.005 * 1000 = 1004.9999999999999, which could cross a threshold.
const exact = (number) => Number(number.toPrecision(12));

const splitUnit = (text) => {
  const compact = text.toLowerCase().replace(/\s/g, "");
  if (compact === "") return { error: "blank" };
  const [, sign, digits, unit] = NUMBER_AND_UNIT.exec(compact) ?? [];
  if (!digits || /^[^a-zµμ%‰°]/.test(unit)) return { error: "notANumber" };
  return { sign: sign === "" || sign === "+" ? 1 : -1, digits, unit };
};

const within = (value, { min = 0, max = Infinity }) => {
  if (Number.isNaN(value)) return { error: "notANumber" };
  // Adding zero turns "-0" into 0.
  return value < min || value > max ? { error: "outOfRange" } : { value: value + 0 };
};

/** The mg per 100 ml that one of `typed` stands for, or NaN. As on labels, 100 g of a drink count as 100 ml. */
const mgPer100Ml = (typed, perMl) => {
  if (typed === "%") return 1000;
  const [, mass = "", count, volume] = MASS_PER_VOLUME.exec(typed) ?? [];
  const ml = volume ? decimalOf(count || "1") * (volume === "g" ? 1 : ML_PER_UNIT.get(bare(volume))) : perMl;
  return (MG_PER_UNIT.get(bare(mass)) * 100) / ml;
};

const factorOf = (typed, unit, perMl) => {
  if (unit !== "%" && unit) return mgPer100Ml(typed || unit, perMl) / MG_PER_UNIT.get(unit);
  if (typed === "" || (unit && BY_VOLUME.includes(bare(typed)))) return 1;
  // Grams of alcohol mean nothing without their own volume.
  return unit ? mgPer100Ml(typed, NaN) / 1000 / ALCOHOL_G_PER_ML : NaN;
};

/**
 * Reads a typed decimal with comma or point. The value is in `unit`: "g" or "mg" per 100 ml, or "%" by volume.
 * Another typed unit is converted ("320 mg/l" is 32 mg) or refused. A mass with no volume of its own is that
 * of `perMl` millilitres.
 * Returns { value } or { error: "blank" | "notANumber" | "wrongUnit" | "outOfRange" }.
 */
export const readDecimal = (text, { unit, perMl = 100, ...range } = {}) => {
  const { error, sign, digits, unit: typed } = splitUnit(text);
  if (error) return { error };
  const factor = factorOf(typed, unit, perMl);
  if (!Number.isFinite(factor)) return { error: "wrongUnit" };
  const number = sign * decimalOf(digits);
  return within(factor === 1 ? number : exact(number * factor), range);
};

/**
 * Reads whole millilitres: "1.500" and "1,500" are 1500, "0,5 l" is 500, "12 fl oz" is 355.
 * Returns { value } or { error: "blank" | "notANumber" | "notWhole" | "outOfRange" }.
 */
export const readMillilitres = (text, range = {}) => {
  const { error, sign, digits, unit } = splitUnit(text);
  if (error) return { error };
  const factor = ML_PER_UNIT.get(bare(unit) || "ml");
  if (!factor) return { error: "notANumber" };
  const grouped = factor === 1 && GROUPED_THOUSANDS.test(digits);
  const millilitres = exact(sign * factor * decimalOf(grouped ? digits.replace(/[.,]/g, "") : digits));
  if (factor === FLUID_OUNCE_ML) return within(Math.round(millilitres), range);
  if (Number.isFinite(millilitres) && !Number.isInteger(millilitres)) return { error: "notWhole" };
  return within(millilitres, range);
};
