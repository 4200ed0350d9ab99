<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <link rel="icon" href="data:," />
    <title>Matchday preview</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      * {
        scrollbar-width: none;
      }
      #root:empty::after {
        content: 'Starting the app. The first build takes about a minute.';
        margin: auto;
        padding: 48px;
        font: 15px system-ui;
        text-align: center;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
