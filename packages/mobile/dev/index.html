<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./preview/preview.css" />
    <link rel="stylesheet" href="./simulator/simulator.css" />
    <title>Noonward preview</title>
  </head>
  <body>
    <main id="root">
      <p class="waiting" role="status">Waiting for the server…</p>
    </main>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
