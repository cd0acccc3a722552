<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#10362A" />
    <title>Commodity Trace</title>
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <link rel="icon" href="/icon.svg" />
    <link rel="preload" href="/fonts/plex-400.woff2" as="font" crossorigin />
    <link rel="preload" href="/fonts/plex-600.woff2" as="font" crossorigin />
    <style>
      @font-face {
        font-family: 'IBM Plex Sans';
        font-weight: 400;
        font-display: swap;
        src: url(/fonts/plex-400.woff2);
      }
      @font-face {
        font-family: 'IBM Plex Sans';
        font-weight: 500;
        font-display: swap;
        src: url(/fonts/plex-500.woff2);
      }
      @font-face {
        font-family: 'IBM Plex Sans';
        font-weight: 600;
        font-display: swap;
        src: url(/fonts/plex-600.woff2);
      }
      html,
      body,
      #root {
        height: 100%;
      }
      html {
        color-scheme: light dark;
      }
      body {
        overflow: hidden;
        background: light-dark(#f6f3ec, #131612);
        -webkit-font-smoothing: antialiased;
      }
      #root {
        display: flex;
        flex: 1;
      }
      #starting {
        margin: auto;
        accent-color: light-dark(#10362a, #8fd0b0);
      }
      * {
        scrollbar-width: thin;
      }
      :focus-visible {
        outline: 2px solid #b9821a;
        outline-offset: -2px;
      }
      input:focus-visible,
      textarea:focus-visible {
        outline: none;
      }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript.</noscript>
    <div id="root"><progress id="starting" aria-label="Commodity Trace"></progress></div>
    <script src="/start.js" defer></script>
  </body>
</html>
