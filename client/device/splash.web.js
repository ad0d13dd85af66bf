// The page's own night background stands in for a splash screen.
export const holdSplash = () => {};
export const hideSplash = () => {};
