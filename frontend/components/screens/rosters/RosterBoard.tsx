import type { Roster, RosterPerson } from '@prumo/core/contracts/rosters/rosters';
import { addDays, calendarMonth, isWithin, mondayOf } from '@prumo/core/time/calendar';
import type { LocalDate } from '@prumo/core/time/units';
import { useState, type ReactNode } from 'react';
import { paintEdits, type Brush } from '../../../hooks/rosters/cell-edits';
import { useRosterDraft } from '../../../hooks/rosters/useRosterDraft';
import { useCurrentDate } from '../../../hooks/time/useCurrentDate';
import { useLayout } from '../../../hooks/useLayout';
import { useTexts } from '../../../hooks/useTexts';
import { rosterTexts } from '../../../locales/rosters/roster';
import { notify } from '../../../stores/notices';
import { Segments } from '../../choices/Segments';
import { Tag } from '../../common/Tag';
import { Row, Stack } from '../../layouts/Stack';
import { DayDialog } from './dialogs/DayDialog';
import { Findings } from './Findings';
import { RosterGrid } from './grid/RosterGrid';
import { RosterBar } from './RosterBar';
import { RosterTools } from './RosterTools';

const statusTones = { draft: 'warning', solving: 'primary', published: 'success' } as const;
const views = ['month', 'week'] as const;

export function RosterBoard({ roster, pickers }: { roster: Roster; pickers: ReactNode }) {
  const t = useTexts(rosterTexts);
  const { roomy } = useLayout();
  const draft = useRosterDraft(roster);
  const [tomorrow, range] = [addDays(useCurrentDate(), 1), calendarMonth(roster.month)];
  const [monday, setMonday] = useState(mondayOf(isWithin(tomorrow, range) ? tomorrow : range.from));
  const [view, setView] = useState<(typeof views)[number]>('month');
  const [brush, setBrush] = useState<Brush>({ kind: 'off' });
  const [openDate, setOpenDate] = useState<LocalDate>();

  function paint({ employeeId, days }: RosterPerson, dates: LocalDate[]) {
    const locks = days.filter(({ date }) => dates.includes(date)).map(({ lock }) => lock);
    if (locks[0] && locks.every(Boolean)) notify(t(`lock.${locks[0]}`), 'danger');
    else draft.edit((latest) => paintEdits(latest, employeeId, dates, brush));
  }

  const header = (
    <Stack gap={4} style={{ paddingBottom: 8 }}>
      <Row wrap style={{ rowGap: 4 }}>
        {pickers}
        <Tag tone={statusTones[roster.status]} label={t(`status.${roster.status}`)} />
        {roomy && (
          <Stack style={{ marginLeft: 'auto', width: 220 }}>
            <Segments
              label={t('view')}
              value={view}
              onChange={setView}
              options={views.map((value) => ({ value, label: t(value) }))}
            />
          </Stack>
        )}
      </Row>
      <RosterTools roster={roster} draft={draft} />
    </Stack>
  );
  return (
    <>
      <RosterGrid
        roster={roster}
        header={header}
        footer={<Findings roster={roster} />}
        week={roomy && view === 'month' ? undefined : { monday, onChange: setMonday }}
        onPaint={paint}
        onOpenDay={setOpenDate}
      />
      <RosterBar roster={roster} draft={draft} brush={brush} onBrush={setBrush} />
      {openDate ? (
        <DayDialog roster={roster} date={openDate} onClose={() => setOpenDate(undefined)} />
      ) : null}
    </>
  );
}
