import type { Roster } from '@prumo/core/contracts/rosters/rosters';
import { weeksOf } from '@prumo/core/rules/rosters/weeks';
import { addDays, calendarMonth, rangeText } from '@prumo/core/time/calendar';
import { useState } from 'react';
import { copyPersonEdits, copyWeekEdits } from '../../../../hooks/rosters/cell-edits';
import type { RosterDraft } from '../../../../hooks/rosters/useRosterDraft';
import { useFormat } from '../../../../hooks/useFormat';
import { useTexts } from '../../../../hooks/useTexts';
import { rosterTexts } from '../../../../locales/rosters/roster';
import { Segments } from '../../../choices/Segments';
import { Select } from '../../../choices/Select';
import { Text } from '../../../common/Text';
import { Dialog } from '../../../modals/Dialog';

const units = ['week', 'person'] as const;
const LATER = 'later';

interface Props {
  roster: Roster;
  draft: RosterDraft;
  onClose: () => void;
}

export function CopyDialog({ roster, draft, onClose }: Props) {
  const t = useTexts(rosterTexts);
  const { dayAndMonth } = useFormat();
  const [unit, setUnit] = useState<(typeof units)[number]>('week');
  const [{ from, to }, setEnds] = useState({ from: '', to: '' });
  const mondays = weeksOf(calendarMonth(roster.month)).flatMap((week) => week.slice(0, 1));
  const options =
    unit === 'week'
      ? mondays.map((value) => ({
          value,
          label: rangeText({ from: value, to: addDays(value, 6) }, dayAndMonth),
        }))
      : roster.people.map(({ employeeId, name }) => ({ value: employeeId, label: name }));
  const targets = [
    ...(unit === 'week' ? [{ value: LATER, label: t('laterWeeks') }] : []),
    ...options.filter(({ value }) => value !== from),
  ];
  const editsOf = (latest: Roster) =>
    unit === 'week'
      ? copyWeekEdits(latest, from, to === LATER ? mondays.filter((monday) => monday > from) : [to])
      : copyPersonEdits(latest, from, to);
  const count = from && to ? editsOf(roster).length : undefined;
  function copy() {
    draft.edit(editsOf);
    onClose();
  }
  return (
    <Dialog
      title={t('copy')}
      onClose={onClose}
      action={{ label: t('copy'), disabled: !count, onPress: copy }}
    >
      <Segments
        label={t('copyWhat')}
        hint={t(`copyHint.${unit}`)}
        value={unit}
        onChange={(chosen) => {
          setUnit(chosen);
          setEnds({ from: '', to: '' });
        }}
        options={units.map((value) => ({ value, label: t(value) }))}
      />
      <Select
        label={t('copyFrom')}
        options={options}
        value={from}
        onChange={(chosen) => setEnds({ from: chosen, to })}
      />
      <Select
        label={t('copyTo')}
        options={targets}
        value={to}
        onChange={(chosen) => setEnds({ from, to: chosen })}
      />
      {count !== undefined && <Text>{t('copyCount', { count })}</Text>}
    </Dialog>
  );
}
