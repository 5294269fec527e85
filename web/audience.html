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
  </head>
  <body>
    <!-- The audiencePage function fills the slots. -->
    <div id="root">
      <div class="session">
        <header class="top-bar">
          <img src="/logo.svg" width="28" height="28" alt="" />
          <h1 dir="auto"><!--slot:title--></h1>
        </header>
        <main class="session__body">
          <!--slot:stage-->
          <div class="session__panel">
            <div class="panel-content">
              <noscript>Cuelight needs JavaScript.</noscript>
              <div class="skeleton skeleton--line"></div>
              <div class="skeleton"></div>
              <div class="skeleton"></div>
              <div class="skeleton"></div>
            </div>
          </div>
        </main>
      </div>
    </div>
  </body>
</html>
