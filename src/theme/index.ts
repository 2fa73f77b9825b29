import { useColorScheme } from 'react-native';

import { usePreferencesStore } from '../store/preferencesStore';
import {
  type Colors,
  darkColors,
  darkTones,
  lightColors,
  lightTones,
  type Tone,
  type ToneColors,
} from './colors';
import { type FontStyle, getFontStyle, type TextVariant } from './typography';

export { brandColors, type Colors, type Tone } from './colors';
export * from './metrics';
export { getStableTone, getSubjectTone } from './tones';
export type { TextVariant } from './typography';

export interface Theme {
  isDark: boolean;
  colors: Colors;
  tones: Record<Tone, ToneColors>;
}

const lightTheme: Theme = {
  isDark: false,
  colors: lightColors,
  tones: lightTones,
};
const darkTheme: Theme = { isDark: true, colors: darkColors, tones: darkTones };

export function useTheme(): Theme {
  const appearance = usePreferencesStore(state => state.appearance);
  const systemScheme = useColorScheme();
  const scheme = appearance === 'system' ? systemScheme : appearance;
  return scheme === 'dark' ? darkTheme : lightTheme;
}

export function useFontStyle(variant: TextVariant): FontStyle {
  const language = usePreferencesStore(state => state.language);
  return getFontStyle(variant, language);
}
