<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="dark" />
    <link rel="icon" href="/icon.svg" />
    <title>Alcove</title>
  </head>
  <body>
    <script type="module" src="./wallEntry.ts"></script>
  </body>
</html>
