<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="robots" content="noindex, nofollow" />
    <title>%WEB_TITLE%</title>
    <!--preview-tags-->
  </head>
  <body>
    <div id="root"></div>
    <!--first-paint-->
  </body>
</html>
