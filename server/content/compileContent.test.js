import assert from "node:assert/strict";
import { test } from "node:test";
import { fileURLToPath } from "node:url";
import fc from "fast-check";
import { compileContent } from "./compileContent.js";
import { errorsOf } from "./problems.js";
import { createEdition } from "./serving/edition.js";
import {
  compileWith,
  contentFolder,
  edited,
  JPEG,
  LEGAL_FILES,
  mp4,
  NOW,
  SOUND_FILES,
  sponsorFiles,
  writeFiles,
} from "./testing/contentFolder.js";

const sponsorWith = (more) => sponsorFiles("alpha", more);
const ABOUT = "sponsors/alpha/description.de.md";

// Each slip must give exactly one report, and it must match.
const SLIPS = {
  "a duplicate id": [
    edited("quiz.yaml", "id: q2", "id: q1"),
    /^error quiz.yaml:8 .*"q1" is already used in line 1/,
  ],
  "a code that differs only in case": [
    edited("programmes.yaml", "code: beta", "code: alpha"),
    /^error programmes.yaml:4 .*already used/,
  ],
  "a day with two units": [
    {
      "training/units.yaml": `${SOUND_FILES["training/units.yaml"]}- { week: 1, day: 2, title: T, task: T }`,
    },
    /^error training\/units.yaml:29 .*line 2/,
  ],
  "an unknown related keyword": [
    edited("glossary.yaml", "[apples]", "[aples]"),
    /^error glossary.yaml:4 There is no keyword with the id "aples"/,
  ],
  "an unknown video": [
    edited("training/units.yaml", "intro", "outro"),
    /^error training\/units.yaml:1 There is no video/,
  ],
  "an unknown sponsor": [
    { "programmes.yaml": `${SOUND_FILES["programmes.yaml"]}- { code: C1, sponsorId: gamma, chatHours: [] }` },
    /^error programmes.yaml:8 There is no sponsor/,
  ],
  "a misspelt key": [
    edited("glossary.yaml", "relatedIds", "relatedIDs"),
    /^error glossary.yaml:4 The key "relatedIDs" .*Known keys: .*relatedIds/,
  ],
  "a missing key": [
    edited("glossary.yaml", "  body: Text\n", ""),
    /^error glossary.yaml:5 "body" is missing/,
  ],
  "an empty text": [edited("glossary.yaml", "body: Text", "body:"), /^error glossary.yaml:8 "body" is empty/],
  "a key written twice": [
    edited("glossary.yaml", "body: Text", "body: Text\n  body: More"),
    /^error glossary.yaml:9 This key appears twice/,
  ],
  "a comma inside braces": [
    edited("glossary.yaml", "Macht wach.", "Wach, oder nicht"),
    /^error glossary.yaml:3 .*text with a comma/,
  ],
  "a tab as indent": [
    edited("glossary.yaml", "  body: Text", "\tbody: Text"),
    /^error glossary.yaml:8 .*a tab/,
  ],
  "a no-break space after a key": [
    edited("glossary.yaml", "id: caffeine", "id:\u00a0caffeine"),
    /^error glossary.yaml:1 .*no-break space/,
  ],
  "a colon in plain text": [
    edited("glossary.yaml", "body: Text", "body: Merke: trinken"),
    /^error glossary.yaml:8 .*"quotes"/,
  ],
  "emphasis at the start of plain text": [
    edited("glossary.yaml", "body: Text", "body: *Wichtig*"),
    /^error glossary.yaml:8 .*"quotes"/,
  ],
  "a colour without quotes": [
    sponsorWith("brandColor: #0B6E6B\n"),
    /^error sponsors\/alpha\/sponsor.yaml:4 "#0B6E6B" would be left out/,
  ],
  "text instead of a list": [
    edited("glossary.yaml", "[Obst]", "Obst"),
    /^error glossary.yaml:7 "aliases" must be a list/,
  ],
  "two correct answers": [
    edited("quiz.yaml", "Zero }", "Zero, correct: ja }"),
    /^error quiz.yaml:4 .*exactly one correct/,
  ],
  "an impossible time": [
    edited("programmes.yaml", "9:00", "25:00"),
    /^error programmes.yaml:3 "from" is "25:00", which is not a time/,
  ],
  "a date that can mean two days": [
    sponsorWith("offers:\n  - { title: A, text: B, validUntil: 01/12/2030 }\n"),
    /:5 .*not a date.*year-month-day/,
  ],
  "an unknown time zone": [
    edited("workshops.yaml", "capacity", "timeZone: Berlin\n  capacity"),
    /^error workshops.yaml:5 .*not a time zone/,
  ],
  "a workshop with a date and a weekday": [
    edited("workshops.yaml", "capacity", "date: 2027-05-05\n  capacity"),
    /^error workshops.yaml:1 .*either "date" or "every"/,
  ],
  "a time that the clocks skip": [
    edited("workshops.yaml", /every.*\n.*/, "date: 2027-03-28\n  time: 2:30"),
    /^error workshops.yaml:4 The clocks go forward/,
  ],
  "a holiday on the wrong weekday": [
    edited("workshops.yaml", "capacity", "except: [2027-01-13]\n  capacity"),
    /^error workshops.yaml:5 2027-01-13 is not on/,
  ],
  "a reference with a thousands separator": [
    edited("references.yaml", "400", "1.000"),
    /^error references.yaml:3 .*"1.000"/,
  ],
  "swapped references": [edited("references.yaml", "27", "99"), /^error references.yaml:5 .*swapped/],
  "an unsafe link in a field": [
    sponsorWith("legalLinks:\n  - { label: A, url: 'http://a.example' }\n"),
    /^error .*:5 .*not a link that the app may open/,
  ],
  "an unsafe link in Markdown": [
    { [ABOUT]: "Eins\n\n- [hier](javascript:alert(1))" },
    /^error .*description.de.md:3 "javascript:alert\(1\)"/,
  ],
  "an unsafe link in a table": [
    { [ABOUT]: "| a |\n|---|\n| [x][1] |\n\n[1]: ftp://a.example" },
    /^error .*description.de.md:3 "ftp:/,
  ],
  "a contact without an address": [
    sponsorWith("contacts:\n  - label: Service\n"),
    /^error .*:5 .*no way to get in touch/,
  ],
  "a text past the limit": [{ [ABOUT]: "a".repeat(50_001) }, /^error .*longer than 50,000 characters/],
  "a file that is not UTF-8": [
    { [ABOUT]: Buffer.from("Über", "latin1") },
    /^error .*description.de.md: .*UTF-8/,
  ],
  "a missing video file": [
    { "videos/intro.de.mp4": null },
    /^error videos\/videos.yaml:1 The video intro.de.mp4 is missing/,
  ],
  "a missing unit text": [
    { "training/week2-day3.de.md": null },
    /^error training\/week2-day3.de.md: The file is missing/,
  ],
  "a missing list, without blaming those that refer to it": [
    { "videos/videos.yaml": null },
    /^error videos\/videos.yaml: The file is missing/,
  ],
  "an emptied list": [{ "glossary.yaml": "" }, /^error glossary.yaml:1 The file is empty/],
  ...Object.fromEntries(
    Object.entries({
      "a cut video": mp4("pictures").subarray(0, -1),
      "a video without its pictures": mp4("").subarray(0, -8),
      "a video with overwritten tables": mp4("pictures").fill(0, 20, 40),
      "a video whose download stopped": mp4(Buffer.alloc(5000)),
      "a web page saved as a video": "<!doctype html><title>Not found</title>",
    }).map(([name, bytes]) => [
      name,
      [{ "videos/intro.en.mp4": bytes }, /^error videos\/intro.en.mp4: .*damaged/],
    ]),
  ),
  "a cut thumbnail": [
    { "videos/intro.de.jpg": JPEG.subarray(0, -2) },
    /^error videos\/intro.de.jpg: .*damaged/,
  ],
  "a certificate that nobody can earn": [
    edited("programmes.yaml", "  review", "  certificate: { minUnits: 29 }\n  review"),
    /^error programmes.yaml:7 .*from 1 to 28/,
  ],
  "a glossary without keywords": [{ "glossary.yaml": "[]" }, /^warning glossary.yaml: .*no keyword/],
  "no legal texts": [
    Object.fromEntries(Object.keys(LEGAL_FILES).map((name) => [name, null])),
    /^warning legal: .*missing: imprint, controller, data protection officer, accessibility statement/,
  ],
  "a script tag": [{ [ABOUT]: "Eins\n\n<script>alert(1)</script>" }, /^warning .*:3 .*is HTML/],
  "a remote image": [{ [ABOUT]: "![x](https://other.example/x.png)" }, /^warning .*:1 The picture/],
  "a missing translation": [
    edited("glossary.yaml", ", en: Caffeine", ""),
    /^warning glossary.yaml:2 The English text is missing/,
  ],
  "a missing English file": [{ "training/week1-day1.en.md": null }, /^warning training\/week1-day1.en.md/],
  "a missing English video": [{ "videos/intro.en.mp4": null }, /^warning .*intro.en.mp4/],
  "a workshop in the past": [
    edited("workshops.yaml", "every: Tuesday", "date: 2026-01-01"),
    /^warning workshops.yaml:1 .*no session in the future/,
  ],
  "a sponsor without a programme": [sponsorFiles("gamma"), /^warning sponsors\/gamma: No programme/],
};

