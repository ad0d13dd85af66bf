import { requireProgrammeCode } from "../http/guards.js";

export const addContentRoutes = (app, services) => {
  const withCode = requireProgrammeCode(services, (req) => req.query.code);

  app.get("/content", withCode, async (req, res) => {
    const { code, lang } = req.query;
    const file = services.content.fileOf(code, lang);
    // The tag is weak because it stands for every encoding.
    res.vary("Accept-Encoding").set({ ETag: `W/${file.tag}`, "Cache-Control": "private, no-cache" });
    // Compared here: req.fresh gives up on the "no-cache" that fetch adds to a conditional request.
    if (req.get("If-None-Match")?.includes(file.tag)) return void res.status(304).end();

    // Asked one by one, since browsers list gzip first and Brotli is smaller.
    const encoding = ["br", "gzip"].find((name) => req.acceptsEncodings(name));
    const body = await file.body(encoding ?? "identity");
    if (encoding) res.set("Content-Encoding", encoding);
    res.type("json").send(body);
  });

  app.get("/legal", (req, res) => res.json(services.content.legal(req.query.lang)));
};
