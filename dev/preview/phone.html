<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Cuelight preview</title>
    <link rel="icon" href="data:," />
    <style>
      body {
        display: grid;
        place-items: center;
        height: 100vh;
        margin: 0;
        background: #dfe5eb;
      }

      iframe {
        box-sizing: content-box;
        width: min(390px, 100vw - 20px);
        height: min(844px, 100vh - 48px);
        border: 10px solid #0f1419;
        border-radius: 32px;
        background: #fff;
        box-shadow: 0 24px 64px rgb(15 20 25 / 25%);
      }
    </style>
  </head>
  <body>
    <!-- In a frame, the app's window dimensions and modals are those of a phone. -->
    <iframe
      src="/"
      title="Cuelight"
      allow="microphone; clipboard-write; screen-wake-lock; autoplay; fullscreen"
    ></iframe>
  </body>
</html>
