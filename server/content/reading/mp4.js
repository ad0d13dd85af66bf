import { closeSync, fstatSync, openSync, readSync } from "node:fs";

// An MP4 file is a row of boxes, each led by its size and a name of four letters. These hold further boxes.
const CONTAINERS = new Set(["moov", "trak", "mdia", "minf", "stbl"]);
// The type, the tables that a player finds the pictures with, and the pictures.
const NEEDED = ["ftyp", "stbl", "mdat"];
// A download that stopped early can leave a file of full length that ends in zeros.
const TAIL_BYTES = 4096;
const SOUND_HEADER = "smhd";

/** Adds the names of the boxes from `start` to `end`, and returns whether they fill that range exactly. */
const walk = (read, names, start, end, depth = 0) => {
  let at = start;
  while (at + 8 <= end) {
    const head = read(at, 16);
    const name = head.toString("latin1", 4, 8);
    const stated = head.readUInt32BE(0);
    // 0 means "up to the end", and 1 that a longer size follows the name.
    const size = stated === 0 ? end - at : stated === 1 ? Number(head.readBigUInt64BE(8)) : stated;
    if (!/^[ -~©]{4}$/.test(name) || size < 8 || at + size > end) return false;
    names.add(name);
    const opens = CONTAINERS.has(name) && depth < CONTAINERS.size;
    if (opens && !walk(read, names, at + (stated === 1 ? 16 : 8), at + size, depth + 1)) return false;
    at += size;
  }
  return at === end;
};

/** { isWhole, hasSound }, from the structure of an MP4 video. It reads a few KB, and decodes no picture. */
export const inspectMp4 = (file) => {
  const descriptor = openSync(file);
  const read = (position, length) => {
    const bytes = Buffer.alloc(length);
    readSync(descriptor, bytes, { position });
    return bytes;
  };
  try {
    const { size } = fstatSync(descriptor);
    const names = new Set();
    const isWhole =
      walk(read, names, 0, size) &&
      NEEDED.every((name) => names.has(name)) &&
      read(Math.max(0, size - TAIL_BYTES), TAIL_BYTES).some(Boolean);
    return { isWhole, hasSound: names.has(SOUND_HEADER) };
  } finally {
    closeSync(descriptor);
  }
};
