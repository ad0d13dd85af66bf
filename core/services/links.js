// Matched as text, because URL parsers differ between phones and forgive what a reader would miss.
const ALLOWED = [
  // The host is plain ASCII and has no "user@" part, so the address shown is the one that opens.
  /^https:\/\/[a-z0-9-]+(\.[a-z0-9-]+)+\.?(:\d{1,5})?([/?#].*)?$/i,
  /^mailto:[^@?/:]+@[^@?/:.]+(\.[^@?/:.]+)+(\?.*)?$/i,
  /^tel:\+?[().-]*\d[\d().-]*$/i,
];

// Spaces, backslashes, control characters, and the marks that hide text or turn its direction.
const MISLEADING = /[\s\\\p{Cc}\p{Cf}]/u;

/** Whether content may link to this address: https, mailto and tel only. */
export const isAllowedLink = (url) =>
  typeof url === "string" && !MISLEADING.test(url) && ALLOWED.some((pattern) => pattern.test(url));

/** "https", "mailto" or "tel", for an allowed link. */
export const schemeOf = (url) => url.slice(0, url.indexOf(":")).toLowerCase();
