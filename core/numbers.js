const NUMBER_AND_UNIT = /^([-−+]?)(\d[\d.,]*|[.,]\d+)([a-z%./]*|[a-z]+\/100ml)$/;
const GROUPED_THOUSANDS = /^[1-9]\d{0,2}([.,])\d{3}(\1\d{3})*$/;
const ML_PER_UNIT = { "": 1, ml: 1, cl: 10, l: 1000, liter: 1000, litre: 1000, liters: 1000, litres: 1000 };

const splitUnit = (text) => {
  const compact = text.toLowerCase().replace(/\s/g, "");
  if (compact === "") return { error: "blank" };
  const match = NUMBER_AND_UNIT.exec(compact);
  if (!match) return { error: "notANumber" };
  return { sign: match[1] === "" || match[1] === "+" ? 1 : -1, digits: match[2], unit: match[3] };
};

const decimalOf = (digits) => Number(digits.replace(",", "."));

const within = (value, { min = 0, max = Infinity }) => {
  if (Number.isNaN(value)) return { error: "notANumber" };
  // Adding zero turns "-0" into 0.
  return value < min || value > max ? { error: "outOfRange" } : { value: value + 0 };
};

/**
 * Reads a typed decimal: comma or point, spaces and a trailing unit ignored.
 * Returns { value } or { error: "blank" | "notANumber" | "outOfRange" }.
 */
export const readDecimal = (text, range = {}) => {
  const { error, sign, digits } = splitUnit(text);
  return error ? { error } : within(sign * decimalOf(digits), range);
};

/**
 * Reads whole millilitres: "1.500" and "1,500" are 1500, "0,5 l" is 500.
 * Returns { value } or { error: "blank" | "notANumber" | "notWhole" | "outOfRange" }.
 */
export const readMillilitres = (text, range = {}) => {
  const { error, sign, digits, unit } = splitUnit(text);
  if (error) return { error };
  if (!Object.hasOwn(ML_PER_UNIT, unit)) return { error: "notANumber" };
  const factor = ML_PER_UNIT[unit];
  const grouped = factor === 1 && GROUPED_THOUSANDS.test(digits);
  const number = grouped ? Number(digits.replace(/[.,]/g, "")) : decimalOf(digits);
  // Drops binary noise such as 1.005 * 1000 = 1004.9999999999999.
  const millilitres = sign * Number((number * factor).toFixed(6));
  if (Number.isFinite(millilitres) && !Number.isInteger(millilitres)) return { error: "notWhole" };
  return within(millilitres, range);
};
