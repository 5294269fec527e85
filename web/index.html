<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <title>Cuelight</title>
    <link rel="icon" href="/logo.svg" />
    <script type="module" src="/src/audience/main.ts"></script>
    <meta
      name="description"
      content="Join a talk with its code: follow the slides, vote and ask questions."
    />
  </head>
  <body>
    <div id="root"></div>
    <noscript>Cuelight needs JavaScript.</noscript>
  </body>
</html>
