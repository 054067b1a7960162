<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Bowball</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      html {
        background: black;
        color-scheme: dark;
      }
      /* A phone-width column. The transform keeps fixed-position sheets inside it. */
      body {
        max-width: 430px;
        margin: 0 auto !important;
        overflow: hidden;
        transform: translate(0);
      }
      #root {
        display: flex;
      }
      /* Fields draw their own focus border. */
      input,
      textarea {
        outline: none;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
