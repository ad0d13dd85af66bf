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
    <title>%WEB_TITLE%</title>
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
      #root {
        display: flex;
      }
      :focus-visible {
        outline: 2px solid #7dd3fc;
        outline-offset: 2px;
      }
    </style>
  </head>
  <body>
    <noscript>Diese App braucht JavaScript. This app needs JavaScript.</noscript>
    <main id="root"></main>
  </body>
</html>
