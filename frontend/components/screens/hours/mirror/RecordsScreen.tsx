import { useMirror } from '../../../../hooks/hours/useMirror';
import { useMember } from '../../../../hooks/useMember';
import { useTexts } from '../../../../hooks/useTexts';
import { mirrorTexts } from '../../../../locales/hours/mirror';
import { DayRow, LEAST_DAY_HEIGHT } from '../../../hours/DayRow';
import { NotAnEmployee } from '../../../hours/NotAnEmployee';
import { MonthPicker } from '../../../inputs/MonthPicker';
import { Page } from '../../../layouts/Page';
import { Stack } from '../../../layouts/Stack';
import { Loaded } from '../../../layouts/States';
import { ScreenfulFirst } from '../../../lists/ScreenfulFirst';
import { UnsentPunches } from '../../../sync/UnsentPunches';
import { IncompleteDays, NoRecords, recordedDays, type MonthProps } from './MonthParts';

function DaysSoFar({ mirror, onOpenDay }: MonthProps) {
  const days = recordedDays(mirror)
    .filter((day) => day.date <= mirror.today || day.marks.length > 0)
    .reverse();
  if (days.length === 0) return <NoRecords />;
  return (
    <Stack gap={8}>
      <IncompleteDays mirror={mirror} onOpenDay={onOpenDay} />
      <ScreenfulFirst rowHeight={LEAST_DAY_HEIGHT}>
        {days.map((day) => (
          <DayRow
            key={day.date}
            day={day}
            isToday={day.date === mirror.today}
            onPress={() => onOpenDay(day.date)}
          />
        ))}
      </ScreenfulFirst>
    </Stack>
  );
}

function OwnRecords({ employeeId }: { employeeId: string }) {
  const t = useTexts(mirrorTexts);
  const { currentMonth } = useMember();
  const { month, setMonth, query, openDay } = useMirror(employeeId);
  return (
    <Page intro={t('recordsIntro')}>
      <MonthPicker value={month} latest={currentMonth} onChange={setMonth} />
      <UnsentPunches employeeId={employeeId} />
      <Loaded query={query}>{(mirror) => <DaysSoFar mirror={mirror} onOpenDay={openDay} />}</Loaded>
    </Page>
  );
}

export function RecordsScreen() {
  const { employeeId } = useMember();
  return employeeId ? <OwnRecords employeeId={employeeId} /> : <NotAnEmployee />;
}
