import expressStaticGzip from "express-static-gzip";
import { Refusal } from "../errors.js";

// Expo puts a content hash into the name of every file under these folders.
const HASHED = /^\/(_expo|assets)\//;

const setHeaders = (res) =>
  res.setHeader(
    "Cache-Control",
    HASHED.test(res.req.path) ? "public, max-age=31536000, immutable" : "no-cache",
  );

export const addWebRoutes = (app, { settings }) => {
  // The app reads the code from its address, and says itself if it is unknown.
  app.get("/join/:code", (req, res, next) => {
    req.url = "/index.html";
    next();
  });

  // As a route, Express refuses a malformed path before the library answers it in plain text.
  app.get(
    "/{*file}",
    expressStaticGzip(settings.webDir, {
      enableBrotli: true,
      orderPreference: ["br"],
      serveStatic: { setHeaders, redirect: false },
    }),
  );

  app.get("/", () => {
    throw new Refusal("notFound", "The web app is not built. Run npm start, or set WEB_DIR.");
  });
};
