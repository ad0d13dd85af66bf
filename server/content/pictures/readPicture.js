import { PICTURE_BYTES_MAX } from "../limits.js";
import { quoted } from "../problems.js";
import { textOf } from "../reading/folder.js";
import { cleanSvg } from "./cleanSvg.js";

const hex = (digits) => Buffer.from(digits, "hex");

const RASTER_FORMATS = [
  { type: "image/png", start: hex("89504e470d0a1a0a"), middle: "IDAT", end: "IEND" },
  { type: "image/jpeg", start: hex("ffd8ff"), middle: hex("ffda"), end: hex("ffd9") },
];

/** { type, isWhole } for a PNG or JPEG, else null. Judges by the bytes, since a renamed file keeps its format. */
export const rasterOf = (bytes) => {
  const format = RASTER_FORMATS.find(({ start }) => bytes.subarray(0, start.length).equals(start));
  if (!format) return null;
  const pictureData = bytes.lastIndexOf(format.middle);
  return { type: format.type, isWhole: pictureData !== -1 && bytes.includes(format.end, pictureData) };
};

const dataUri = (type, bytes) => `data:${type};base64,${bytes.toString("base64")}`;

/** Returns { url } or { fault }. */
const encode = (bytes) => {
  const raster = rasterOf(bytes);
  if (raster)
    return raster.isWhole ? { url: dataUri(raster.type, bytes) } : { fault: "is cut short or damaged" };
  const text = textOf(bytes)?.trim();
  if (!text?.startsWith("<")) return { fault: "is not a PNG, a JPEG or an SVG saved as UTF-8" };
  const { svg, fault } = cleanSvg(text);
  return fault ? { fault } : { url: dataUri("image/svg+xml", Buffer.from(svg)) };
};

/**
 * The file in `directory` that `place` names, as a data URI, or null. For the messages, `key` is the key that
 * names it, and `otherwise` says what happens without it.
 */
export const readPicture = (folder, directory, place, { key, otherwise }) => {
  const name = place.text;
  const file = `${directory}/${name}`;
  const size = name === "" || /[/\\\0]/.test(name) ? null : folder.sizeOf(file);
  if (size === null) {
    place.warn(
      `${name ? `The ${key} ${quoted(name)} is not in this folder` : `No ${key} is named`}, so ${otherwise}.`,
      `Put a PNG, JPEG or SVG file into ${directory}/, and write its name after "${key}:".`,
    );
    return null;
  }
  const report = folder.at(file);
  if (size > PICTURE_BYTES_MAX) {
    report.error(
      `The ${key} has ${Math.ceil(size / 1024)} KB, and ${PICTURE_BYTES_MAX / 1024} KB is the most allowed.`,
      "Export it smaller. A width of 800 pixels is plenty.",
    );
    return null;
  }
  const bytes = folder.bytes(file);
  const { url = null, fault } = bytes === null ? {} : encode(bytes);
  if (fault) {
    report.warn(
      `The ${key} ${fault}, so ${otherwise}.`,
      "Export it again as a PNG, or as a plain SVG with text as outlines.",
    );
  }
  return url;
};
