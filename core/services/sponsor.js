import { linksOfContact, splitContacts } from "./contacts.js";
import { schemeOf } from "./links.js";

const EMBEDDED_PICTURE = /^data:image\/(?:png|jpeg|svg\+xml);base64,/;
const SHORTCUT_ORDER = ["tel", "mailto", "https"];

/** Whether the content carries this picture itself, so that showing it causes no request. */
export const isEmbeddedPicture = (url) => typeof url === "string" && EMBEDDED_PICTURE.test(url);

/** What stands in for a logo: a leading abbreviation such as "BKK", or the first letters of two words. */
export const initialsOf = (name) => {
  const words = name.normalize("NFC").match(/[\p{L}\p{N}]+/gu) ?? [];
  if (/^\p{Lu}{2,4}$/u.test(words[0] ?? "")) return words[0];
  const capitalised = words.filter((word) => /^\p{Lu}/u.test(word));
  return (capitalised.length > 0 ? capitalised : words)
    .slice(0, 2)
    .map(([letter]) => letter.toUpperCase())
    .join("");
};

/** An offer is current up to and including its last day. */
export const currentOffers = ({ offers }, today) =>
  (offers ?? []).filter(({ validUntil }) => !validUntil || validUntil >= today);

/** The sponsor's first phone number, mail address and web address. A stated one wins over one found in its text. */
export const shortcutsOf = ({ contactText, contacts }) => {
  const links = [...(contacts ?? []).flatMap(linksOfContact), ...splitContacts(contactText)];
  return SHORTCUT_ORDER.flatMap((scheme) => links.find(({ url }) => url && schemeOf(url) === scheme) ?? []);
};
