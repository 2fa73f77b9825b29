import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { getDeviceLanguage } from '../i18n/languages';
import type { Language } from '../services/api/schema';
import { deviceStorage } from './deviceStorage';

export const APPEARANCES = ['system', 'light', 'dark'] as const;

interface Preferences {
  language: Language;
  appearance: (typeof APPEARANCES)[number];
}

export const usePreferencesStore = create<Preferences>()(
  persist(
    (): Preferences => ({
      language: getDeviceLanguage(),
      appearance: 'system',
    }),
    {
      name: 'preferences',
      version: 1,
      skipHydration: true,
      storage: createJSONStorage(() => deviceStorage),
    },
  ),
);
