import assert from "node:assert/strict";
import { once } from "node:events";
import { readdirSync } from "node:fs";
import path from "node:path";
import { test } from "node:test";
import { setTimeout as sleep } from "node:timers/promises";
import { createHandler } from "../http/createHandler.js";
import { createLimiters, RATES } from "../rateLimits.js";
import { readSettings } from "../settings.js";
import { openContent } from "./openContent.js";
import { contentFolder, edited, mp4, NOW, scratchFolder, writeFiles } from "./testing/contentFolder.js";

const serve = async (
  t,
  { contentDir = contentFolder(t), dataDir = scratchFolder(t), now = () => NOW } = {},
) => {
  const errors = [];
  const logger = { info: () => {}, error: (details) => errors.push(details) };
  const content = await openContent({ contentDir, dataDir, logger, now });
  const shared = { content, logger, settings: readSettings({}), limiters: createLimiters(RATES) };
  const server = createHandler(shared).app.listen(0, "127.0.0.1");
  await once(server, "listening");
  t.after(() => {
    server.close().closeAllConnections();
    return content.close();
  });
  const get = (url, headers) => fetch(`http://127.0.0.1:${server.address().port}${url}`, { headers });
  const file = async (query = "code=ALPHA") => (await get(`/content?${query}`)).json();
  return { content, contentDir, dataDir, errors, get, file };
};

const eventually = async (isReached) => {
  for (let tries = 0; !(await isReached()); tries++) {
    assert.ok(tries < 600, "the change was never noticed");
    await sleep(50);
  }
};

test("serves the content file in the language asked for", async (t) => {
  const { file, content } = await serve(t);
  const english = await file("code=ALPHA&lang=en");
  assert.deepEqual(english.programme, {
    code: "ALPHA",
    sponsorId: "alpha",
    weeks: 4,
    timeZone: "Europe/Berlin",
    chatHours: [{ weekday: 1, from: "09:00", to: "24:00" }],
    review: null,
    certificate: null,
  });
  const { logoUrl, ...sponsor } = english.sponsor;
  assert.match(logoUrl, /^data:image\/svg\+xml;base64,/);
  assert.deepEqual(sponsor, {
    id: "alpha",
    name: "Kasse alpha",
    description: "About alpha",
    contactText: "Call us",
    brandColor: null,
    offers: [],
    questions: [],
    contacts: [],
    legalLinks: [],
  });
  assert.deepEqual(english.trainingUnits[8], {
    week: 2,
    day: 2,
    title: "Titel",
    body: "en 2.2",
    videoId: "intro",
    task: "Aufgabe",
  });
  assert.deepEqual(english.glossary[1], {
    id: "caffeine",
    term: "Caffeine",
    letter: "C",
    body: "Wakes you up.",
    relatedIds: ["apples"],
    aliases: ["Koffein"],
  });
  assert.deepEqual(english.videos, [
    {
      id: "intro",
      title: "Intro",
      durationSec: 10,
      url: "/media/intro.en.mp4",
      thumbUrl: "/media/intro.en.jpg",
      isSilent: true,
      captions: [
        { fromSec: 0, toSec: 4, text: "Hello" },
        { fromSec: 4, toSec: 9.5, text: "Ende" },
      ],
    },
  ]);
  assert.deepEqual(english.references.caffeineDayMg, { value: 400, source: "Source" });

  const german = await file("code=ALPHA&lang=fr");
  assert.equal(german.language, "de");
  assert.deepEqual(
    german.glossary.map(({ letter }) => letter),
    ["A", "K"],
  );
  assert.deepEqual(german.quizQuestions[0], {
    id: "q1",
    level: 1,
    text: "Frage",
    options: ["Null", "Eins"],
    correctIndex: 1,
    tip: "Tipp 1",
    tipAlsoAnswers: [],
  });
  assert.deepEqual(content.tips("en"), ["Tip 1", "Tip 2", "Tip 3", "Tip 4", "Tip 5"]);
  assert.deepEqual(content.programmes()[1], { code: "BETA", timeZone: "Europe/Berlin", chatHours: [] });
});

