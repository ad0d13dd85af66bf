// Expo moves what only the later parts and SQLite's worker share into a file that the worker never loads.
// What the first download holds stays in the worker, and both use these helpers for private fields.
require("@babel/runtime/helpers/classPrivateFieldLooseBase");
require("@babel/runtime/helpers/classPrivateFieldLooseKey");

let parts = null;

export const loadedParts = () => parts;

export const loadLaterParts = async () => (parts ??= (await import("./laterParts")).default);
