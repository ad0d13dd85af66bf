import { html, raw } from "../html.js";
import { fitted, logoOf, paperStyleOf } from "./letterhead.js";

// Sizes are in cqw, hundredths of the sheet's width, since each platform's printer scales millimetres its own way.
// The name is set in a font of the device, which has the letters of every name and needs no request.
const STYLE = raw(`<style>
  @page { size: A4; margin: 0; }
  * { box-sizing: border-box; margin: 0; }
  body { container-type: inline-size; color: var(--text); font-family: InterRegular, system-ui, sans-serif;
    font-synthesis: none; overflow-wrap: anywhere; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  h1, h2, dd, .overline, .initials, .count { font-family: InterBold, system-ui, sans-serif; font-weight: 700; }
  main { position: relative; display: flex; flex-direction: column; align-items: center;
    justify-content: space-between; height: 141cqw; padding: 12cqw 11cqw 22cqw; overflow: hidden;
    font-size: 2cqw; line-height: 1.45; text-align: center; }
  .frame { position: absolute; inset: 0; z-index: -1; width: 100%; }
  .logo { height: 10cqw; max-width: 40cqw; object-fit: contain; }
  .initials { color: var(--accent); font-size: 7cqw; }
  .overline { color: var(--muted); font-size: 1.8cqw; letter-spacing: 0.2em; text-transform: uppercase; }
  h1 { color: var(--accent); font-size: 5.2cqw; letter-spacing: -0.03em; }
  .name { padding-bottom: 1.4cqw; margin-bottom: 1.8cqw; border-bottom: 0.15cqw solid var(--accent);
    font: 6cqw/1.2 Georgia, "Noto Serif", serif; }
  .statement { font-size: 2.3cqw; white-space: pre-line; }
  .facts { display: flex; align-items: center; gap: 4cqw; }
  .ring { flex: none; width: 21cqw; }
  section, dl, footer { width: 100%; }
  dl { display: grid; grid-template-columns: auto 1fr; font-size: 1.8cqw; text-align: left; }
  dt, dd { padding: 1.1cqw 0; border-top: 0.1cqw solid #D1D5DB; }
  dt { padding-right: 2cqw; white-space: nowrap; }
  dl > :first-of-type { border: 0; }
  dt, footer { color: var(--muted); }
  footer { font-size: 1.7cqw; text-align: left; }
  .signing { display: grid; grid-template-columns: 1fr 2fr; column-gap: 5cqw; margin-top: 4cqw; }
  .date { grid-column: 1 / -1; padding-bottom: 0.4cqw; color: var(--text); font-size: 2cqw; }
  .line { padding-top: 0.5cqw; border-top: 0.1cqw solid var(--muted); }
</style>`);

export const WAVES = [
  { opacity: 0.16, d: "M0 250c40-16 70 12 110 4s60-14 90-6v34H0z" },
  { opacity: 0.35, d: "M0 254c40 12 70-8 110-2s60 8 90-2v32H0z" },
  { opacity: 1, d: "M0 262c40-12 70 6 110 2s60-10 90-3v21H0z" },
];

// Drawn, not a background, so that a printer set to skip backgrounds keeps it.
const FRAME = html`
  <svg class="frame" viewBox="0 0 200 282" aria-hidden="true">
    <clipPath id="sheet"><rect x="9" y="9" width="182" height="264" rx="7" /></clipPath>
    <g clip-path="url(#sheet)" fill="var(--brand)">
      <g fill="none" stroke="var(--wash)">
        <circle cx="191" cy="9" r="14" stroke-width="9" />
        <circle cx="191" cy="9" r="28" stroke-width="5" />
        <circle cx="191" cy="9" r="40" stroke-width="2" />
      </g>
      ${WAVES.map(({ d, opacity }) => html`<path d="${d}" opacity="${opacity}" />`)}
    </g>
    <rect x="9" y="9" width="182" height="264" rx="7" fill="none" stroke="var(--brand)" stroke-width=".6" />
  </svg>
`;

/** One stroke for each unit. The done ones come first, so that it does not show which were left out. */
const ring = ({ doneCount, unitCount }, caption) => html`
  <svg class="ring" viewBox="-50 -50 100 100" text-anchor="middle" aria-hidden="true">
    <circle r="35" fill="var(--wash)" />
    ${Array.from(
      { length: unitCount },
      (_, index) =>
        html`<rect
          x="-2.4"
          y="-49"
          width="4.8"
          height="10"
          rx="2.4"
          transform="rotate(${(index * 360) / unitCount})"
          fill="${index < doneCount ? "var(--accent)" : "#E5E7EB"}"
        />`,
    )}
    <text class="count" y="5" font-size="28" fill="var(--accent)">${doneCount}</text>
    <text y="17" font-size="7.5" fill="var(--muted)">${caption}</text>
  </svg>
`;

/**
 * The certificate as one A4 page of HTML that loads nothing. `certificate` is { name, sponsor, code, from, to,
 * today, doneCount, unitCount }, with its days written out.
 */
export const certificatePage = (certificate, texts, language) => {
  const { name, sponsor, code, from, to, today, doneCount, unitCount } = certificate;
  const facts = [
    [texts.programme, texts.programmeName(code)],
    [texts.fundedBy, sponsor.name],
    [texts.period, `${from} – ${to}`],
    [texts.unitsDone, texts.countOf(doneCount, unitCount)],
  ];
  return html`<!doctype html>
    <html lang="${language}" style="${paperStyleOf(sponsor)}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${texts.title}</title>
        ${STYLE}
      </head>
      <body>
        <main>
          ${FRAME} ${logoOf(sponsor)}
          <header>
            <h1>${texts.title}</h1>
            <p class="overline">${texts.kind}</p>
          </header>
          <section>
            <div class="name"><p dir="auto" style="${fitted(name, 20)}">${name}</p></div>
            <p class="statement">${texts.statement}</p>
          </section>
          <section class="facts">
            ${ring(certificate, texts.units(doneCount))}
            <dl>
              ${facts.map(
                ([label, value]) =>
                  html`<dt>${label}</dt>
                    <dd>${value}</dd>`,
              )}
            </dl>
          </section>
          <footer>
            <p>${texts.declaration}</p>
            <div class="signing">
              <p class="date">${today}</p>
              <p class="line">${texts.date}</p>
              <p class="line">${texts.signature}</p>
            </div>
          </footer>
        </main>
      </body>
    </html>`.toString();
};
