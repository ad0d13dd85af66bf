import assert from "node:assert/strict";
import { test } from "node:test";
import { contentFolder, edited, NOW, SOUND_FILES, sponsorFiles } from "../content/testing/contentFolder.js";
import { readSettings } from "../settings.js";
import { runAdmin } from "../testing/processes.js";
import { tempDir } from "../testing/tempDir.js";
import { checkReadiness } from "./checkReadiness.js";

const PUBLIC_URL = "https://drinks.example.org";
const REVIEW = "review: { by: Reviewer, on: 2026-12-01 }";
const programme = (fields) => ({ "programmes.yaml": `- { chatHours: [], ${fields} }` });
const READY = programme(`code: SÜD-1, sponsorId: alpha, ${REVIEW}`);

// Each gap must be the only thing to fix.
for (const [name, { files, env, experts = [{}] }, expected] of [
  ["a sample code", { files: programme(`code: demo, sponsorId: alpha, ${REVIEW}`) }, /sample code DEMO/],
  [
    "a sample sponsor",
    { files: { ...sponsorFiles("quellental"), ...programme(`code: A1, sponsorId: quellental, ${REVIEW}`) } },
    /sample sponsor/,
  ],
  [
    "a half-edited copy of a sample",
    { files: { "sponsors/alpha/description.en.md": "Musterkasse Nord pays." } },
    /sponsors\/alpha still holds/,
  ],
  ["a sample's legal text", { files: { "legal/imprint.de.md": "Beispielwerk GmbH" } }, /legal\/imprint/],
  [
    "a sample's workshop link",
    { files: edited("workshops.yaml", "meet.", "quellental.") },
    /workshops.yaml still/,
  ],
  ["a missing legal text", { files: { "legal/controller.de.md": null } }, /missing: controller/],
  ["no review", { files: { "programmes.yaml": SOUND_FILES["programmes.yaml"] } }, /no review for ALPHA\./],
  [
    "no workshop ahead",
    { files: edited("workshops.yaml", "every: Tuesday", "date: 2027-01-05") },
    /No workshop/,
  ],
  ["a content error", { files: edited("drinks.csv", "10.6", "viel") }, /drinks.csv, row 4/],
  ["no expert", { experts: [] }, /no expert/],
  ["no PUBLIC_URL", { env: { PUBLIC_URL: "" } }, /PUBLIC_URL/],
  ["a PUBLIC_URL without HTTPS", { env: { PUBLIC_URL: "http://drinks.example.org" } }, /PUBLIC_URL/],
]) {
  test(`is not ready with ${name}`, (t) => {
    const settings = readSettings({
      PUBLIC_URL,
      CONTENT_DIR: contentFolder(t, { ...READY, ...files }),
      ...env,
    });
    const { isReady, report } = checkReadiness({ settings, experts, now: NOW });
    assert.equal(isReady, false);
    assert.match(report, expected);
    assert.match(report, /\n {2}Fix: .*1 to fix/s);
  });
}

test("the command fails until all is well, and then names the poster", async (t) => {
  const env = { PUBLIC_URL, DATA_DIR: tempDir(), CONTENT_DIR: contentFolder(t, READY) };
  assert.equal((await runAdmin(env, "check")).status, 1);
  await runAdmin(env, "expert", "add", "Expert");
  const { status, stdout } = await runAdmin(env, "check");
  assert.equal(status, 0);
  assert.ok(stdout.endsWith(`${PUBLIC_URL}/join/S%C3%9CD-1/poster\n`), stdout);
});

test("every sample that ships is recognised", () => {
  const { report } = checkReadiness({ settings: readSettings({}), experts: [], now: NOW });
  for (const name of ["code DEMO", "code MUSTER", "Quellental", "Musterkasse", "workshops.yaml"]) {
    assert.ok(report.includes(name), name);
  }
  assert.equal(report.match(/^legal\//gm).length, 4);
});
