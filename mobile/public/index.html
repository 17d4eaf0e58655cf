<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>Waypact</title>
    <style>
      html {
        color-scheme: light dark;
        background: light-dark(#f6f8f8, #111516);
      }
      body {
        margin: 0;
        overflow: hidden;
        overscroll-behavior: none;
      }
      #root {
        display: flex;
        height: 100dvh;
      }
    </style>
  </head>
  <body>
    <noscript>Waypact needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
