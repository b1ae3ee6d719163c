import alert from '@iconify-icons/mdi/alert';
import beach from '@iconify-icons/mdi/beach';
import calendarRemove from '@iconify-icons/mdi/calendar-remove-outline';
import hand from '@iconify-icons/mdi/hand-back-right';
import phone from '@iconify-icons/mdi/phone';
import pin from '@iconify-icons/mdi/pin';
import star from '@iconify-icons/mdi/star';
import type { RosterDay } from '@prumo/core/contracts/rosters/rosters';
import { workOf } from '@prumo/core/rules/schedules/dated-plans';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '../../../../hooks/useAppTheme';
import { useTexts } from '../../../../hooks/useTexts';
import { rosterTexts } from '../../../../locales/rosters/roster';
import { Icon, type Glyph } from '../../../common/Icon';
import { sheetStyle } from '../../../common/sheet-style';
import { GridText } from './GridText';

const icons: Partial<Record<RosterDay['kind'], Glyph>> = {
  vacation: beach,
  leave: calendarRemove,
  holiday: star,
};

interface Props {
  day: Omit<RosterDay, 'date'>;
  warned?: boolean;
  /** There is room for the start and the end. */
  roomy?: boolean;
}

function workText({ plan }: Props['day'], roomy = false) {
  const { times, dailyMin } = workOf(plan) ?? {};
  if (!times) return `${Math.round((dailyMin ?? 0) / 60)}h`;
  return roomy ? `${times.start}\n${times.end}` : String(Number(times.start.slice(0, 2)));
}

/** How one day looks. Whatever holds it takes the touch and carries the name. */
export const Cell = memo(function Cell({ day, warned, roomy }: Props) {
  const t = useTexts(rosterTexts);
  const { colors, tones } = useAppTheme();
  const { kind, plan } = day;
  const quiet = { color: tones.neutral.color, container: 'transparent' };
  const off = { color: colors.onPrimaryContainer, container: colors.primaryContainer };
  const { color, container } = {
    work: plan.extra ? tones.warning : { ...quiet, container: colors.surface },
    rest: off,
    free: off,
    holiday: off,
    vacation: tones.success,
    leave: tones.neutral,
    no_shift: quiet,
    untracked: quiet,
  }[kind];
  const icon = icons[kind];
  const mark = (glyph: Glyph, corner: object, tint = color) => (
    <View style={[styles.mark, corner]}>
      <Icon icon={glyph} size={10} color={tint} />
    </View>
  );
  const border = warned ? tones.warning.color : kind === 'work' ? colors.outlineVariant : container;
  return (
    <View style={cellStyle(container, border)}>
      {icon && <Icon icon={icon} size={16} color={color} />}
      {kind === 'work' && <GridText color={color}>{workText(day, roomy)}</GridText>}
      {(kind === 'rest' || kind === 'free') && (
        <GridText bold color={color}>
          {t(roomy ? 'offWord' : 'offLetter')}
        </GridText>
      )}
      {day.pinned && mark(pin, { top: 0, right: 0 })}
      {warned && mark(alert, { top: 0, left: 0 }, tones.warning.color)}
      {day.askedOff && mark(hand, { bottom: 2, left: 0 }, tones.success.color)}
      {plan.onCall && mark(phone, { bottom: 2, right: 0 })}
      {day.published && <View style={[styles.changed, { backgroundColor: colors.primary }]} />}
    </View>
  );
});

const cellStyle = sheetStyle((backgroundColor: string, borderColor: string) => ({
  flex: 1,
  margin: 1,
  alignItems: 'center',
  justifyContent: 'center',
  borderRadius: 6,
  borderWidth: 1,
  borderColor,
  backgroundColor,
  pointerEvents: 'none',
}));

const styles = StyleSheet.create({
  mark: { position: 'absolute' },
  changed: { position: 'absolute', bottom: 1, width: 8, height: 2, borderRadius: 1 },
});
