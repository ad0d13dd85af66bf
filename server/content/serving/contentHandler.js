import { supportedLanguage } from "../languages.js";

const JSON_TYPE = "application/json; charset=utf-8";

const accepting = (encoding) => new RegExp(`(?:^|,)\\s*${encoding}\\s*(?:$|,|;\\s*q=(?:1|0\\.0*[1-9]))`, "i");
const [ACCEPTS_BROTLI, ACCEPTS_GZIP] = [accepting("br"), accepting("gzip")];

const encodingFor = (header = "") =>
  ACCEPTS_BROTLI.test(header) ? "br" : ACCEPTS_GZIP.test(header) ? "gzip" : "identity";

const sendError = (res, status, error, message) => {
  res.writeHead(status, { "Content-Type": JSON_TYPE, "Cache-Control": "no-store" });
  res.end(JSON.stringify({ error, message }));
};

/** The plain node:http handler for GET /content. A 404 is sent before it returns, so callers can count it. */
export const contentHandler = (currentEdition, logger) => async (req, res) => {
  const query = new URLSearchParams(req.url.slice(req.url.indexOf("?") + 1));
  const edition = currentEdition();
  const programme = edition.programmeOf(query.get("code"));
  if (!programme) return sendError(res, 404, "unknownCode", "There is no programme with this code.");

  try {
    const file = edition.fileOf(programme, supportedLanguage(query.get("lang")));
    // The tag is weak because it stands for every encoding.
    const headers = { ETag: `W/${file.tag}`, "Cache-Control": "private, no-cache" };
    res.appendHeader("Vary", "Accept-Encoding");
    // Compared here: req.fresh gives up on the "no-cache" that fetch adds to a conditional request.
    if (req.headers["if-none-match"]?.includes(file.tag)) return void res.writeHead(304, headers).end();

    const encoding = encodingFor(req.headers["accept-encoding"]);
    const body = await file.body(encoding);
    headers["Content-Type"] = JSON_TYPE;
    headers["Content-Length"] = body.length;
    if (encoding !== "identity") headers["Content-Encoding"] = encoding;
    res.writeHead(200, headers).end(body);
  } catch (error) {
    logger.error({ err: error }, "The content file could not be built");
    sendError(res, 500, "internalError", "The content is not available just now.");
  }
};
