import type { IncomingLinks } from '../../src/platform/types';

/** Reads a link from the page's fragment, as in `http://localhost:5173/#sunslate://links/TOKEN`. */
export const browserLinks: IncomingLinks = {
  subscribe(listener) {
    function consumeFragment(): void {
      const url = location.hash.slice(1);
      if (url) {
        history.replaceState(null, '', location.pathname);
        listener(url);
      }
    }

    consumeFragment();
    window.addEventListener('hashchange', consumeFragment);
    return () => window.removeEventListener('hashchange', consumeFragment);
  },
};
