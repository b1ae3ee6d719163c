import {
  NavigationContainer,
  type LinkingOptions,
  type ParamListBase,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { createURL } from 'expo-linking';
import { useMemo } from 'react';
import { ScreenBoundary } from '../components/layouts/ScreenBoundary';
import { PRODUCT_NAME } from '../constants/brand';
import { fontFamilies, type AppTheme } from '../constants/theme';
import { useSync } from '../hooks/sync/useSync';
import { useAppTheme } from '../hooks/useAppTheme';
import { MemberContext } from '../hooks/useMember';
import { useTexts } from '../hooks/useTexts';
import { screenTitles } from '../locales/screen-titles';
import { useSession, type Session } from '../stores/session';
import { enrolmentScreens } from './auth/enrolment-screens';
import { companySetupScreens, leaverScreens, linkScreens, signedOutScreens } from './auth/screens';
import { memberScreens } from './member-screens';
import { MemberShell } from './MemberShell';
import { navigationRef } from './navigation-ref';
import { PunchReminders } from './PunchReminders';
import { pathsOf } from './screen-definition';
import { revokedTerminalScreens, terminalScreens } from './terminal/screens';

const Stack = createNativeStackNavigator();

const linking = {
  prefixes: [createURL('/')],
  config: {
    screens: {
      ...pathsOf(
        [
          signedOutScreens,
          companySetupScreens,
          leaverScreens,
          terminalScreens,
          revokedTerminalScreens,
          linkScreens,
        ].flat(),
      ),
      Member: { screens: { Pages: { screens: pathsOf(memberScreens) } } },
    },
  },
} as LinkingOptions<ParamListBase>;

function navigationThemeOf({ dark, colors }: AppTheme): Theme {
  const regular = { fontFamily: fontFamilies.regular, fontWeight: '400' } as const;
  const bold = { ...regular, fontFamily: fontFamilies.bold };
  return {
    dark,
    fonts: { regular, medium: bold, bold, heavy: bold },
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.onSurface,
      border: colors.outlineVariant,
      notification: colors.error,
    },
  };
}

function screensOutsideDrawer(session: Session | null, wasRevoked: boolean) {
  if (wasRevoked) return [...revokedTerminalScreens, ...enrolmentScreens];
  if (!session) return [...signedOutScreens, ...linkScreens];
  // A terminal opens no link: one that signs somebody in would end it without the admin PIN.
  if (session.kind === 'terminal') return terminalScreens;
  if (session.kind === 'leaver') return [...leaverScreens, ...linkScreens];
  return session.profile.membership ? linkScreens : [...companySetupScreens, ...linkScreens];
}

function Syncing() {
  useSync();
  return null;
}

export function RootNavigator({ session }: { session: Session | null }) {
  const titleOf = useTexts(screenTitles);
  const theme = useAppTheme();
  const wasRevoked = useSession(({ revokedTerminal }) => revokedTerminal !== null);
  const profile = session?.kind === 'person' ? session.profile : undefined;
  const member = useMemo(
    () => (profile?.membership ? { ...profile.membership, profile } : null),
    [profile],
  );
  return (
    <MemberContext value={member}>
      {session && <Syncing key={session.id} />}
      <NavigationContainer
        ref={navigationRef}
        linking={linking}
        theme={useMemo(() => navigationThemeOf(theme), [theme])}
        documentTitle={{
          formatter: (options) => [options?.title, PRODUCT_NAME].filter(Boolean).join(' · '),
        }}
      >
        <Stack.Navigator
          // A link that needs a sign-in opens once there is one.
          UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
          screenOptions={{ headerShown: false }}
          screenLayout={({ children }) => <ScreenBoundary>{children}</ScreenBoundary>}
        >
          {/* No screen outlives the session that it was opened in. */}
          <Stack.Group navigationKey={session?.id ?? 'signed-out'}>
            {member && <Stack.Screen name="Member" component={MemberShell} />}
            {screensOutsideDrawer(session, wasRevoked).map(({ name, component }) => (
              <Stack.Screen
                key={name}
                name={name}
                component={component}
                options={{ title: titleOf(name) }}
              />
            ))}
          </Stack.Group>
        </Stack.Navigator>
        <PunchReminders key={session?.id} />
      </NavigationContainer>
    </MemberContext>
  );
}
