let scale;

/** The user's text size, where 1 is the default. */
export const useTextScale = () =>
  (scale ??= parseFloat(getComputedStyle(document.documentElement).fontSize) / 16);
