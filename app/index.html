<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="robots" content="noindex, nofollow" />
    <title>Wedding Companion</title>
    <link rel="icon" href="./assets/favicon.png?no-inline" />
    <!--preview-tags-->
    <script type="module" src="./index.web.tsx"></script>
  </head>
  <body>
    <div id="root"></div>
    <!--first-paint-->
  </body>
</html>
