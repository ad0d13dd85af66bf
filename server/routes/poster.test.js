import assert from "node:assert/strict";
import { test } from "node:test";
import { contentFolder, edited } from "../content/testing/contentFolder.js";
import { readSettings } from "../settings.js";
import { startTestServer } from "../testing/testServer.js";

const serve = async (t, { files, env, rates } = {}) => {
  const server = await startTestServer({ env: { CONTENT_DIR: contentFolder(t, files), ...env }, rates });
  t.after(server.stop);
  return { ...server, get: (path, headers) => server.request("GET", path, { headers }) };
};

test("the address comes from PUBLIC_URL or the listening socket, never from the request", async (t) => {
  const headers = { "X-Forwarded-Host": "other.example", "X-Forwarded-Proto": "https" };
  const named = await serve(t, { env: { PUBLIC_URL: "https://Getränke.example/", TRUST_PROXY: "1" } });
  const { body } = await named.get("/join/alpha/poster", headers);
  assert.match(body, /href="https:\/\/xn--getrnke-8wa.example\/join\/ALPHA"/);
  assert.match(body, />getränke.example</);
  assert.doesNotMatch(body, /other\.example|127\.0\.0\.1|PUBLIC_URL/);
  assert.doesNotMatch(named.logs.join(), /alpha/i);

  const unnamed = await serve(t, { env: { TRUST_PROXY: "1" } });
  const local = (await unnamed.get("/join/ALPHA/poster", headers)).body;
  assert.ok(local.includes(`href="${unnamed.url}/join/ALPHA"`));
  assert.match(local, /Noch nicht aushängen/);
});

test("it promises only what the programme has, in either language, and a name stays text", async (t) => {
  const { get } = await serve(t, {
    files: {
      ...edited("programmes.yaml", "  review", "  certificate: { minUnits: 20 }\n  review"),
      ...edited("sponsors/alpha/sponsor.yaml", "Kasse alpha", `'<b>&"'`),
    },
  });
  const [alpha, beta] = [
    (await get("/join/ALPHA/poster")).body,
    (await get("/join/BETA/poster?lang=en")).body,
  ];
  assert.match(alpha, /&#60;b&#62;&#38;&#34;.*Frag eine Fachkraft/s);
  assert.doesNotMatch(alpha, /<b>|Bescheinigung/);
  assert.match(beta, /Kasse beta.*A certificate/s);
  assert.doesNotMatch(beta, /Ask a health expert/);
});

test("a wrong code says so, and counts towards the same limit as in the app", async (t) => {
  const { get } = await serve(t, { rates: { wrongProgrammeCodes: { limit: 2, windowMs: 60_000 } } });
  const wrong = await get("/join/GAMMA/poster?lang=en");
  assert.equal(wrong.status, 404);
  assert.match(wrong.body, /No programme has this code/);
  await get("/content?code=DELTA");
  for (const path of ["/join/ALPHA/poster", "/content?code=ALPHA"])
    assert.equal((await get(path)).status, 429);
});

test("PUBLIC_URL must be a web address without a path", () => {
  for (const PUBLIC_URL of [
    "drinks.example",
    "ftp://drinks.example",
    "https://drinks.example/app",
    "https://a:b@drinks.example",
    "https://drinks.example?a",
  ]) {
    assert.throws(() => readSettings({ PUBLIC_URL }), /PUBLIC_URL must/, PUBLIC_URL);
  }
});
