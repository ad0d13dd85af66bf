import { LOGO_BYTES_MAX } from "../limits.js";
import { quoted } from "../problems.js";
import { textOf } from "../reading/folder.js";
import { cleanSvg } from "./cleanSvg.js";

const RASTER_FORMATS = [
  { type: "image/png", start: Buffer.from("89504e470d0a1a0a", "hex"), middle: "IDAT", end: "IEND" },
  {
    type: "image/jpeg",
    start: Buffer.from("ffd8ff", "hex"),
    middle: Buffer.from("ffda", "hex"),
    end: Buffer.from("ffd9", "hex"),
  },
];

const dataUri = (type, bytes) => `data:${type};base64,${bytes.toString("base64")}`;

/** Judges by the bytes, since a renamed file keeps its format. Returns { url } or { fault }. */
const encode = (bytes) => {
  const format = RASTER_FORMATS.find(({ start }) => bytes.subarray(0, start.length).equals(start));
  if (format) {
    const pictureData = bytes.lastIndexOf(format.middle);
    const isWhole = pictureData !== -1 && bytes.includes(format.end, pictureData);
    return isWhole ? { url: dataUri(format.type, bytes) } : { fault: "is cut short or damaged" };
  }
  const text = textOf(bytes)?.trim();
  if (!text?.startsWith("<")) return { fault: "is not a PNG, a JPEG or an SVG saved as UTF-8" };
  const { svg, fault } = cleanSvg(text);
  return fault ? { fault } : { url: dataUri("image/svg+xml", Buffer.from(svg)) };
};

/** The logo that `place` names, as a data URI, or null. Without one the app shows the sponsor's initials. */
export const readLogo = (folder, directory, place) => {
  const name = place.text;
  const file = `${directory}/${name}`;
  const size = name === "" || /[/\\\0]/.test(name) ? null : folder.sizeOf(file);
  if (size === null) {
    place.warn(
      `${name ? `The logo ${quoted(name)} is not in this folder` : "No logo is named"}, so initials are shown.`,
      `Put a PNG, JPEG or SVG file into ${directory}/, and write its name after "logo:".`,
    );
    return null;
  }
  if (size > LOGO_BYTES_MAX) {
    folder
      .at(file)
      .error(
        `The logo has ${Math.ceil(size / 1024)} KB, and ${LOGO_BYTES_MAX / 1024} KB is the most allowed.`,
        "Export it smaller. A width of 800 pixels is plenty.",
      );
    return null;
  }
  const bytes = folder.bytes(file);
  const { url = null, fault } = bytes === null ? {} : encode(bytes);
  if (fault) {
    folder
      .at(file)
      .warn(
        `The logo ${fault}, so initials are shown.`,
        "Export it again as a PNG, or as a plain SVG with text as outlines.",
      );
  }
  return url;
};
