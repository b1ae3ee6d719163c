import { CommonActions, type NavigationState } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import type { ScreenName } from '../hooks/useScreens';
import { navigationRef } from './navigation-ref';

type Route = Pick<NavigationState['routes'][number], 'key' | 'name'>;

// Marks in a route's key, since its parameters would show in the address.
const FROM_MENU = 'menu:';
const CLOSED = ':closed';

const isFromMenu = ({ key }: Route) => key.startsWith(FROM_MENU);

/** It is in the stack only as a step of the browser's history, and is not drawn. */
export const isClosed = ({ key }: Route) => key.endsWith(CLOSED);

/** Whether it was opened from another page than Home, and so has a back arrow. */
export function isOpenedFromPage(route: Route, { routes }: NavigationState): boolean {
  const behind = routes[routes.findIndex(({ key }) => key === route.key) - 1];
  return !isFromMenu(route) && behind !== undefined && behind.name !== 'Home';
}

/** Home stays underneath, so that Android's Back leads there before it leaves the app. */
function overHome(name: ScreenName, { routes }: NavigationState) {
  const home = { name: 'Home', key: routes.find((route) => route.name === 'Home')?.key };
  return CommonActions.reset({ routes: name === 'Home' ? [home] : [home, { name }] });
}

/**
 * A browser's history grows only with the stack, so the pages behind stay in it. Their new keys
 * close them, which lets an unsaved form ask first.
 */
function overHistory(name: ScreenName, state: NavigationState) {
  const kept = state.routes.at(-1)?.name === name ? state.routes.slice(0, -1) : state.routes;
  const behind = kept.map((route) =>
    isClosed(route) ? route : { ...route, key: route.key + CLOSED },
  );
  const routes = [...behind, { name, key: FROM_MENU + randomUUID() }];
  return CommonActions.reset({ ...state, routes, index: behind.length });
}

export function openFromMenu(name: ScreenName): void {
  if (Platform.OS !== 'web') return navigationRef.dispatch((state) => overHome(name, state));
  // An open drawer is a step of the history too, which must be taken back before this one is added.
  setTimeout(() => navigationRef.dispatch((state) => overHistory(name, state)));
}
