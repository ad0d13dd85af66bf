import { readFileSync } from "node:fs";
import { domainToUnicode } from "node:url";
import qrcode from "qrcode-generator";
import { html, raw } from "../../core/html.js";
import { invitationUrl } from "../../core/services/invitation.js";
import { fitted, logoOf, paperStyleOf } from "../../core/services/letterhead.js";
import { LANGUAGES } from "../content/languages.js";
import { GLASS, icon } from "./drawings.js";
import { TEXTS } from "./texts.js";

const STYLE = raw(`<style>${readFileSync(new URL("poster.css", import.meta.url), "utf8")}</style>`);
const FONT_WEIGHTS = [400, 700, 800];

const page = ({ language, title, sponsor = {} }, body) =>
  html`<!doctype html>
    <html lang="${language}" style="${paperStyleOf(sponsor)}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex" />
        <title>${title}</title>
        ${FONT_WEIGHTS.map((weight) => html`<link rel="stylesheet" href="/poster/inter/${weight}.css" />`)}
        ${STYLE}
      </head>
      <body>
        ${body}
      </body>
    </html>`.toString();

const qrCodeOf = (url) => {
  const code = qrcode(0, "M");
  code.addData(url);
  code.make();
  return raw(code.createSvgTag({ scalable: true }));
};

/** The address as people type it. Browsers add https:// by themselves. */
const inWords = (publicUrl) => {
  const { hostname } = new URL(publicUrl);
  return publicUrl.replace("https://", "").replace(hostname, domainToUnicode(hostname));
};

const toolbar = (t, { language, publicUrl }) => html`
  <nav>
    ${LANGUAGES.map((other) => html`<a href="?lang=${other}" lang="${other}" aria-current="${String(other === language)}">${TEXTS[other].languageName}</a>`)}
    <button id="print">${t.print}</button>
    ${!publicUrl.startsWith("https:") && html`<p class="notice">${t.notPublic(publicUrl)}</p>`}
  </nav>
  <script src="/poster/print.js"></script>
`;

/** Only what this programme really has. */
const offers = (t, { programme, hasWorkshops }) =>
  [
    "training",
    "drinks",
    programme.chatHours.length > 0 && "chat",
    hasWorkshops && "workshops",
    programme.certificate && "certificate",
  ]
    .filter(Boolean)
    .map((name) => {
      const [title, text] = t.offers[name];
      return html`<li>
        ${icon(name)}
        <div>
          <h2>${title}</h2>
          <p>${text}</p>
        </div>
      </li>`;
    });

const wayIn = (t, { publicUrl, programme: { code } }) => {
  const [url, address] = [invitationUrl(publicUrl, code), inWords(publicUrl)];
  return html`
    <section class="join">
      <h2>${t.scan}</h2>
      <a class="qr" href="${url}" aria-label="${url}">${qrCodeOf(url)}</a>
      <dl>
        <dt>${t.address}</dt>
        <dd><div style="${fitted(address, 24)}">${address}</div></dd>
        <dt>${t.code}</dt>
        <dd class="code"><div style="${fitted(code, 8)}">${code}</div></dd>
      </dl>
    </section>
  `;
};

/** The A4 poster for { language, publicUrl, programme, sponsor, hasWorkshops }. */
export const posterPage = (poster) => {
  const { language, sponsor } = poster;
  const t = TEXTS[language];
  return page(
    { language, sponsor, title: t.title(sponsor.name) },
    html`
      ${toolbar(t, poster)}
      <main>
        <div class="sheet">
          <header>
            ${logoOf(sponsor)}
            <p>
              <small>${t.fundedBy}</small>
              <strong style="${fitted(sponsor.name, 60)}">${sponsor.name}</strong>
            </p>
          </header>
          <section class="hero">
            ${GLASS}
            <p class="overline">${t.appName}</p>
            <h1>${t.headline.map((line) => html`<span>${line} </span>`)}</h1>
            <p class="lead">${t.lead}</p>
          </section>
          <div class="columns">
            <ul>
              ${offers(t, poster)}
            </ul>
            ${wayIn(t, poster)}
          </div>
          <footer>
            ${icon("shield")}
            <div>
              <h2>${t.promise}</h2>
              <p>${t.promiseText}</p>
            </div>
          </footer>
        </div>
      </main>
    `,
  );
};

/** What a browser shows in place of the poster. `reason` is "unknownCode" or "tooManyRequests". */
export const refusalPage = (language, reason) =>
  page(
    { language, title: TEXTS[language].appName },
    html`<main><h1 class="notice">${TEXTS[language][reason]}</h1></main>`,
  );
