import { chromium } from "playwright-core";
import { findChromium } from "../../scripts/chromium.js";

export const launchBrowser = () =>
  chromium.launch({
    executablePath: findChromium(),
    args: [
      "--disable-gpu",
      "--disable-quic",
      "--disable-background-networking",
      "--disable-component-update",
      "--disable-sync",
    ],
  });

const PHONE = { width: 390, height: 844 };
export const SMALL_PHONE = { width: 320, height: 568 };

/**
 * A page in a browser profile of its own, like a new phone in Berlin. `time` starts a fake clock there,
 * `textScale` sets the browser's text size, and the rest goes to Playwright's newContext.
 */
export const newDevice = async (browser, { time, textScale, ...options } = {}) => {
  const context = await browser.newContext({
    viewport: PHONE,
    locale: "en-GB",
    timezoneId: "Europe/Berlin",
    serviceWorkers: "block",
    ...options,
  });
  context.setDefaultTimeout(20_000);
  if (time) await context.clock.install({ time: new Date(time) });
  const page = await context.newPage();
  if (textScale) {
    const session = await context.newCDPSession(page);
    await session.send("Page.setFontSizes", { fontSizes: { standard: 16 * textScale } });
  }
  return page;
};
