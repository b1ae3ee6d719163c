import {
  createDrawerNavigator,
  useDrawerStatus,
  type DrawerContentComponentProps,
} from '@react-navigation/drawer';
import { getFocusedRouteNameFromRoute, useIsFocused } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScreenBoundary } from '../components/layouts/ScreenBoundary';
import { AccessDenied } from '../components/layouts/States';
import { DrawerMenu } from '../components/navigation/DrawerMenu';
import { Header } from '../components/navigation/Header';
import { Landmark } from '../components/navigation/Landmark';
import { SecondFactorNotice } from '../components/navigation/SecondFactorNotice';
import { SignOutQuestion } from '../components/sync/SignOutQuestion';
import { UpdateNotice } from '../components/sync/UpdateNotice';
import { GUTTER } from '../constants/theme';
import { useFreshProfile } from '../hooks/auth/useSignIn';
import { useAppTheme } from '../hooks/useAppTheme';
import { useLayout } from '../hooks/useLayout';
import { useMember } from '../hooks/useMember';
import { ParentScreenContext, type ScreenName } from '../hooks/useScreens';
import { useTexts } from '../hooks/useTexts';
import { navigationTexts } from '../locales/navigation';
import { screenTitles } from '../locales/screen-titles';
import { memberScreens } from './member-screens';
import { menuFor, menuItemOf } from './menu';
import { isClosed, isOpenedFromPage, openFromMenu } from './menu-history';

const Drawer = createDrawerNavigator();
const Stack = createNativeStackNavigator();

const DRAWER_WIDTH = 264;

function Main({ children }: { children: ReactNode }) {
  const menuIsClosed = useDrawerStatus() === 'closed';
  return (
    <Landmark role="main" arrived={useIsFocused() && menuIsClosed}>
      <UpdateNotice style={{ margin: GUTTER, marginBottom: 0 }} />
      <SecondFactorNotice style={{ margin: GUTTER, marginBottom: 0 }} />
      <ScreenBoundary>{children}</ScreenBoundary>
    </Landmark>
  );
}

/** A closed page is drawn only if someone returns to it. */
function UnlessClosed({ closed, children }: { closed: boolean; children: ReactNode }) {
  const [drawn, setDrawn] = useState(!closed);
  if (useIsFocused() && !drawn) setDrawn(true);
  return drawn ? children : null;
}

function Pages() {
  const titleOf = useTexts(screenTitles);
  const { can } = useMember();
  return (
    <Stack.Navigator>
      {memberScreens.map(({ name, component, access, parent }) => (
        <Stack.Screen
          key={name}
          name={name}
          component={!access || can(access) ? component : AccessDenied}
          options={{
            title: titleOf(name),
            header: ({ options, navigation, route }) => (
              <ParentScreenContext value={parent ?? 'Home'}>
                <UnlessClosed closed={isClosed(route)}>
                  <Header
                    title={options.title}
                    nested={Boolean(parent) || isOpenedFromPage(route, navigation.getState())}
                  />
                </UnlessClosed>
              </ParentScreenContext>
            ),
          }}
          layout={({ children, route }) => (
            <ParentScreenContext value={parent ?? 'Home'}>
              <UnlessClosed closed={isClosed(route)}>
                <Main>{children}</Main>
              </UnlessClosed>
            </ParentScreenContext>
          )}
        />
      ))}
    </Stack.Navigator>
  );
}

function Menu({ state, navigation }: DrawerContentComponentProps) {
  const [pages] = state.routes;
  const current = (pages && getFocusedRouteNameFromRoute(pages)) ?? 'Home';
  const member = useMember();
  const params: ScreenParams['Mirror'] = pages?.state?.routes.at(-1)?.params;
  const open = (name: ScreenName) => {
    openFromMenu(name);
    navigation.closeDrawer();
  };
  return (
    <DrawerMenu
      groups={menuFor(member)}
      current={menuItemOf(current, params?.employeeId, member)}
      onOpen={open}
    />
  );
}

/** By itself, so that its answers do not draw the navigators again. */
function FreshProfile() {
  useFreshProfile();
  return null;
}

export function MemberShell() {
  const t = useTexts(navigationTexts);
  const { colors } = useAppTheme();
  const { wide } = useLayout();
  // A phone on its side has its notch, or its buttons, beside the page.
  const { left: paddingLeft, right: paddingRight } = useSafeAreaInsets();
  return (
    <View style={{ flex: 1, paddingLeft, paddingRight, backgroundColor: colors.brand }}>
      <Drawer.Navigator
        drawerContent={(props) => <Menu {...props} />}
        screenOptions={{
          headerShown: false,
          drawerType: wide ? 'permanent' : 'front',
          // The edge swipe is left to going back.
          swipeEnabled: false,
          overlayColor: colors.backdrop,
          overlayAccessibilityLabel: t('closeMenu'),
          drawerStyle: {
            width: wide ? DRAWER_WIDTH : DRAWER_WIDTH + 36,
            borderRightWidth: 0,
            backgroundColor: colors.brand,
          },
        }}
      >
        <Drawer.Screen name="Pages" component={Pages} />
      </Drawer.Navigator>
      <SignOutQuestion />
      <FreshProfile />
    </View>
  );
}
