<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <title>Cuelight</title>
    <link rel="icon" href="/logo.svg" />
    <script type="module" src="/src/unavailable/main.ts"></script>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
