import { findBestLanguageTag } from 'react-native-localize';

import type { Language } from '../services/api/schema';

export const LANGUAGES: Language[] = ['en', 'hi'];

/** Each language's name in that language. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  hi: 'हिन्दी',
};

export function getDeviceLanguage(): Language {
  return findBestLanguageTag(LANGUAGES)?.languageTag ?? 'en';
}
