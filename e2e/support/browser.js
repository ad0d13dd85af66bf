import { chromium } from "playwright-core";
import { findChromium } from "../../scripts/chromium.js";
import { PATIENCE_MS } from "../../server/testing/eventually.js";

export const LAUNCH = {
  executablePath: findChromium(),
  args: [
    "--disable-gpu",
    "--disable-quic",
    "--disable-background-networking",
    "--disable-component-update",
    "--disable-sync",
  ],
};

export const launchBrowser = () => chromium.launch(LAUNCH);

/** A Wednesday morning, inside both sample programmes' chat hours. */
export const NOW = "2027-01-06T10:30:00+01:00";

export const DEVICE = { viewport: { width: 390, height: 844 }, locale: "en-GB", timezoneId: "Europe/Berlin" };
export const SMALL_PHONE = { width: 320, height: 568 };

/**
 * A page in a browser profile of its own, like a new phone in Berlin. `time` starts a fake clock there,
 * `textScale` sets the browser's text size, and the rest goes to Playwright's newContext.
 */
export const newDevice = async (browser, { time, textScale, ...options } = {}) => {
  const context = await browser.newContext({
    ...DEVICE,
    serviceWorkers: "block",
    ...options,
  });
  context.setDefaultTimeout(PATIENCE_MS);
  if (time) await context.clock.install({ time: new Date(time) });
  const page = await context.newPage();
  if (textScale) {
    const session = await context.newCDPSession(page);
    await session.send("Page.setFontSizes", { fontSizes: { standard: 16 * textScale } });
  }
  return page;
};
