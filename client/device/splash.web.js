// The loading page in public/index.html is the splash screen.
export const holdSplash = () => {};
export const hideSplash = () => document.getElementById("splash")?.remove();
