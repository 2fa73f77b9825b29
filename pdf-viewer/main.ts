import { reportFailure } from './bridge';

// The import is dynamic so that a WebView too old to run pdf.js reports an error.
window.addEventListener('load', () => {
  import('./viewer').catch(reportFailure);
});
