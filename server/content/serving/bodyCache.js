import { promisify } from "node:util";
import zlib from "node:zlib";
import { createQueue } from "../../../core/queue.js";

const BUDGET_BYTES = 64 * 1024 * 1024;

const brotli = promisify(zlib.brotliCompress);

const ENCODERS = {
  // Higher qualities take seconds on a large catalogue, and the first request waits for them.
  br: (bytes) => brotli(bytes, { params: { [zlib.constants.BROTLI_PARAM_QUALITY]: 6 } }),
  gzip: promisify(zlib.gzip),
  identity: (bytes) => bytes,
};

/** Encodes each body once, and forgets the oldest ones when they outgrow the budget. */
export const createBodyCache = (budgetBytes = BUDGET_BYTES) => {
  const entries = new Map();
  let usedBytes = 0;
  // One at a time, so that a rush on many programmes does not hold all their plain bodies at once.
  const inTurn = createQueue();

  const trim = () => {
    for (const [key, { size }] of entries) {
      if (usedBytes <= budgetBytes) return;
      entries.delete(key);
      usedBytes -= size;
    }
  };

  const add = (key, encode) => {
    const entry = { size: 0, body: inTurn(encode) };
    entries.set(key, entry);
    entry.body.then(
      ({ length }) => {
        entry.size = length;
        usedBytes += length;
        trim();
      },
      () => entries.delete(key),
    );
    return entry;
  };

  return {
    /** Resolves to the bytes that `build` makes, in the given encoding. */
    get: (name, encoding, build) => {
      const key = name + encoding;
      return (entries.get(key) ?? add(key, () => ENCODERS[encoding](build()))).body;
    },
  };
};
