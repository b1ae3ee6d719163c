import enterKey from '@iconify-icons/mdi/keyboard-return';
import type { DayToTreat } from '@prumo/core/contracts/treatment/treatment';
import { memo, useEffect, useRef } from 'react';
import { View } from 'react-native';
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
import { Balance } from '../../hours/Balance';
import { Row } from '../../layouts/Stack';
import { DayStatus } from './DayStatus';
import { Cell, cellStyles, CellText, cellType, rowStyle } from './GridCells';

/** Keeps the cursor clear of the headings, with the rows that come next in view. */
const scrollMargins: object = { scrollMarginTop: 2 * DESK_ROW, scrollMarginBottom: 3 * DESK_ROW };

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
          paddingVertical: 2,
          borderWidth: 2,
          borderRadius: 4,
          borderColor: color,
          backgroundColor: colors.surface,
        }}
      >
        <CellText bold>{typed}</CellText>
        <View style={{ width: 1.5, height: 16, backgroundColor: color }} />
      </Row>
      {isMistyped && <CellText tone="danger">{t('mistyped')}</CellText>}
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
      {outcome && <DayStatus outcome={outcome} style={cellType} />}
      {isOpen && suggestion && (
        <Row gap={4} justify="space-between">
          <CellText bold tone="primary">
            {words.fix('do', day, suggestion)}
          </CellText>
          <View style={{ width: 16, height: 16 }}>
            {hasCursor && <Icon icon={enterKey} size={16} tone="primary" />}
          </View>
        </Row>
      )}
      {isOpen && !suggestion && (
        <CellText tone="neutral">{t(heldBy ? `held.${heldBy}` : 'noSuggestion')}</CellText>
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
        <CellText bold>{day.employeeName}</CellText>
      </Cell>
      <Cell name="day">
        <CellText>{format.shortDate(day.date)}</CellText>
      </Cell>
      <Cell name="plan">
        <CellText tone="neutral">{words.plan(day)}</CellText>
      </Cell>
      <Cell name="punches">
        <CellText tone={marks.length > 0 ? undefined : 'neutral'}>
          {marks.map(({ at }) => format.time(at)).join(' ') || t('noPunches')}
        </CellText>
      </Cell>
      <Cell name="balance">
        {!problems.includes('incomplete') && <Balance minutes={day.balanceMin} style={cellType} />}
      </Cell>
      <Cell name="problem">
        <CellText tone={problems.length > 0 ? toneOfProblems(problems) : 'neutral'}>
          {problems.length > 0 ? wrong.filter(Boolean).join(' · ') : t('settled')}
        </CellText>
      </Cell>
    </>
  );
});

/** It follows only its own part of the sheet, so a key draws two rows however many there are. */
export const GridRow = memo(function GridRow({ rowKey }: { rowKey: string }) {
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
});
