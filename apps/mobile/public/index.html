<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#1238A8" />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/app/manifest.webmanifest" />
    <link rel="icon" href="/app/icon-192.png" />
    <link rel="apple-touch-icon" href="/app/icon-192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        overscroll-behavior: none;
        background: #1238a8;
      }
      #root {
        display: flex;
        max-width: 640px;
        margin: 0 auto;
      }
      #root:empty {
        background: url('/app/icon-192.png') center / 128px no-repeat;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
