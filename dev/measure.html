<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Readyleaf without its screens</title>
    <link rel="icon" href="/src/assets/icons/leaf.svg" />
  </head>
  <body>
    <input type="file" aria-label="File to check" />
    <script type="module" src="/dev/measure/checkFile.js"></script>
  </body>
</html>
