import enterKey from '@iconify-icons/mdi/keyboard-return';
import type { DayToTreat } from '@prumo/core/contracts/treatment/treatment';
import { memo, useEffect, useRef, type ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { DESK_ROW } from '../../../constants/theme';
import { toneOfProblems, useDayWords } from '../../../hooks/treatment/useDayWords';
import { useSheet, useSheetState } from '../../../hooks/treatment/useSheet';
import { useAppTheme } from '../../../hooks/useAppTheme';
import { useFormat } from '../../../hooks/useFormat';
import { useTexts } from '../../../hooks/useTexts';
import { treatmentTexts } from '../../../locales/treatment/treatment';
import { placeCursor, setTicked, tickUpTo, type Outcome } from '../../../services/treatment/sheet';
import { ToggleMark } from '../../choices/Toggles';
import { Icon } from '../../common/Icon';
import { Text } from '../../common/Text';
import { Balance } from '../../hours/Balance';
import { Row } from '../../layouts/Stack';
import { DayStatus } from './DayStatus';

const cell = (flexBasis: number, more?: ViewStyle): ViewStyle => ({
  flexBasis,
  flexShrink: 1,
  justifyContent: 'center',
  paddingHorizontal: 5,
  paddingVertical: 2,
  ...more,
});

export const cellStyles = {
  tick: cell(38, { flexShrink: 0, alignItems: 'flex-end' }),
  name: cell(150, { flexGrow: 2 }),
  day: cell(90),
  plan: cell(184),
  punches: cell(172, { flexGrow: 1 }),
  balance: cell(64, { alignItems: 'flex-end', paddingRight: 10 }),
  problem: cell(160, { flexGrow: 2 }),
  fix: cell(206, { flexGrow: 1 }),
};

export const rowStyle = { flexDirection: 'row', minHeight: DESK_ROW } as const;

/** Keeps the cursor clear of the headings, with the rows that come next in view. */
const scrollMargins: object = { scrollMarginTop: 2 * DESK_ROW, scrollMarginBottom: 3 * DESK_ROW };

const Cell = ({ name, children }: { name: keyof typeof cellStyles; children: ReactNode }) => (
  <View role="cell" style={cellStyles[name]}>
    {children}
  </View>
);

function TypedTime() {
  const t = useTexts(treatmentTexts);
  const { colors, tones } = useAppTheme();
  const typed = useSheetState((state) => state.typed);
  const isMistyped = useSheetState((state) => state.isMistyped);
  const { color } = tones[isMistyped ? 'danger' : 'primary'];
  return (
    <View role="status">
      <Row
        gap={1}
        style={{
          paddingHorizontal: 6,
          borderWidth: 2,
          borderRadius: 4,
          borderColor: color,
          backgroundColor: colors.surface,
        }}
      >
        <Text bold>{typed}</Text>
        <View style={{ width: 1.5, height: 16, backgroundColor: color }} />
      </Row>
      {isMistyped && <Text tone="danger">{t('mistyped')}</Text>}
    </View>
  );
}

interface FixProps {
  day: DayToTreat;
  outcome: Outcome | undefined;
  hasCursor: boolean;
}

function FixCell({ day, outcome, hasCursor }: FixProps) {
  const t = useTexts(treatmentTexts);
  const words = useDayWords();
  const isTyping = useSheetState(({ typed }) => hasCursor && typed !== '');
  const { suggestion, heldBy } = day;
  const isOpen = day.problems.length > 0 && outcome?.state !== 'saving';
  if (isTyping) return <TypedTime />;
  return (
    <>
      {outcome && <DayStatus outcome={outcome} />}
      {isOpen && suggestion && (
        <Row gap={4} justify="space-between">
          <Text bold tone="primary">
            {words.fix('do', day, suggestion)}
          </Text>
          <View style={{ opacity: hasCursor ? 1 : 0 }}>
            <Icon icon={enterKey} size={16} tone="primary" />
          </View>
        </Row>
      )}
      {isOpen && !suggestion && (
        <Text tone="neutral">{t(heldBy ? `held.${heldBy}` : 'noSuggestion')}</Text>
      )}
    </>
  );
}

const Facts = memo(function Facts({ day }: { day: DayToTreat }) {
  const t = useTexts(treatmentTexts);
  const words = useDayWords();
  const format = useFormat();
  const { marks, problems } = day;
  const wrong = [...words.problems(day).map(({ label }) => label), words.asked(day)];
  return (
    <>
      <Cell name="name">
        <Text bold>{day.employeeName}</Text>
      </Cell>
      <Cell name="day">
        <Text>{format.shortDate(day.date)}</Text>
      </Cell>
      <Cell name="plan">
        <Text tone="neutral">{words.plan(day)}</Text>
      </Cell>
      <Cell name="punches">
        <Text tone={marks.length > 0 ? undefined : 'neutral'}>
          {marks.map(({ at }) => format.time(at)).join(' ') || t('noPunches')}
        </Text>
      </Cell>
      <Cell name="balance">
        {!problems.includes('incomplete') && <Balance minutes={day.balanceMin} />}
      </Cell>
      <Cell name="problem">
        <Text tone={problems.length > 0 ? toneOfProblems(problems) : 'neutral'}>
          {problems.length > 0 ? wrong.filter(Boolean).join(' · ') : t('settled')}
        </Text>
      </Cell>
    </>
  );
});

/** It follows only its own part of the sheet, so a key draws two rows however many there are. */
export function GridRow({ rowKey }: { rowKey: string }) {
  const sheet = useSheet();
  const { colors, tones } = useAppTheme();
  const day = useSheetState(({ days }) => days.get(rowKey));
  const outcome = useSheetState(({ outcomes }) => outcomes.get(rowKey));
  const isTicked = useSheetState(({ ticked }) => ticked.has(rowKey));
  const hasCursor = useSheetState(({ cursor }) => cursor === rowKey);
  const row = useRef<View & HTMLElement>(null);
  useEffect(() => {
    if (hasCursor) row.current?.scrollIntoView({ block: 'nearest' });
  }, [hasCursor]);
  if (!day) return null;

  const tick = ({ shiftKey }: MouseEvent) =>
    shiftKey ? tickUpTo(sheet, rowKey) : setTicked(sheet, [rowKey], !isTicked);
  return (
    <View
      ref={row}
      id={rowKey}
      role="row"
      aria-selected={isTicked}
      {...{ onClick: () => placeCursor(sheet, rowKey) }}
      style={[
        rowStyle,
        scrollMargins,
        { borderBottomWidth: 1, borderColor: colors.outlineVariant },
        isTicked && { backgroundColor: tones.primary.container },
        hasCursor && { boxShadow: `inset 0 0 0 2px ${colors.primary}` },
      ]}
    >
      <View role="cell" style={cellStyles.tick} {...{ onClick: tick }}>
        {day.problems.length > 0 && !day.heldBy && (
          <ToggleMark kind="checkbox" checked={isTicked} />
        )}
      </View>
      <Facts day={day} />
      <Cell name="fix">
        <FixCell day={day} outcome={outcome} hasCursor={hasCursor} />
      </Cell>
    </View>
  );
}
