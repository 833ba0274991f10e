<!doctype html>
<html lang="hu">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <meta
      name="description"
      content="Traffipaxok, ellenőrzések, balesetek és útlezárások élő térképen."
    />
    <link rel="icon" type="image/svg+xml" href="/src/layout/logo.svg" />
    <title>Traffi Kalauz</title>
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="/src/main.tsx"></script>
  </body>
</html>
