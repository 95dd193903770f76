<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta
      http-equiv="Content-Security-Policy"
      content="default-src 'self' 'unsafe-inline' 'unsafe-eval' data: blob:; form-action 'none'"
    />
    <title>Museum Light</title>
    <link rel="icon" href="/icon.svg" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        background: light-dark(#f5f6f8, #0e1218);
      }
      #root {
        display: flex;
      }
      :focus-visible {
        outline: 2px solid light-dark(#1f4494, #9db9f5) !important;
        outline-offset: 1px;
      }
      button {
        text-align: start;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <noscript>Museum Light needs JavaScript.</noscript>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
