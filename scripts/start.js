await import("./build.js");
await import("../server/server.js");
