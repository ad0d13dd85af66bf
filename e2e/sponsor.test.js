import assert from "node:assert/strict";
import { test } from "node:test";
import { contentFolder, sponsorFiles, svg, writeFiles } from "../server/content/testing/contentFolder.js";
import { eventually } from "../server/testing/eventually.js";
import { expectAccessible } from "./support/accessibility.js";
import { openApp, openJoinedApp } from "./support/app.js";
import { SMALL_PHONE } from "./support/browser.js";
import { byId, expectCount, expectShown, expectText, fill, join, tap } from "./support/steps.js";

const ELSEWHERE = "https://elsewhere.invalid";

/** Waits until the logo is drawn, and gives its address. */
const drawnLogo = (page) =>
  eventually(async () => {
    const { src, naturalWidth } = await byId(page, "sponsor-logo")
      .locator("img")
      .evaluate(({ src, naturalWidth }) => ({ src, naturalWidth }));
    assert.ok(naturalWidth > 0);
    return src;
  });

const expectInitials = async (page, initials) => {
  await expectText(page, "sponsor-logo", initials);
  assert.equal(await byId(page, "sponsor-logo").locator("img").count(), 0);
};

// A scrolling page hides what sticks out sideways, so the text itself is measured.
const expectFitsAndAccessible = async (page) => {
  await expectAccessible(page);
  const cutOff = await page.locator("[dir=auto]:not([inert] *)").evaluateAll((texts) =>
    texts
      .filter((text) => {
        const range = document.createRange();
        range.selectNodeContents(text);
        return range.getBoundingClientRect().right > window.innerWidth;
      })
      .map((text) => text.textContent),
  );
  assert.deepEqual(cutOff, []);
};

const restartAtSponsor = async (page) => {
  await page.reload();
  await tap(page, "open-sponsor");
};

/** Lets the app receive a sponsor that the server would refuse to serve. */
const serveSponsor = async (page, changes) => {
  await page.unrouteAll({ behavior: "ignoreErrors" });
  await page.route("**/content?*", async (route) => {
    const content = await (await fetch(route.request().url())).json();
    await route.fulfill({ json: { ...content, sponsor: { ...content.sponsor, ...changes } } });
  });
};

test("the whole page is there on its first opening without a server, and every link asks first", async (t) => {
  const { page, server, requests } = await openApp(t);
  await fill(page, "programme-code", "DEMO");
  await tap(page, "join");
  await expectText(page, "funded-by", "Funded by Quellental Beispielkasse");
  await tap(page, "consent-continue");
  await expectText(page, "open-sponsor", /Funded by Quellental Beispielkasse/);
  await server.stop();

  await tap(page, "open-sponsor");
  assert.match(await drawnLogo(page), /^data:image\/svg/);
  await page.getByRole("heading", { name: "Health starts with the everyday" }).waitFor();
  await page.getByRole("row", { name: "Nutrition 8 weeks 100%" }).waitFor();
  await expectText(page, "sponsor-privacy", /What your insurer sees.*Nothing\./);
  await expectText(page, "sponsor-contact", /Customer service.*Mon–Fri 8:00–20:00.*\+49 30 23125 100/);
  await expectCount(page, "sponsor-offer", 3);
  await byId(page, "offer-picture").last().scrollIntoViewIfNeeded();
  await eventually(async () => {
    const widths = await byId(page, "offer-picture")
      .locator("img")
      .evaluateAll((all) => all.map((one) => one.naturalWidth));
    assert.deepEqual(widths, [800, 800, 800]);
  });
  await page.setViewportSize(SMALL_PHONE);
  await eventually(async () => {
    const { y, height } = await page.getByRole("heading", { name: "Your bottle for work" }).boundingBox();
    assert.ok(y + height <= SMALL_PHONE.height, "the first offer needs scrolling");
  });
  await tap(page, "sponsor-question");
  await expectText(page, "sponsor-answer", /are free for you/);
  await expectFitsAndAccessible(page);

  await page.evaluate(() => {
    window.opened = [];
    window.open = (...args) => window.opened.push(args);
  });
  for (const [name, address] of [
    [/\+49\s30\s23125\s100/, "+493023125100"],
    ["service@quellental.example", "service@quellental.example"],
    ["our list of courses", "https://www.quellental.example/kurse"],
  ]) {
    await page.getByRole("link", { name }).press("Enter");
    await expectText(page, "link-address", address);
    await tap(page, "dialog-cancel");
  }
  await tap(page, "open-offer");
  await expectAccessible(page);
  await tap(page, "open-link");
  await eventually(async () =>
    assert.deepEqual(await page.evaluate(() => window.opened), [
      ["https://www.quellental.example/trinkflasche", "_blank", "noopener,noreferrer"],
    ]),
  );
  assert.ok(requests.every((request) => request.method() === "GET"));
  await server.start();
});

for (const [code, locale, name] of [
  ["DEMO", "de-DE", "Quellental Beispielkasse"],
  ["MUSTER", "en-GB", "Musterkasse Nord"],
]) {
  test(`${code} shows its own sponsor, and fits 320 px at 200 % text`, async (t) => {
    const { page } = await openJoinedApp(t, {
      joining: { code },
      locale,
      viewport: SMALL_PHONE,
      textScale: 2,
    });
    await tap(page, "open-sponsor");
    await expectText(page, "sponsor-name", name);
    await drawnLogo(page);
    await expectCount(page, "sponsor-tel", 1);
    await expectFitsAndAccessible(page);
  });
}

