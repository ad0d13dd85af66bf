import { COMMON_HEADERS } from "../http/headers.js";
import { refuseIfWaiting, sendError } from "../http/sendError.js";

export const isContentRequest = ({ method, url }) =>
  (method === "GET" || method === "HEAD") && (url.startsWith("/content?") || url === "/content");

/** GET /content as a plain node:http handler, with the limit on wrong programme codes. */
export const contentRoute = ({ content, limiters, addressOf, logger }) => {
  const wrongCodes = limiters.wrongProgrammeCodes;

  return async (req, res) => {
    try {
      for (const [name, value] of COMMON_HEADERS) res.setHeader(name, value);
      if (wrongCodes.hasAnyoneWaiting()) refuseIfWaiting(res, await wrongCodes.peek(addressOf(req)));
      content.serveContent(req, res);
      if (res.statusCode === 404) await wrongCodes.take(addressOf(req));
    } catch (error) {
      sendError(logger, res, error);
    }
  };
};
