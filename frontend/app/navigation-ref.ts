import { createNavigationContainerRef, type ParamListBase } from '@react-navigation/native';

/** Dispatches to the navigator of the screen in view. */
export const navigationRef = createNavigationContainerRef<ParamListBase>();
