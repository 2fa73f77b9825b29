import { createContext } from 'react';

/** The height that covers the bottom of a screen: the home indicator and any floating tab bar. */
export const BottomInsetContext = createContext(0);
