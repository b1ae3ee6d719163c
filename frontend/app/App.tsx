import './configure-zod';
import { languageOf } from '@prumo/core/contracts/language';
import { QueryClientProvider } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, useColorScheme, View } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { NoticeBar } from '../components/modals/NoticeBar';
import { themes } from '../constants/theme';
import { DevicesContext, type Devices } from '../hooks/useDevices';
import { TextLanguage } from '../hooks/useTexts';
import { queryClientOf } from '../services/api/query-client';
import { usePreferences } from '../stores/preferences';
import { useSession } from '../stores/session';
import { RootNavigator } from './RootNavigator';
import { startUp } from './start-up';

void SplashScreen.preventAutoHideAsync();
const started = startUp();

function useChosenTheme() {
  const systemIsDark = useColorScheme() === 'dark';
  const choice = usePreferences((preferences) => preferences.theme);
  return choice === 'dark' || (choice === 'system' && systemIsDark) ? themes.dark : themes.light;
}

/** The entry point hands in the camera, position, tag reader and printer. */
export function App({ devices }: { devices: Devices }) {
  const [ready, setReady] = useState(false);
  const session = useSession((state) => state.session);
  const theme = useChosenTheme();
  const { language } = useTranslation().i18n;
  useEffect(() => {
    void started.then(() => {
      setReady(true);
      SplashScreen.hide();
    });
  }, []);

  if (!ready) return null;
  return (
    <View style={{ flex: 1, backgroundColor: theme.colors.background }}>
      <TextLanguage value={languageOf(language)}>
        <DevicesContext value={devices}>
          <QueryClientProvider client={queryClientOf(session?.id)}>
            <PaperProvider theme={theme}>
              <StatusBar style="light" />
              <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
                <RootNavigator session={session} />
              </KeyboardAvoidingView>
              <NoticeBar />
            </PaperProvider>
          </QueryClientProvider>
        </DevicesContext>
      </TextLanguage>
    </View>
  );
}
