<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, interactive-widget=resizes-content" />
    <meta name="color-scheme" content="only light" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        background: #f2f2f2;
      }
      #root {
        display: flex;
      }
      /* The navigators give a covered screen no size, and a list in it would then draw every row that it has loaded. */
      #root div[style*='display: none'] {
        display: flex !important;
        visibility: hidden;
        content-visibility: hidden;
      }
      [data-pressable] {
        touch-action: manipulation;
      }
      [data-pressable]:active {
        opacity: 0.6;
      }
      textarea {
        field-sizing: content;
      }
    </style>
  </head>
  <body>
    <noscript>Parchi needs JavaScript. Turn it on and reload this page.</noscript>
    <div id="root"></div>
  </body>
</html>
