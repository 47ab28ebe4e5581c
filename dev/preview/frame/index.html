<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Nabura preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./frame.css" />
  </head>
  <body>
    <main id="frame"></main>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
