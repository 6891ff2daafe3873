<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Tenderway preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./base.css" />
  </head>
  <body>
    <div id="root"></div>
    <div id="system-ui"></div>
    <script type="module" src="./loadPage.ts"></script>
  </body>
</html>
