<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content" />
    <meta name="description" content="Canyoning topos, maps and conditions that work with no signal." />
    <meta name="theme-color" content="#f7f6f1" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#111716" media="(prefers-color-scheme: dark)" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="icon" href="/icon.svg" type="image/svg+xml" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <title>Canyon Topo</title>
    <style>
      html,
      body {
        height: 100%;
        overflow: hidden;
        background: #f7f6f1;
      }
      @media (prefers-color-scheme: dark) {
        html,
        body {
          background: #111716;
        }
      }
      /* Android's own ring is orange, which here means caution. */
      :focus-visible {
        outline-color: var(--focus);
      }
      #root {
        display: flex;
        height: 100%;
      }
    </style>
  </head>
  <body>
    <noscript>Canyon Topo needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