test("German stands in for missing translations", async (t) => {
  const contentDir = contentFolder(t, {
    ...edited("glossary.yaml", ", en: Caffeine", ""),
    "sponsors/alpha/description.en.md": null,
    "videos/intro.en.mp4": null,
  });
  const { glossary, sponsor, videos } = await (await serve(t, { contentDir })).file("code=ALPHA&lang=en");
  assert.deepEqual(
    [glossary[1].term, sponsor.description, videos[0].url],
    ["Koffein", "Über alpha", "/media/intro.de.mp4"],
  );
});

test("a code ignores case and spaces, and gets nothing of another programme", async (t) => {
  const { file, content } = await serve(t);
  assert.doesNotMatch(JSON.stringify(await file("code=%20alpha+")), /beta/i);
  assert.doesNotMatch(JSON.stringify(await file("code=Beta")), /alpha/i);
  assert.deepEqual([" beta ", "gamma", undefined, ["beta"]].map(content.hasCode), [
    true,
    false,
    false,
    false,
  ]);
});

test("an unknown code gets 404", async (t) => {
  const { get } = await serve(t);
  for (const query of ["", "?code=", "?code=GAMMA", "?code=__proto__", "?code=%E0%A4%A"]) {
    const response = await get(`/content${query}`);
    assert.deepEqual([response.status, (await response.json()).error], [404, "unknownCode"]);
  }
});

test("every encoding has the same text, and the ETag spares a second download", async (t) => {
  const { get } = await serve(t);
  const texts = new Set();
  for (const [accepted, encoding] of [
    ["gzip, deflate, br", "br"],
    ["br;q=0, gzip;q=0.5", "gzip"],
    ["identity", null],
  ]) {
    const response = await get("/content?code=ALPHA", { "Accept-Encoding": accepted });
    assert.equal(response.headers.get("Content-Encoding"), encoding);
    texts.add(await response.text());
  }
  assert.equal(texts.size, 1);

  const known = { "If-None-Match": (await get("/content?code=ALPHA")).headers.get("ETag") };
  const statusOf = async (query) => (await get(`/content?${query}`, known)).status;
  assert.deepEqual(
    await Promise.all(["code=ALPHA", "code=ALPHA&lang=en", "code=BETA"].map(statusOf)),
    [304, 200, 200],
  );
});

test("the schedule moves on with the clock, and its link stays out of the file", async (t) => {
  let now = NOW;
  const { file, content } = await serve(t, { now: () => now });
  assert.equal((await file()).workshops[0].id, "desk-2027-01-12");
  now = new Date("2027-09-01T00:00:00Z");
  const session = { id: "desk-2027-09-07", startsAt: "2027-09-07T10:15:00.000Z", capacity: 10 };
  assert.deepEqual((await file()).workshops[0], { ...session, topic: "Schreibtisch", joinInfo: "Online" });
  assert.deepEqual(content.workshops()[0], {
    ...session,
    topic: { de: "Schreibtisch", en: "Desk" },
    joinInfo: { de: "Online", en: "Online" },
    link: "https://meet.example/registrants",
  });
});

test("a saved edit goes live, and a broken one does not, even after a restart", async (t) => {
  const first = await serve(t);
  const { contentDir, dataDir } = first;
  const colaSugar = async ({ file }) => (await file()).drinks[2].sugarG100;
  const known = { "If-None-Match": (await first.get("/content?code=ALPHA")).headers.get("ETag") };

  writeFiles(contentDir, edited("drinks.csv", "10.6", "10.7"));
  await eventually(async () => (await colaSugar(first)) === 10.7);
  assert.equal((await first.get("/content?code=ALPHA", known)).status, 200);

  writeFiles(contentDir, edited("drinks.csv", "10.6", "viel"));
  await eventually(() => first.errors.length > 0);
  assert.deepEqual(first.errors[0], { places: [{ file: "drinks.csv", line: 4 }] });
  assert.equal(await colaSugar(first), 10.7);
  await first.content.close();

  const second = await serve(t, { contentDir, dataDir });
  assert.equal(await colaSugar(second), 10.7);
  writeFiles(contentDir, edited("drinks.csv", "10.6", "4"));
  await eventually(async () => (await colaSugar(second)) === 4);
});

