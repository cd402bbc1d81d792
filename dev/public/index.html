<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>DrawRate</title>
    <link rel="icon" href="data:," />
    <style>
      html {
        height: 100%;
        background: #04060a;
        color-scheme: dark;
      }

      /* The transform confines fixed-position sheets to the phone's width. */
      html body {
        height: 100%;
        max-width: 430px;
        margin: 0 auto;
        overflow: hidden;
        background: #121a2a;
        transform: translateZ(0);
      }

      #root {
        display: flex;
        height: 100%;
      }

      /* Text follows React Native's flex defaults, so that the preview overflows as a phone does. */
      :where([dir='auto']) {
        min-width: 0;
        flex-shrink: 0;
      }

      /* A covered screen keeps its layout, as on a phone. The browser's stack would discard it. */
      [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        content-visibility: hidden;
      }

      /* On a phone, no descendant of such a view can opt back in, as a toast does here. */
      .pointer-events-none * {
        pointer-events: none !important;
      }

      input,
      textarea,
      [tabindex='-1'] {
        outline: none;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
