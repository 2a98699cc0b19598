<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#161B22" />
    <meta name="color-scheme" content="dark" />
    <title>Hockey Lineup Manager</title>
    <link rel="icon" href="/icon-192.png" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <link rel="manifest" href="/manifest.json" />
  </head>
  <body>
    <noscript>Hockey Lineup Manager needs JavaScript.</noscript>
    <main id="root"></main>
  </body>
</html>
