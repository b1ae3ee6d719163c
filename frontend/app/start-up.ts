import { loadAsync as loadFonts } from 'expo-font';
import { Platform } from 'react-native';
import { Nunito_400Regular, Nunito_700Bold } from '../constants/font-files';
import { i18n } from '../locales/texts';
import { refetchOnReconnect } from '../services/api/query-client';
import { finishSignOut } from '../services/api/session-keeper';
import { onReconnect, watchConnectivity } from '../services/connectivity';
import { usePreferences } from '../stores/preferences';
import { useSession } from '../stores/session';
import { useTerminalSettings } from '../stores/terminal-settings';
import { useTreatmentMemory } from '../stores/treatment-memory';

/** Read before any screen is drawn, since a screen may look at one only once. */
const keptStores = [usePreferences, useSession, useTerminalSettings, useTreatmentMemory];

const documentLanguages = { pt: 'pt-BR', en: 'en' };

function applyLanguage() {
  const { language } = usePreferences.getState();
  void i18n.changeLanguage(language);
  if (Platform.OS === 'web') document.documentElement.lang = documentLanguages[language];
}

/** Needs no network. A font or a stored setting that fails to load does not stop the app. */
export async function startUp(): Promise<void> {
  watchConnectivity();
  refetchOnReconnect();
  await Promise.allSettled([
    loadFonts({ Nunito_400Regular, Nunito_700Bold }),
    ...keptStores.map(({ persist }) => persist.rehydrate()),
  ]);
  applyLanguage();
  usePreferences.subscribe(applyLanguage);
  void finishSignOut();
  onReconnect(() => void finishSignOut());
}
