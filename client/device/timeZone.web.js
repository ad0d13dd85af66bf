/** A browser's dates follow the system's zone by themselves. */
export const followTimeZone = () => {};
