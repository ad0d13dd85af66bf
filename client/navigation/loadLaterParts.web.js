let parts = null;

export const loadedParts = () => parts;

export const loadLaterParts = async () => (parts ??= (await import("./laterParts")).default);
