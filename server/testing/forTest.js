import { spawnServer } from "./processes.js";
import { smallContent } from "./smallContent.js";
import { tempDir } from "./tempDir.js";
import { startTestServer } from "./testServer.js";

/** The environment for a server on an empty database with small content. */
export const newEnv = async (newDatabase, content) => ({
  ...(await newDatabase()),
  DATA_DIR: tempDir(),
  CONTENT_DIR: smallContent(content),
});

/** A server in this process, on an empty database and small content, that stops with the test t. */
export const serverFor = async (t, newDatabase, { content, env, ...options } = {}) => {
  const server = await startTestServer({
    env: { ...(await newEnv(newDatabase, content)), ...env },
    ...options,
  });
  t.after(server.stop);
  return server;
};

/** A server process that ends with the test t. */
export const processFor = async (t, env, limits) => {
  const server = await spawnServer(env, limits);
  t.after(() => server.stop("SIGKILL"));
  return server;
};
