<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Upslope dev panel</title>
    <link rel="icon" href="../assets/art/app-icon.svg" />
  </head>
  <body>
    <script type="module" src="./panel/main.tsx"></script>
  </body>
</html>
