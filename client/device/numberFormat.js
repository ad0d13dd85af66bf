import { getLocales } from "expo-localization";

/** How the device's region writes numbers, which is what a spreadsheet there expects. */
export const deviceNumberFormat = () => {
  const [{ decimalSeparator, regionCode }] = getLocales();
  return { decimalMark: decimalSeparator, region: regionCode };
};
