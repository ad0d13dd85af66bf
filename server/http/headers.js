import cors from "cors";
import helmet from "helmet";

const SELF = "'self'";

const security = helmet({
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: [SELF],
      // The web app's SQLite is WebAssembly, and react-native-web writes its styles inline.
      scriptSrc: [SELF, "'wasm-unsafe-eval'"],
      styleSrc: [SELF, "'unsafe-inline'"],
      imgSrc: [SELF, "data:", "blob:"],
      objectSrc: ["'none'"],
      baseUri: [SELF],
      formAction: [SELF],
      frameAncestors: [SELF],
    },
  },
  // The Expo dev server is another origin, and plays our videos.
  crossOriginResourcePolicy: { policy: "cross-origin" },
  strictTransportSecurity: { includeSubDomains: false },
});

// Any origin is safe here: there are no cookies, so a foreign page has no token to send.
const crossOrigin = cors({ exposedHeaders: ["ETag", "Retry-After"], maxAge: 7200 });

export const headerMiddleware = [security, crossOrigin];
