import { isAllowedLink } from "./links.js";

const LABEL = String.raw`[\p{L}\p{N}-]{1,63}`;
const PATH = String.raw`[^\s<>"„“”»«]`;
const EMAIL = String.raw`[\p{L}\p{N}._+-]{1,64}@${LABEL}(?:\.${LABEL})+`;
const BARE_HOST = String.raw`${LABEL}(?:\.${LABEL}){0,3}\.(?:de|com|org|net|eu|info)(?![\p{L}\p{N}]|\.\p{L})`;
const WEB = String.raw`(?:[a-z]{2,8}://|www\.)${PATH}+|${BARE_HOST}(?:/${PATH}*)?`;
const GAP = "[ \u00a0\u202f]";
// Opening hours may follow a number with only a space or a dash between them, and so may a second number.
const HOURS = String.raw`24[/x]7|(?:7|365)[ -](?:Tage|days)|\d\d?(?:[:.]\d\d|(?: ?[–-] ?\d\d?)? ?(?:Uhr|Std|Stunden|h|hours)\b)`;
const SECOND_NUMBER = String.raw`${GAP}[/–-]${GAP}0[1-9]\d{1,3}${GAP}?\d{3}`;
const NEXT_GROUP = String.raw`(?!${SECOND_NUMBER})(?:${GAP}?[/–-]${GAP}?|${GAP})(?!${HOURS})\d+`;
const DIGITS = String.raw`(?:(?:\+\d{1,3}${GAP}?)?\(\d{1,5}\)${GAP}?|\+)?\d+(?:${NEXT_GROUP})*`;
const CANDIDATE = new RegExp(`(${EMAIL})|(${WEB})|${DIGITS}`, "giu");

const DATE = /^\d\d[/-]\d\d[/-]\d{4}/;
// With an area or country code, or one of the 116 service numbers.
const DIALLABLE = /^tel:(?:[+0]\d{6,15}|116\d{3})$/;
// Words that no count or hour stands before, so the digits before them are the end of the number.
const SAFE_WORDS = `an anrufen erreichen erreichbar wählen melden oder und bzw sowie per über unter von vom ab aus
  im in zu zum zur für mit bei ist sind hilft weiter da wenn rund täglich werktags jederzeit gern gerne kostenlos
  kostenfrei gebührenfrei tel telefon fax mail e email or and by from on at for if when is during between daily
  anytime weekdays free`;
const WEEKDAY = String.raw`mo|di|mi|do|fr|sa|so|mon|tue|wed|thu|fri|sat|sun|\p{L}{3,6}(?:tag|woch|day)s?`;
const wordsNext = (words) => String.raw`${GAP}+(?:${words})(?!\p{L})`;
const CLEAR_END = new RegExp(
  String.raw`^(?:${GAP}*(?:$|[\n;!?()\]"“”'’>|·•]|[.,:](?!\d))|${GAP}+[/–-]${GAP}(?!\d\d?\b)|(?:${GAP}|[/–-])+(?:${HOURS})|` +
    `${wordsNext(`${SAFE_WORDS.replace(/\s+/g, "|")}|${WEEKDAY}`)})`,
  "iu",
);
const AFTER_NO_HOUR = new RegExp(`^${wordsNext("bis|to|until|am")}`, "iu");
const ENDS_IN_HOURS = /\s[01]?\d ?[–-] ?(?:1\d|2[0-4])$/;
const CLOSING_MARKS = ".,;:!?)]'’";

/** The link that dials a number as people write it. The "(0)" after a country code is not dialled. */
const phoneLink = (number) => `tel:${number.replace(/^(\+\d+\s*)\(0\)/, "$1").replace(/[^+\d]/g, "")}`;

/** Whether a number's last digits could belong to the words after it, as in "… 200 14 Cent pro Minute". */
const hasUnclearEnd = (number, after) => {
  if (ENDS_IN_HOURS.test(number)) return true;
  const [, before, lastDigits] = /^(.*\D)?(\d+)$/.exec(number);
  if (!DIALLABLE.test(phoneLink(before ?? "")) || /\d[/-]$/.test(before)) return false;
  return !CLEAR_END.test(after) && !(lastDigits.length > 2 && AFTER_NO_HOUR.test(after));
};

const withoutClosingMarks = (address) => {
  let end = address.length;
  while (CLOSING_MARKS.includes(address[end - 1])) end -= 1;
  return address.slice(0, end);
};

const linkOf = ({ 0: found, 1: email, 2: web, index, input }) => {
  if (email) return { text: email, url: `mailto:${email}` };
  if (web) {
    const text = withoutClosingMarks(web);
    return { text, url: /^[a-z]+:/i.test(text) ? text : `https://${text}` };
  }
  const url = phoneLink(found);
  const isInsideWord = /\p{L}/u.test(input.charAt(index - 1));
  const isNumber = DIALLABLE.test(url) && !DATE.test(found) && !isInsideWord;
  // No link is better than one that dials a stranger.
  return {
    text: found,
    url: isNumber && !hasUnclearEnd(found, input.slice(index + found.length)) ? url : null,
  };
};

/** A plain text as pieces [{ text, url }], where phone numbers, mail and web addresses have a url. */
export const splitContacts = (text) => {
  const pieces = [];
  let done = 0;
  const addPlain = (end) => end > done && pieces.push({ text: text.slice(done, end), url: null });
  for (const match of text.matchAll(CANDIDATE)) {
    const link = linkOf(match);
    if (!isAllowedLink(link.url)) continue;
    addPlain(match.index);
    pieces.push(link);
    done = match.index + link.text.length;
  }
  addPlain(text.length);
  return pieces;
};

/** The ways to reach one service contact, as [{ text, url }]. */
export const linksOfContact = ({ phone, email, url }) =>
  [
    phone && { text: phone, url: phoneLink(phone) },
    email && { text: email, url: `mailto:${email}` },
    url && { text: url.replace(/^(?:https:\/\/(?:www\.)?|mailto:|tel:)|\/$/gi, ""), url },
  ].filter((link) => isAllowedLink(link?.url));
