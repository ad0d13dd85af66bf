import { createHash, randomBytes } from "node:crypto";

// Hex never starts with a dash and survives a double click, a shell and a URL.
export const newSecret = (bytes) => randomBytes(bytes).toString("hex");

// A fast hash is enough, because every secret here is long and random.
export const hashOf = (secret) => createHash("sha256").update(secret).digest("hex");
