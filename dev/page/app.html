<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Linkloupe</title>
    <style>
      @font-face {
        font-family: MaterialDesignIcons;
        src: url('/icons.ttf');
      }
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      #root:empty::before {
        content: 'Building the app…';
        margin: auto;
        font: 16px system-ui;
        color: #4a5858;
      }
      /* A phone draws no scroll bar gutter, and no focus ring inside a field. */
      * {
        scrollbar-width: none;
      }
      input,
      textarea {
        outline: none;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script src="/dev/index.bundle?platform=web&dev=true" defer></script>
  </body>
</html>
