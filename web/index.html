<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#1565C0" />
    <meta name="description" content="Vessel tracking and port intelligence for shipping teams" />
    <title>Roadstead</title>
    <link rel="icon" href="/icon.svg" />
    <link rel="apple-touch-icon" href="/icon.png" />
    <link rel="stylesheet" href="./page.css" />
  </head>
  <body>
    <main id="root"></main>
    <noscript>Roadstead needs JavaScript.</noscript>
    <script type="module" src="/main.ts"></script>
  </body>
</html>
