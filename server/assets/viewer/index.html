<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Document</title>
    <link rel="stylesheet" href="pdfjs/legacy/web/pdf_viewer.css" />
    <link rel="stylesheet" href="viewer.css" />
    <script type="module" src="viewer.js"></script>
  </head>
  <body>
    <div id="scroller" role="region" aria-label="Document" tabindex="0"><div class="pdfViewer"></div></div>
    <p id="message" role="status">Loading…</p>
    <div id="tools" hidden>
      <button id="smaller" aria-label="Zoom out">−</button>
      <span id="place"></span>
      <button id="larger" aria-label="Zoom in">+</button>
    </div>
  </body>
</html>