test("a sound folder has no problems", (t) => {
  assert.deepEqual(compileWith(t).report, []);
});

for (const [name, [changes, expected]] of Object.entries(SLIPS)) {
  test(`reports ${name}`, (t) => {
    const { report, content } = compileWith(t, changes);
    assert.equal(report.length, 1, report.join("\n"));
    assert.match(report[0], expected);
    assert.equal(content === null, report[0].startsWith("error"));
  });
}

test("reports every problem at once, also several in one entry", (t) => {
  const { problems } = compileWith(t, {
    "glossary.yaml": "- id: Bad Id\n  term: A\n  bdy: B\n  relatedIds: [nothing]\n",
    ...edited("drinks.csv", "10.6,0,11", ",0,abc"),
    ...edited("workshops.yaml", "10", "zehn"),
  });
  assert.deepEqual(
    problems.map(({ file, line }) => `${file}:${line}`),
    [
      "drinks.csv:4",
      "drinks.csv:4",
      "glossary.yaml:1",
      "glossary.yaml:1",
      "glossary.yaml:3",
      "glossary.yaml:4",
      "workshops.yaml:5",
    ],
  );
});

test("values that look like numbers stay as written", (t) => {
  const { content } = compileWith(t, {
    ...edited("programmes.yaml", "ALPHA", "007"),
    ...sponsorWith("contacts:\n  - { label: 1.50, phone: 03023125100 }\n"),
  });
  assert.equal(content.programmes[0].code, "007");
  assert.equal(content.sponsors[0].contacts[0].phone, "03023125100");
  assert.equal(content.sponsors[0].contacts[0].label.de, "1.50");
});

