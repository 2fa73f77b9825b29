@import 'pdfjs-dist/legacy/web/pdf_viewer.css';

/* The background is transparent, so that the app's theme shows between the pages. */
:root {
  color-scheme: light;
}

.container {
  position: absolute;
  inset: 0;
  overflow: auto;
}
