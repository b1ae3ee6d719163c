import { languageOf, type Language } from '@prumo/core/contracts/language';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

interface Preferences {
  language: Language;
  theme: 'system' | 'light' | 'dark';
  /** Who turned on reminders to punch on this device. */
  remindedEmployeeIds: string[];
}

export const usePreferences = create(
  persist(
    (): Preferences => ({
      language: languageOf(getLocales()[0].languageTag),
      theme: 'system',
      remindedEmployeeIds: [],
    }),
    {
      name: 'prumo.preferences',
      version: 1,
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
    },
  ),
);

export const useLanguage = (): Language => usePreferences((preferences) => preferences.language);
