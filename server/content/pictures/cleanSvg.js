import {
  DOMImplementation,
  DOMParser,
  NAMESPACE,
  onErrorStopParsing,
  ParseError,
  XMLSerializer,
} from "@xmldom/xmldom";
import { ATTRIBUTES, ELEMENTS, FUNCTIONS, NAME_ATTRIBUTES, NOTES, TEXT_HOLDERS } from "./svgAllowList.js";

const XLINK = "http://www.w3.org/1999/xlink";
const DEPTH_MAX = 100;
const SHAPES_MAX = 100_000;
const EMBEDDED_PICTURE = /^data:image\/(png|jpe?g);base64,[\sa-z0-9+/=]*$/i;

class Refusal extends Error {}

const refuse = (fault) => {
  throw new Refusal(fault);
};

/** Styles can load through url(), other functions and at-rules, and can disguise each with escapes. */
const checkStyle = (style) => {
  const rest = style.replace(/url\(\s*["']?#/gi, "");
  const functions = [...rest.matchAll(/(?<![\w-])([a-z-][\w-]*)\s*\(/gi)].map(([, name]) =>
    name.toLowerCase(),
  );
  if (/\\|@(?!media\b)|url\s*\(/i.test(rest) || !functions.every((name) => FUNCTIONS.has(name))) {
    refuse("has a style that could load a font, a picture or another file");
  }
};

const copyAttributes = (from, to) => {
  for (const { name, localName, value } of from.attributes) {
    if (/^on/i.test(name)) refuse(`contains a script (${name})`);
    if (localName === "href") {
      const isInside = to.tagName === "image" ? EMBEDDED_PICTURE.test(value) : value.startsWith("#");
      if (!isInside) refuse("refers to something outside the file");
      to.setAttributeNS(XLINK, "xlink:href", value);
    } else if (ATTRIBUTES.has(name) || NAME_ATTRIBUTES.has(name)) {
      if (ATTRIBUTES.has(name)) checkStyle(value);
      to.setAttribute(name, value);
    }
  }
};

const isSvg = (element) => (element.namespaceURI ?? NAMESPACE.SVG) === NAMESPACE.SVG;

const copyElement = (from, to, depth) => {
  if (depth > DEPTH_MAX) refuse("is nested too deeply");
  copyAttributes(from, to);
  const document = to.ownerDocument;
  for (const child of from.childNodes) {
    const isText = child.nodeType === child.TEXT_NODE || child.nodeType === child.CDATA_SECTION_NODE;
    if (isText && TEXT_HOLDERS.has(to.tagName)) to.appendChild(document.createTextNode(child.data));
    // Drawing programs keep their own notes in other namespaces.
    if (child.nodeType !== child.ELEMENT_NODE || !isSvg(child) || NOTES.has(child.localName)) continue;
    if (!ELEMENTS.has(child.localName) || to.tagName === "style") {
      refuse(`contains <${child.localName}>, which is more than a plain drawing`);
    }
    copyElement(child, to.appendChild(document.createElementNS(NAMESPACE.SVG, child.localName)), depth + 1);
  }
  // Checked once it is joined, because comments can split a word in the source.
  if (to.tagName === "style") checkStyle(to.textContent);
};

/** <use> can multiply a few lines into more shapes than a phone can draw, or refer to itself. */
const checkRepetition = (root) => {
  const elements = [...root.getElementsByTagName("*")].reverse();
  const byReference = new Map(elements.map((element) => [`#${element.getAttribute("id")}`, element]));
  let shapes = 0;
  const count = (element, depth) => {
    if (++shapes > SHAPES_MAX || depth > DEPTH_MAX) refuse("repeats its shapes too often");
    const used = element.tagName === "use" && byReference.get(element.getAttributeNS(XLINK, "href"));
    if (used) count(used, depth + 1);
    for (const child of element.childNodes)
      if (child.nodeType === child.ELEMENT_NODE) count(child, depth + 1);
  };
  count(root, 0);
};

/** Without a viewBox a picture is cropped instead of scaled. */
const addViewBox = (root) => {
  const size = ["width", "height"].map((name) => root.getAttribute(name)?.match(/^([\d.]+)(px)?$/)?.[1]);
  if (!root.hasAttribute("viewBox") && size.every(Boolean))
    root.setAttribute("viewBox", `0 0 ${size.join(" ")}`);
};

/**
 * Copies the allowed parts of an SVG into a new one. An SVG that could run or load something is refused whole,
 * because with parts missing it would no longer be the sponsor's logo. Returns { svg } or { fault }.
 */
export const cleanSvg = (text) => {
  try {
    const parser = new DOMParser({ onError: onErrorStopParsing });
    const source = parser.parseFromString(text, "application/xml").documentElement;
    if (source.localName !== "svg" || !isSvg(source)) refuse("is not an SVG drawing");
    const root = new DOMImplementation().createDocument(NAMESPACE.SVG, "svg").documentElement;
    copyElement(source, root, 0);
    if (!root.hasChildNodes()) refuse("draws nothing");
    checkRepetition(root);
    addViewBox(root);
    return { svg: new XMLSerializer().serializeToString(root) };
  } catch (error) {
    if (error instanceof Refusal) return { fault: error.message };
    if (error instanceof ParseError)
      return { fault: "is damaged, or uses XML features that are not allowed" };
    throw error;
  }
};
