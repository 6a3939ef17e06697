<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #f2f2f7;
        /* Each weight of Inter is its own family, which must not be made bolder. */
        font-synthesis: none;
      }
      #root {
        display: flex;
        /* Unlike `hidden`, `clip` cannot be scrolled to the closed drawer. */
        overflow: clip;
      }
      :focus-visible {
        outline-offset: 2px;
      }
      /* The list's gesture handler sets `touch-action: none` inline, which disables touch scrolling. */
      #reorderable-list {
        touch-action: pan-y !important;
      }
      #reorderable-list [data-testid='drag-handle'] {
        touch-action: none;
        cursor: grab;
      }
    </style>
  </head>
  <body>
    <noscript>Roundbook needs JavaScript. Turn it on, then reload this page.</noscript>
    <div id="root"></div>
  </body>
</html>