test("the last good video plays through a refused edit and a restart, and old copies go", async (t) => {
  const first = await serve(t, { dataDir: path.join(scratchFolder(t), ".local") });
  const { contentDir, dataDir } = first;
  const plays = async ({ get }, pictures) =>
    (await (await get("/media/intro.de.mp4")).text()).endsWith(pictures);

  for (const [index, refused] of [mp4("half").subarray(0, -2), null].entries()) {
    writeFiles(contentDir, { "videos/intro.de.mp4": refused });
    await eventually(() => first.errors.length > index);
    assert.ok(await plays(first, "deutsch"));
  }
  await first.content.close();

  const second = await serve(t, { contentDir, dataDir });
  assert.ok(await plays(second, "deutsch"));
  for (const pictures of ["second cut", "third cut"]) {
    writeFiles(contentDir, { "videos/intro.de.mp4": mp4(pictures) });
    await eventually(() => plays(second, pictures));
  }
  const copies = readdirSync(dataDir, { recursive: true }).filter((name) => name.endsWith("intro.de.mp4"));
  assert.equal(copies.length, 2);
});

test("the legal texts need no code, and come with the content file too", async (t) => {
  const contentDir = contentFolder(t, { "legal/controller.en.md": null, "legal/accessibility.de.md": null });
  const { get, file } = await serve(t, { contentDir });
  const legal = await (await get("/legal?lang=en")).json();
  assert.deepEqual(legal, {
    imprint: "imprint en",
    controller: "controller de",
    dataProtectionOfficer: "data-protection-officer en",
    accessibility: null,
  });
  assert.deepEqual((await file("code=ALPHA&lang=en")).legal, legal);
  assert.equal((await (await get("/legal")).json()).imprint, "imprint de");
});

test("servers that start together share one data folder", async (t) => {
  const folders = { contentDir: contentFolder(t), dataDir: scratchFolder(t) };
  const servers = await Promise.all([serve(t, folders), serve(t, folders), serve(t, folders)]);
  assert.deepEqual(
    servers.flatMap(({ errors }) => errors),
    [],
  );
  assert.equal(readdirSync(folders.dataDir, { recursive: true }).length, 6);
});

test("broken content without an earlier good one refuses to start, and says why", async (t) => {
  const contentDir = contentFolder(t, edited("drinks.csv", "10.6", ""));
  await assert.rejects(serve(t, { contentDir }), /drinks.csv, row 4\n {2}sugar_g_100ml is empty/);
});

test("content is served even if its copy cannot be saved", async (t) => {
  const contentDir = contentFolder(t);
  const { file, errors } = await serve(t, { contentDir, dataDir: path.join(contentDir, "drinks.csv") });
  assert.equal((await file()).sponsor.id, "alpha");
  assert.equal(errors.length, 1);
});

test("media are served in ranges, and nothing else in the folder is", async (t) => {
  const { get } = await serve(t, { contentDir: contentFolder(t, { "videos/draft.de.mp4": "draft" }) });
  const part = await get("/media/intro.de.mp4", { Range: "bytes=4-7" });
  assert.deepEqual(
    [part.status, part.headers.get("Content-Type"), await part.text()],
    [206, "video/mp4", "ftyp"],
  );

  const beyond = await get("/media/intro.de.mp4", { Range: "bytes=500-" });
  assert.deepEqual([beyond.status, (await beyond.json()).error], [416, "rangeNotSatisfiable"]);

  for (const name of ["videos.yaml", "draft.de.mp4", "..%2Fprogrammes.yaml", ""]) {
    const response = await get(`/media/${name}`);
    assert.deepEqual([response.status, (await response.json()).error], [404, "notFound"], name);
  }
});
