import assert from "node:assert/strict";
import { it } from "node:test";
import Papa from "papaparse";
import { unguardText } from "../../core/csv/writeTable.js";
import { onBothEngines } from "../testing/engines.js";
import { newEnv, serverFor } from "../testing/forTest.js";
import { runAdmin } from "../testing/processes.js";

const lastLine = (text) => text.trimEnd().split("\n").at(-1);

onBothEngines((newDatabase) => {
  it("adds, lists and revokes a code, whose open socket is then closed", async (t) => {
    const server = await serverFor(t, newDatabase);
    const admin = (...args) => runAdmin(server.env, "expert", ...args);
    const code = lastLine((await admin("add", "Kim Ö.")).stdout);
    const [kim, other] = [
      await server.signInExpert(code),
      await server.signInExpert(await server.addExpert()),
    ];

    const [listed, again, unknown] = await Promise.all([
      admin("list"),
      admin("add", "Kim Ö."),
      admin("revoke", "Kim"),
    ]);
    assert.match(listed.stdout, /^Kim Ö\.\t\S+\nExpert\t\S+\n$/);
    assert.deepEqual([again.status, again.stdout, unknown.status], [1, "", 1]);
    assert.match(again.stderr, /already has a code/);

    assert.equal((await admin("revoke", "Kim Ö.")).status, 0);
    assert.equal(await kim.closed, 4401);
    await assert.rejects(server.signInExpert(code), /invalidCode/);
    assert.equal((await other.history("any")).type, "history");
  });

  it("lists a workshop's nicknames, and exports feedback without formulas", async (t) => {
    const server = await serverFor(t, newDatabase, { time: "2027-01-06T12:00Z" });
    for (const nickname of ["Zoe", "Änne", "Zoe"])
      await server.book(await server.newSession(), "sugar", nickname);
    const texts = ["=1+1", 'Gut, "süß";\nkalt'];
    for (const text of texts) await server.request("POST", "/feedback", { body: { rating: 4, text } });

    const [workshops, nicknames, unknown, feedback] = await Promise.all(
      ["workshop list", "workshop nicknames sugar", "workshop nicknames salt", "feedback export"].map(
        (line) => runAdmin(server.env, ...line.split(" ")),
      ),
    );
    assert.equal(workshops.stdout, "sugar\t2099-03-10 12:00 Europe/Berlin\t3\tZucker\n");
    assert.equal(nicknames.stdout, "Änne\nZoe\nZoe\n");
    assert.deepEqual([unknown.status, unknown.stdout], [1, ""]);

    const { data } = Papa.parse(feedback.stdout, { header: true, skipEmptyLines: true });
    assert.deepEqual(data.map(({ text }) => unguardText(text)).sort(), texts);
    assert.deepEqual(
      data.find(({ text }) => text.includes("1+1")),
      { date: "2027-01-06", rating: "4", text: "'=1+1" },
    );
  });

  it("runs several times at once on a database that does not exist yet", async () => {
    const env = await newEnv(newDatabase);
    const runs = await Promise.all(["A", "B", "C"].map((name) => runAdmin(env, "expert", "add", name)));
    for (const { stdout, stderr } of runs) assert.match(lastLine(stdout), /^[0-9a-f]{32}$/, stderr);
  });
});

it("explains itself with --help", async () => {
  const { status, stdout } = await runAdmin({}, "--help");
  assert.equal(status, 0);
  assert.match(stdout, /expert.*workshop.*feedback/s);
});
