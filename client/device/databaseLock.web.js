/** The browser grants the database's files to one tab at a time. */
export const isLockedElsewhere = (error) => /NoModificationAllowedError/.test(error.message);

/** expo-sqlite's worker stays unusable after a failed start, so only a reload helps. */
export const retryOpening = () => window.location.reload();
