<!doctype html>
<html lang="en">
  <head>
    <meta charset="UTF-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <meta name="referrer" content="no-referrer" />
    <meta name="robots" content="noindex, nofollow" />
    <link rel="icon" type="image/svg+xml" href="../assets/logo.svg" />
    <title>Roadseal</title>
  </head>
  <body>
    <div id="root"></div>
    <noscript>This page checks footage in your browser, and needs JavaScript to do so.</noscript>
    <script type="module" src="/src/main.tsx"></script>
  </body>
</html>
