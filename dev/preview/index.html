<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Farline preview</title>
    <link rel="icon" href="data:," />
    <style>
      body {
        margin: 0;
      }

      /* A phone draws no ring around the field that is being typed in. */
      input,
      textarea {
        outline: none;
      }

      #app {
        display: flex;
        height: 100dvh;
        overflow: hidden;
      }
    </style>
  </head>
  <body>
    <div id="app"></div>
    <script type="module" src="./index.ts"></script>
  </body>
</html>
