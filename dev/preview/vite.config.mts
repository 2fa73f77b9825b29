import { execSync } from 'node:child_process';

import { transformAsync } from '@babel/core';
import { defineConfig, type Plugin } from 'vite';

// Libraries that support the browser ship that code as .web.js files. The app itself has none.
const extensions = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];

/** Applies the Babel plugin that Metro applies, without which animated values never update. */
const workletsPlugin: Plugin = {
  name: 'worklets',
  transform: {
    filter: {
      id: {
        include: /\.[jt]sx?$/,
        exclude: /node_modules\/(?!react-native-(sortables|zoom-toolkit)\/)/,
      },
      code: /react-native-reanimated|react-native-gesture-handler|worklet/,
    },
    async handler(code, filename) {
      const result = await transformAsync(code, {
        filename,
        configFile: false,
        sourceMaps: true,
        // Vite's dependency scan passes sources that still have their types and JSX.
        parserOpts: { plugins: ['typescript', 'jsx'] },
        plugins: ['react-native-worklets/plugin'],
      });
      return { code: result?.code ?? code, map: result?.map };
    },
  },
};

/** Serves the PDF viewer page as Gradle and Xcode build it. */
const pdfViewerPlugin: Plugin = {
  name: 'pdf-viewer',
  apply: (_config, { isPreview }) => !isPreview,
  config() {
    execSync('npx vite build pdf-viewer', { stdio: 'inherit' });
    return { publicDir: '../../.data/assets' };
  },
};

export default defineConfig(({ mode }) => ({
  plugins: [workletsPlugin, pdfViewerPlugin],
  cacheDir: '../../.data/vite',
  clearScreen: false,
  define: {
    __DEV__: mode === 'development',
    global: 'globalThis',
    SERVER_URL: JSON.stringify(process.env.PUBLIC_URL),
  },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions,
    // Without "jsnext:main", which would load a second copy of moment that has no locales.
    mainFields: ['browser', 'module', 'main'],
  },
  optimizeDeps: {
    rolldownOptions: { resolve: { extensions }, plugins: [workletsPlugin] },
  },
  build: {
    outDir: '../../.data/preview',
    emptyOutDir: true,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
  },
}));
