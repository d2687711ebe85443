<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Pado</title>
    <link rel="icon" href="./mark.svg" />
    <link rel="stylesheet" href="./fonts.css" />
    <link rel="stylesheet" href="./phone/phone.css" />
  </head>
  <body>
    <main></main>
    <script type="module" src="./phone/main.ts"></script>
  </body>
</html>
