import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import { en } from '../locales/en';
import { hi } from '../locales/hi';
import { usePreferencesStore } from '../store/preferencesStore';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

void i18next.use(initReactI18next).init({
  resources: { en: { translation: en }, hi: { translation: hi } },
  lng: usePreferencesStore.getState().language,
  fallbackLng: 'en',
  // React Native renders strings as text, so HTML escaping would only garble them.
  interpolation: { escapeValue: false },
});

usePreferencesStore.subscribe(({ language }) => {
  void i18next.changeLanguage(language);
});
