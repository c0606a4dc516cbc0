<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Masma</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./fonts.css" />
    <style>
      html,
      body,
      #app {
        height: 100%;
        margin: 0;
        overflow: hidden;
        background: #0e1726;
      }
      #app {
        display: flex;
      }
      /* A phone's scroll bars take no room. */
      * {
        scrollbar-width: none;
      }
    </style>
  </head>
  <body>
    <main id="app"></main>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
