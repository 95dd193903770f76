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
    <link
      rel="icon"
      href="data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 108 108'%3E%3Crect width='108' height='108' fill='%23fff'/%3E%3Cpath d='M21 22h13v64H21z' fill='%231F4494'/%3E%3Cpath d='M38.7 22h13v64h-13z' fill='%234C6FB8'/%3E%3Cpath d='M56.3 22h13v64h-13z' fill='%2388A2D8'/%3E%3Cpath d='M74 22h13v64H74z' fill='%23C3D1EE'/%3E%3C/svg%3E"
    />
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
