<!doctype html>
<html lang="de">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#050816" />
    <meta name="color-scheme" content="dark" />
    <meta name="apple-mobile-web-app-status-bar-style" content="black-translucent" />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/icons/180.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        background: #050816;
      }
      body {
        overflow: hidden;
        hyphens: auto;
        hyphenate-limit-chars: 14 5 5;
      }
      /* With large text on a phone, shorter words fill a line too. */
      @media (max-width: 16em) {
        body {
          hyphenate-limit-chars: 10 4 4;
        }
      }
      #root {
        display: flex;
      }
      :focus-visible {
        outline: 2px solid #7dd3fc;
        outline-offset: 2px;
      }

      #splash {
        position: fixed;
        inset: 0;
        display: grid;
        place-content: safe center;
        justify-items: center;
        gap: 20px;
        overflow: auto;
        padding: 24px;
        background: #050816;
        color: #e5e7eb;
        font: 1rem/1.5 sans-serif;
        text-align: center;
      }
      /* A quick start shows none of this. start.js takes over, since a waiting animation costs every frame. */
      #splash:not([data-state]) > * {
        animation: stay-hidden 0s 1s backwards;
      }
      #splash h1,
      #splash p {
        max-width: 20rem;
        margin: 0;
      }
      #splash h1 {
        font-size: min(1.5rem, 11vw);
      }
      #splash [lang] {
        display: block;
      }
      /* The browser's own animation would keep the starting app's thread busy. */
      #splash progress {
        width: 200px;
        height: 6px;
        appearance: none;
        border: 3px solid #0ea5e9;
        border-radius: 3px;
        animation: pulse 0.9s ease-in-out infinite alternate;
      }
      @keyframes pulse {
        from {
          transform: scaleX(0.15);
        }
      }
      @media (prefers-reduced-motion) {
        #splash progress {
          animation: none;
        }
      }
      #splash button {
        width: 100%;
        border: 0;
        font: inherit;
        margin-top: 20px;
        padding: 12px 24px;
        border-radius: 99px;
        background: #38bdf8;
        color: #050816;
        font-weight: 700;
      }
      /* Both languages show until start.js sets a state. If it never arrives, the failure shows by itself. */
      #splash:not([data-state]) [role="alert"] {
        animation-delay: 20s;
      }
      @keyframes stay-hidden {
        from,
        to {
          content-visibility: hidden;
          visibility: hidden;
        }
      }
      #splash[hidden],
      [lang="de"] #splash[data-state] [lang="en"],
      [lang="en"] #splash[data-state] [lang="de"],
      #splash[data-state="loading"] [role="alert"],
      #splash[data-state="failed"] progress {
        display: none;
      }
    </style>
  </head>
  <body>
    <main id="root"></main>
    <header id="splash">
      <svg width="96" height="96" viewBox="192 192 640 640" aria-hidden="true">
        <g fill="none" stroke-width="52" stroke-linecap="round">
          <circle cx="512" cy="512" r="280" stroke="#172036" />
          <path d="M512 232a280 280 0 1 1-280 280" stroke="#34d399" />
        </g>
        <path d="M512 330c58 72 118 142 118 222a118 118 0 0 1-236 0c0-80 60-150 118-222z" fill="#38bdf8" />
      </svg>
      <h1><span lang="de">Trinktraining</span> <span lang="en">Drinking Habit Training</span></h1>
      <progress aria-label="Lädt · Loading"></progress>
      <noscript>Diese App braucht JavaScript. This app needs JavaScript.</noscript>
      <div role="alert">
        <p lang="de">
          Die App wurde nicht ganz geladen. Prüfe deine Verbindung, oder versuche es gleich noch einmal. Es
          wurde nichts gelöscht.
        </p>
        <p lang="en">
          The app could not be loaded completely. Check your connection, or try again in a moment. Nothing has
          been deleted.
        </p>
        <form>
          <button><span lang="de">Erneut versuchen</span> <span lang="en">Try again</span></button>
        </form>
      </div>
    </header>
    <script src="/start.js"></script>
  </body>
</html>
