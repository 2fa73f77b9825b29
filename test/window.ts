import { Dimensions } from 'react-native';

export const PHONE_WINDOW = { width: 390, height: 844 };
export const LANDSCAPE_PHONE_WINDOW = { width: 844, height: 390 };
export const TABLET_WINDOW = { width: 1180, height: 820 };

export function setWindowSize(size: typeof PHONE_WINDOW, fontScale = 1) {
  Dimensions.set({ window: { ...size, scale: 2, fontScale } });
}
