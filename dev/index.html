<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content" />
    <title>Upslope</title>
    <link rel="icon" href="../assets/art/app-icon.svg" />
  </head>
  <body>
    <main id="app"></main>
    <div id="announcements" aria-live="polite"></div>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
