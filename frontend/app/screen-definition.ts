import type { Action } from '@prumo/core/rules/access';
import type { ComponentType } from 'react';
import type { ScreenName } from '../hooks/useScreens';

export interface ScreenDefinition {
  /** Also the key of its title in locales/screen-titles.ts. */
  name: ScreenName;
  /** Its address. Parameters that the path does not name go in the query. */
  path: string;
  component: ComponentType;
  /** Others see "Access denied". The server checks again. */
  access?: Action;
  /** The screen that it opens from. It gets a back arrow, and lights that screen's menu item. */
  parent?: ScreenName;
}

export const pathsOf = (screens: ScreenDefinition[]) =>
  Object.fromEntries(screens.map(({ name, path }) => [name, path]));
