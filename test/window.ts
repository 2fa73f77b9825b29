import { Dimensions } from 'react-native';

export const PHONE_WINDOW = { width: 390, height: 844 };
export const TABLET_WINDOW = { width: 1180, height: 820 };

export function setWindowSize(size: typeof PHONE_WINDOW) {
  Dimensions.set({ window: { ...size, scale: 2, fontScale: 1 } });
}
