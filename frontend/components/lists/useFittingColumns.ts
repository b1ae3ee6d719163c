import { sumBy } from 'es-toolkit/math/sumBy';
import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { TOUCH_TARGET } from '../../constants/theme';
import { useLayout } from '../../hooks/useLayout';
import { usePageStyle } from '../layouts/Page';
import { CELL_PADDING, type Column } from './table';

/** The columns for which a page of this width has room. Undefined where there is no room for a table. */
export function useFittingColumns<Item, Key extends string>(
  all: Column<Item, Key>[] | undefined,
  pageWidth: number,
  hasBoxes: boolean,
) {
  const { wide } = useLayout();
  const { fontScale } = useWindowDimensions();
  const margins = 2 * (usePageStyle().padding + CELL_PADDING) + (hasBoxes ? TOUCH_TARGET : 0);
  const major = useMemo(() => all?.filter(({ minor }) => !minor), [all]);
  if (!wide) return undefined;
  return [all, major].find(
    (columns) => columns && sumBy(columns, ({ width }) => width) * fontScale + margins <= pageWidth,
  );
}