test("a script tag, a javascript: link, a remote image and a hostile SVG do nothing and cause no request", async (t) => {
  // Without the server's content security policy, which phones do not have either.
  const { page, server, requests } = await openApp(t, { bypassCSP: true });
  await page.context().route(
    (url) => url.origin !== server.url || url.pathname === "/leak",
    (route) => route.abort(),
  );
  const script = "top.wasRun=true";
  const hostileSvg = svg(
    `<script>${script}</script><style>@import url(${ELSEWHERE}/style);</style><path d="M0 0h9v9z"/>` +
      `<image href="${ELSEWHERE}/picture"/><image href="${server.url}/leak"/>`,
    `onload="${script}"`,
  );
  const markdown = [
    `<script>${script}</script>`,
    `<img src="${ELSEWHERE}/tag" onerror="${script}">`,
    `[Tap me](javascript:${script}), [or me](http://elsewhere.invalid), <a href="javascript:${script}">or me</a>`,
    `![A lake](${ELSEWHERE}/lake.png) ![](/leak)`,
  ].join("\n\n");
  await serveSponsor(page, {
    logoUrl: `data:image/svg+xml;base64,${btoa(hostileSvg)}`,
    brandColor: `url(${ELSEWHERE}/colour)`,
    description: markdown,
    contactText: markdown.replaceAll(ELSEWHERE, ""),
    offers: [
      { title: "Offer", text: markdown, pictureUrl: `${ELSEWHERE}/offer.png`, url: `javascript:${script}` },
    ],
    questions: [{ question: "Why?", answer: markdown }],
    contacts: [{ label: "Service", url: `javascript:${script}` }],
    legalLinks: [{ label: "Small print", url: `javascript:${script}` }],
  });
  await join(page);
  await tap(page, "open-sponsor");
  await drawnLogo(page);
  await tap(page, "sponsor-question");
  await expectText(page, "sponsor-description", /<script>top.wasRun=true<\/script>.*Tap me.*A lake/);
  await byId(page, "sponsor-description")
    .getByText("Tap me")
    .click({ position: { x: 10, y: 10 } });

  assert.equal(await page.getByRole("link").count(), 0);
  assert.equal(await page.getByRole("button", { name: /Offer|Service|Small print/ }).count(), 0);
  assert.equal(await page.locator("#root :is(script, a, iframe, img:not([src^='data:']))").count(), 0);
  await expectCount(page, "link-address", 0);
  assert.equal(await page.evaluate(() => window.wasRun), undefined);

  await serveSponsor(page, { name: "Ferne Kasse", logoUrl: `${ELSEWHERE}/logo.png` });
  await restartAtSponsor(page);
  await expectInitials(page, "FK");

  await serveSponsor(page, { name: "Kaputte Kasse", logoUrl: "data:image/png;base64,AAAA" });
  await restartAtSponsor(page);
  await expectInitials(page, "KK");

  const leaks = requests.map((request) => request.url()).filter((url) => /\.invalid|\/leak/.test(url));
  assert.deepEqual(leaks, []);
  assert.ok(server.logs.every((line) => !line.includes('"status":404')));
});

test("saved edits reach the app at its next start: logo, text, colour and offers", async (t) => {
  const folder = contentFolder(t);
  const { page, server } = await openJoinedApp(t, {
    env: { CONTENT_DIR: folder },
    joining: { code: "ALPHA" },
  });
  const saveAndRestart = async (description, files) => {
    writeFiles(folder, { ...files, "sponsors/alpha/description.en.md": description });
    await eventually(async () => {
      const { sponsor } = await (await fetch(`${server.url}/content?code=ALPHA&lang=en`)).json();
      assert.equal(sponsor.description, description);
    });
    await restartAtSponsor(page);
    await expectText(page, "sponsor-description", description);
  };
  await tap(page, "open-sponsor");
  await expectText(page, "sponsor-description", "About alpha");
  const oldLogo = await drawnLogo(page);

  await saveAndRestart("A new look", {
    ...sponsorFiles(
      "alpha",
      `brandColor: "#FFFFF0"
offers:
  - { title: Ended yesterday, text: Gone, validUntil: 2027-01-05 }
  - { title: Ends today, text: Still here, validUntil: 2027-01-06 }
`,
    ),
    "sponsors/alpha/logo.svg": svg('<circle cx="4" cy="4" r="4"/>'),
  });
  const newLogo = await drawnLogo(page);
  assert.notEqual(newLogo, oldLogo);
  assert.match(atob(newLogo.split(",")[1]), /<circle/);
  await expectCount(page, "sponsor-offer", 1);
  await expectShown(page, "Ends today");
  await expectAccessible(page);

  await page.clock.fastForward("24:00:00");
  await expectCount(page, "sponsor-offer", 0);

  await saveAndRestart("No logo", {
    "sponsors/alpha/logo.svg": null,
    "sponsors/alpha/sponsor.yaml": `name: Alpha Kasse
contactText: Call us
brandColor: "#000010"
offers: [{ title: Later, text: Soon, validUntil: 2030-01-01 }]
`,
  });
  await expectInitials(page, "AK");
  await expectAccessible(page);
});
