import { CommonActions, StackActions, useNavigation, useRoute } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { createContext, useContext } from 'react';

declare global {
  /** Each screen's parameters, by name. Every route table under app/ adds its own. */
  interface ScreenParams {
    Home: undefined;
  }
}

export type ScreenName = keyof ScreenParams;

export const useScreens = () =>
  useNavigation<NativeStackNavigationProp<Pick<ScreenParams, ScreenName>>>();

/** They come from the address, so they are text and survive a reload. */
export const useParams = <Name extends ScreenName>() =>
  (useRoute().params ?? {}) as NonNullable<ScreenParams[Name]>;

/** Goes to the first screen of whoever is there: Home, Sign-in or the terminal. */
export function useGoToStart() {
  const navigation = useNavigation();
  return () => {
    let root = navigation;
    while (root.getParent()) root = root.getParent();
    const [name] = root.getState()?.routeNames ?? [];
    if (name) root.dispatch(CommonActions.reset({ routes: [{ name }] }));
  };
}

/** The screen that a screen belongs under. */
export const ParentScreenContext = createContext<ScreenName>('Home');

/** After a reload, or from a link, nothing is behind the screen; it then gives way to its parent. */
export function useGoBack() {
  const navigation = useNavigation();
  const parent = useContext(ParentScreenContext);
  return () =>
    navigation.getState()?.index
      ? navigation.goBack()
      : navigation.dispatch(StackActions.replace(parent));
}
