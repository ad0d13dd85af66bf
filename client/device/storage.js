/** Resolves once the database may be opened. */
export const storageStarted = async () => {};

/** Why the database did not open, as the key of a fault's text. */
export const storageFaultOf = () => "storage";

export const retryOpening = (restart) => restart();
