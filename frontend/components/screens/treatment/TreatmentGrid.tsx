import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { radii } from '../../../constants/theme';
import { useGridKeys } from '../../../hooks/treatment/useGridKeys';
import { useSheet, useSheetState } from '../../../hooks/treatment/useSheet';
import type { TreatmentActions } from '../../../hooks/treatment/useTreatmentActions';
import { useAppTheme } from '../../../hooks/useAppTheme';
import { useFormat } from '../../../hooks/useFormat';
import { useTexts } from '../../../hooks/useTexts';
import { commonTexts } from '../../../locales/common';
import { treatmentTexts } from '../../../locales/treatment/treatment';
import { areAllTicked, tickAll } from '../../../services/treatment/sheet';
import { ToggleMark } from '../../choices/Toggles';
import { Text } from '../../common/Text';
import { stickyTop } from '../../lists/table';
import { useBlockList } from '../../lists/useBlockList';
import { cellStyles, rowStyle } from './GridCells';
import { GridRow } from './GridRow';

const COLUMNS = ['name', 'day', 'plan', 'punches', 'balance', 'problem', 'fix'] as const;

function Headings() {
  const t = useTexts(treatmentTexts);
  const common = useTexts(commonTexts);
  const sheet = useSheet();
  const isTicked = useSheetState(areAllTicked);
  const backgroundColor = useAppTheme().colors.surfaceVariant;
  return (
    <View role="row" style={[rowStyle, stickyTop, { backgroundColor }]}>
      <View
        role="columnheader"
        aria-label={t('tickAll')}
        style={cellStyles.tick}
        {...{ onClick: () => tickAll(sheet, !isTicked) }}
      >
        <ToggleMark kind="checkbox" checked={isTicked} />
      </View>
      {COLUMNS.map((name) => (
        <View key={name} role="columnheader" style={cellStyles[name]}>
          <Text variant="labelMedium" tone="neutral">
            {name === 'name' ? common('employee') : t(name)}
          </Text>
        </View>
      ))}
    </View>
  );
}

export function UnloadedDays() {
  const t = useTexts(treatmentTexts);
  const { number } = useFormat();
  const unloaded = useSheetState((state) => state.unloaded);
  if (!unloaded) return null;
  return <Text tone="neutral">{t('unloaded', { number: number(unloaded) })}</Text>;
}

/** For a browser with a keyboard. The grid itself holds the focus, so no key is lost between rows. */
export function TreatmentGrid({ order, actions }: { order: string[]; actions: TreatmentActions }) {
  const t = useTexts(treatmentTexts);
  const { colors } = useAppTheme();
  const cursor = useSheetState((state) => state.cursor);
  const steps = useSheetState(({ history }) => history.length);
  const { rows, onScroll } = useBlockList(order, cursor, GridRow);
  const grid = useRef<ScrollView & HTMLElement>(null);
  const isInFront = useIsFocused() && !actions.question;
  useEffect(() => {
    // After a closing dialog has given the focus back to the button that opened it.
    const timer = setTimeout(() => isInFront && grid.current?.focus({ preventScroll: true }));
    return () => clearTimeout(timer);
  }, [isInFront, steps]);

  const keyboard = {
    onKeyDown: useGridKeys(actions),
    'aria-activedescendant': cursor,
    'aria-multiselectable': true,
  };
  return (
    <ScrollView
      ref={grid}
      role="grid"
      tabIndex={0}
      aria-label={t('days')}
      {...keyboard}
      onScroll={onScroll}
      scrollEventThrottle={16}
      style={{
        flex: 1,
        borderWidth: 1,
        borderRadius: radii.field,
        borderColor: colors.outlineVariant,
        backgroundColor: colors.surface,
      }}
    >
      <Headings />
      {rows}
    </ScrollView>
  );
}
