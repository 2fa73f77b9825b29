import { Linking } from 'react-native';

import type { IncomingLinks } from '../types';

export const nativeLinks: IncomingLinks = {
  subscribe(listener) {
    void Linking.getInitialURL().then(url => url && listener(url));
    const subscription = Linking.addEventListener('url', ({ url }) =>
      listener(url),
    );
    return () => subscription.remove();
  },
};
