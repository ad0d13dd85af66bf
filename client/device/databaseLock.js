/** A phone runs the app once, so nothing else can hold its database. */
export const isLockedElsewhere = () => false;

export const retryOpening = (restart) => restart();
