/** React Navigation handles Android's back button by itself. */
export const followBackButton = () => () => {};
