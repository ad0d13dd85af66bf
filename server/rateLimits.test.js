import assert from "node:assert/strict";
import { it } from "node:test";
import { createLimiters } from "./rateLimits.js";
import { onSqlite } from "./testing/engines.js";
import { serverFor } from "./testing/forTest.js";

const TWICE = { limit: 2, windowMs: 3_600_000 };

const statusesOf = async (server, requests) => {
  const statuses = [];
  for (const [method, path, address] of requests) {
    statuses.push((await server.request(method, path, { headers: { "X-Forwarded-For": address } })).status);
  }
  return statuses;
};

const OFFICE = "192.0.2.1";
const HOME = "192.0.2.2";

onSqlite((newDatabase) => {
  it("counts only wrong programme codes, for the address that the proxy names", async (t) => {
    const server = await serverFor(t, newDatabase, {
      env: { TRUST_PROXY: "1" },
      rates: { wrongProgrammeCodes: TWICE },
    });
    const ask = (code, address = OFFICE) => ["GET", `/content?code=${code}`, address];
    const requests = [
      ...["DEMO", "DEMO", "DEMO", "A", "B", "C", "DEMO"].map((code) => ask(code)),
      ask("DEMO", `${HOME}, ${OFFICE}`),
      ask("DEMO", HOME),
    ];
    assert.deepEqual(await statusesOf(server, requests), [200, 200, 200, 404, 404, 429, 429, 429, 200]);
  });

  it("counts a retired code once, however many apps keep asking with it", async (t) => {
    const server = await serverFor(t, newDatabase, { rates: { wrongProgrammeCodes: TWICE } });
    const codes = ["OLD", "old", "%20OLD", "OLD", "DEMO", "GUESS", "ANOTHER", "DEMO"];
    const requests = codes.map((code) => ["GET", `/content?code=${code}`, OFFICE]);
    assert.deepEqual(await statusesOf(server, requests), [404, 404, 404, 404, 200, 404, 429, 429]);
  });

  it("says once that a proxy needs TRUST_PROXY", async (t) => {
    for (const [TRUST_PROXY, warnings] of [
      ["", 1],
      ["1", 0],
    ]) {
      const server = await serverFor(t, newDatabase, { env: { TRUST_PROXY } });
      const warned = () => server.logs.filter((line) => line.includes("TRUST_PROXY")).length;
      await server.request("GET", "/health");
      assert.equal(warned(), 0);
      await statusesOf(
        server,
        [OFFICE, HOME].map((address) => ["GET", "/health", address]),
      );
      assert.equal(warned(), warnings);
      assert.doesNotMatch(server.logs.join(""), /192\.0/);
    }
  });

  it("limits the anonymous routes, and ignores X-Forwarded-For without a trusted proxy", async (t) => {
    const rates = { newSessions: TWICE, feedback: TWICE, workshopLists: TWICE };
    const server = await serverFor(t, newDatabase, { rates });
    for (const route of [
      ["POST", "/sessions"],
      ["POST", "/feedback"],
      ["GET", "/workshops"],
    ]) {
      const requests = [OFFICE, OFFICE, HOME].map((address) => [...route, address]);
      assert.equal((await statusesOf(server, requests)).indexOf(429), 2);
    }
  });

  it("limits wrong expert codes", async (t) => {
    const server = await serverFor(t, newDatabase, { rates: { wrongExpertCodes: TWICE } });
    const closeCodes = [];
    for (const code of ["a", "b", "c"]) {
      const chat = await server.openSocket();
      chat.send({ type: "signIn", code });
      closeCodes.push(await chat.closed);
    }
    assert.deepEqual(closeCodes, [4401, 4401, 4429]);
  });

  it("gives a session ten sockets", async (t) => {
    const server = await serverFor(t, newDatabase);
    const { token } = await server.newParticipant();
    await Promise.all(Array.from({ length: 9 }, () => server.connect(token)));
    assert.equal(await (await server.openSocket(token)).closed, 4429);
  });
});

it("lets an address guess again when its wait is over", async (t) => {
  t.mock.timers.enable({ apis: ["Date"] });
  const { codes } = createLimiters({ codes: TWICE });
  t.after(codes.close);
  for (const code of ["A", "B"]) await codes.takeGuess(OFFICE, code);
  assert.equal(await codes.peek(OFFICE), 3600);
  t.mock.timers.tick(TWICE.windowMs);
  assert.equal(await codes.peek(OFFICE), 0);
});
