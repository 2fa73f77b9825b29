/** Builds the page that shows PDFs. Gradle, Xcode and the browser preview each run this build. */
import { cpSync } from 'node:fs';

import { defineConfig, type Plugin } from 'vite';

const PDFJS_DIRECTORY = `${import.meta.dirname}/../node_modules/pdfjs-dist`;

/** Copies the licence, and the data that pdf.js loads when a document needs it. */
const pdfjsDataPlugin: Plugin = {
  name: 'pdfjs-data',
  writeBundle({ dir }) {
    for (const name of ['LICENSE', 'cmaps', 'iccs', 'standard_fonts', 'wasm']) {
      cpSync(`${PDFJS_DIRECTORY}/${name}`, `${dir}/${name}`, {
        recursive: true,
      });
    }
  },
};

export default defineConfig({
  base: './',
  logLevel: 'warn',
  plugins: [pdfjsDataPlugin],
  build: {
    outDir: '../.data/assets/pdf-viewer',
    emptyOutDir: true,
    modulePreload: false,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
  },
});