test("a date reads the same however it is spelled", (t) => {
  for (const date of [
    "2030-12-31",
    "31.12.2030",
    "31/12/2030",
    "12/31/2030",
    "2030/12/31",
    "31. Dezember 2030",
  ]) {
    const { content } = compileWith(
      t,
      sponsorWith(`offers:\n  - { title: A, text: B, validUntil: ${date} }\n`),
    );
    assert.equal(content.sponsors[0].offers[0].validUntil, "2030-12-31", date);
  }
});

test("files saved with a byte order mark and Windows line ends read the same", (t) => {
  const resaved = Object.entries(SOUND_FILES)
    .filter(([name]) => /\.(yaml|md|csv|svg)$/.test(name))
    .map(([name, text]) => [name, `\uFEFF${text.replaceAll("\n", "\r\n")}`]);
  const folder = contentFolder(t);
  const { content } = compileContent(folder, NOW);
  writeFiles(folder, Object.fromEntries(resaved));
  assert.deepEqual(compileContent(folder, NOW).content, content);
});

test("any slip of the keyboard gives either servable content or an error with a remedy", async (t) => {
  const folder = contentFolder(t);
  const files = Object.keys(SOUND_FILES).filter((name) => /\.(yaml|csv|svg)$/.test(name));
  const typed = fc.constantFrom(
    "",
    ": ",
    "\n",
    "\n- ",
    "[]",
    "{}",
    '"',
    "*a",
    "&a ",
    "!",
    " #",
    "\t",
    ",",
    "? ",
    "<",
  );
  const slip = async (file, position, removed, text) => {
    const sound = SOUND_FILES[file];
    const start = Math.floor(position * sound.length);
    writeFiles(folder, { [file]: sound.slice(0, start) + text + sound.slice(start + removed) });
    const { content, problems } = compileContent(folder, NOW);
    writeFiles(folder, { [file]: sound });
    for (const { cause, remedy } of problems) assert.match(`${cause}|${remedy}`, /^(?!.*undefined).+\|.+$/s);
    if (content === null) return;
    const body = await createEdition(content, NOW).fileOf(content.programmes[0], "en").body("identity");
    assert.equal(JSON.parse(body).language, "en");
  };
  const positions = fc.nat(999).map((thousandths) => thousandths / 1000);
  await fc.assert(fc.asyncProperty(fc.constantFrom(...files), positions, fc.nat(25), typed, slip), {
    seed: 4,
    numRuns: 150,
  });
});

test("the shipped content is complete and has no errors", () => {
  const { content, problems } = compileContent(fileURLToPath(new URL("../../content", import.meta.url)));
  assert.deepEqual(errorsOf(problems), []);
  const least = {
    drinks: 200,
    glossary: 125,
    trainingUnits: 28,
    quizQuestions: 50,
    videos: 8,
    programmes: 2,
  };
  for (const [section, count] of Object.entries(least)) assert.ok(content[section].length >= count, section);
  assert.ok(content.sponsors.every(({ logoUrl }) => logoUrl?.startsWith("data:image/")));
  assert.ok(createEdition(content, new Date("2040-01-01")).sessions.length > 0);
});
