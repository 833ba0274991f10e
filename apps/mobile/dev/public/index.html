<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>%WEB_TITLE%</title>
    <link rel="icon" href="/icon.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* A covered screen keeps its layout, as on a phone. A list would lose its scroll position. */
      #root [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
      /* Stands in for the splash screen, and also shows while Metro compiles. */
      #root:empty::before {
        content: 'Starting the app…\A The first start compiles it, which takes a minute or two.';
        display: grid;
        flex: 1;
        place-content: center;
        padding: 24px;
        background: #007048;
        color: #ffffff;
        font:
          16px/28px system-ui,
          sans-serif;
        text-align: center;
        white-space: pre-line;
      }
      .locked #root:empty::before {
        content: 'The app is open in another tab. Close it to continue here.\A For a second device, use another browser profile.';
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
