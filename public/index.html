<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#0A0C10" />
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/icons/192.png" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        background: #0a0c10;
        color-scheme: dark;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      #root > p {
        margin: auto;
        color: #939cab;
        font:
          800 13px system-ui,
          sans-serif;
      }
    </style>
  </head>
  <body>
    <!-- Shown while the script arrives, which also has the browser set up its text layout in that idle time. -->
    <div id="root"><p>Health Score Coach</p></div>
  </body>
</html>
