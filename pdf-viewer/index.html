<!doctype html>
<html>
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, maximum-scale=1"
    />
    <meta
      http-equiv="Content-Security-Policy"
      content="default-src 'self' file: blob: data:; script-src 'self' file: blob: 'wasm-unsafe-eval'; style-src 'self' file: 'unsafe-inline'"
    />
    <title>PDF</title>
    <link rel="stylesheet" href="./viewer.css" />
    <script type="module" src="./main.ts"></script>
  </head>
  <body></body>
</html>
