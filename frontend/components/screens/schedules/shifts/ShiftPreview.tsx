import { holidayEndpoints } from '@prumo/core/contracts/schedules/holidays';
import { newShift, shiftDraft } from '@prumo/core/contracts/schedules/shifts';
import { defaultParameters } from '@prumo/core/rules/agreements/parameters';
import { ruleBookOf } from '@prumo/core/rules/agreements/terms';
import { planDay, type DayPlan } from '@prumo/core/rules/hours/plan/day-plan';
import { weekLoadOf } from '@prumo/core/rules/hours/plan/shift-load';
import type { Schedule } from '@prumo/core/rules/hours/timesheet';
import type { ShiftDefinition } from '@prumo/core/rules/schedules/shift-definition';
import { formatDayTimes } from '@prumo/core/rules/schedules/shift-text';
import { addDays, datesIn, laterOf, weekdayOf } from '@prumo/core/time/calendar';
import { formatDuration } from '@prumo/core/time/minutes';
import type { LocalDate } from '@prumo/core/time/units';
import { useWatch } from 'react-hook-form';
import { useWindowDimensions } from 'react-native';
import { screenIcons } from '../../../../constants/screen-icons';
import { radii } from '../../../../constants/theme';
import { useApiList } from '../../../../hooks/api/useApi';
import { useCurrentDate } from '../../../../hooks/time/useCurrentDate';
import { useAppTheme } from '../../../../hooks/useAppTheme';
import { useFormat } from '../../../../hooks/useFormat';
import { useTexts } from '../../../../hooks/useTexts';
import { dayTexts } from '../../../../locales/hours/days';
import { shiftTexts } from '../../../../locales/schedules/shifts';
import { Callout } from '../../../common/Callout';
import { LabelledValue } from '../../../common/Fact';
import { Icon } from '../../../common/Icon';
import { ShareBar } from '../../../common/ShareBar';
import { Text } from '../../../common/Text';
import { Row, Stack } from '../../../layouts/Stack';
import type { ShiftForm } from './shift-form';

const DRAFT = 'draft';

function PreviewDay({ plan: { date, kind, times, dailyMin } }: { plan: DayPlan }) {
  const t = useTexts(shiftTexts);
  const tDay = useTexts(dayTexts);
  const format = useFormat();
  const { colors, tones } = useAppTheme();
  const hours = dailyMin === null ? undefined : formatDuration(dailyMin);
  const duty = times ? `${times.start}\n${times.end}` : hours;
  const tone = duty ? 'primary' : kind === 'holiday' ? 'warning' : 'neutral';
  const isOff = kind === 'rest' || kind === 'free';
  const summary = times
    ? formatDayTimes(times)
    : (hours ?? tDay(kind === 'holiday' ? 'kind.holiday' : 'kind.rest'));
  return (
    <Stack
      fill
      accessible
      role="img"
      aria-label={`${format.shortDate(date)}: ${summary}`}
      gap={0}
      align="center"
      style={{
        minWidth: 32 * useWindowDimensions().fontScale,
        paddingVertical: 6,
        borderRadius: radii.field,
        borderWidth: 1,
        borderColor: isOff ? colors.outlineVariant : tones[tone].container,
        backgroundColor: isOff ? undefined : tones[tone].container,
      }}
    >
      <Text variant="bodySmall" tone="neutral">
        {format.shortWeekday(weekdayOf(date))}
      </Text>
      <Text variant="titleMedium" tone={tone}>
        {date.slice(8)}
      </Text>
      {kind === 'holiday' ? (
        <Icon icon={screenIcons.Holidays} tone={tone} />
      ) : (
        <Text center variant="bodySmall" tone={duty ? undefined : tone}>
          {duty ?? t('restDay')}
        </Text>
      )}
    </Stack>
  );
}

function WeekTotal({ shift, date }: { shift: ShiftDefinition; date: LocalDate }) {
  const t = useTexts(shiftTexts);
  const { plannedMin, limitMin, overLimit, tooFewRestDays, requiredRestDays } = weekLoadOf(
    shift,
    date,
  );
  const tone = overLimit ? 'warning' : 'success';
  return (
    <>
      <LabelledValue
        label={t(shift.cycle ? 'weekAverage' : 'weekTotal')}
        value={t('ofLimit', {
          planned: formatDuration(plannedMin),
          limit: formatDuration(limitMin),
        })}
        tone={tone}
      />
      <ShareBar total={limitMin} shares={[{ tone, amount: plannedMin }]} />
      <Text variant="bodySmall" tone="neutral">
        {t('limitHint', { date: useFormat().date(date) })}
      </Text>
      {overLimit && (
        <Callout
          tone="warning"
          text={t('overLimit', { excess: formatDuration(plannedMin - limitMin) })}
        />
      )}
      {tooFewRestDays && (
        <Callout tone="warning" text={t('tooFewRestDays', { days: requiredRestDays })} />
      )}
    </>
  );
}

/** The draft as the hour rules would plan it, from the day on which it takes effect. */
export function ShiftPreview({ form }: { form: ShiftForm }) {
  const t = useTexts(shiftTexts);
  const today = useCurrentDate();
  const { zone } = useFormat();
  const holidays = useApiList(holidayEndpoints.list, { query: { active: true, limit: 500 } });
  const typed = useWatch({ control: form.control });
  const { data: draft } = shiftDraft.safeParse({
    ...typed,
    name: DRAFT,
    siteLat: null,
    siteLng: null,
  });
  if (!draft) return <Text tone="neutral">{t('previewPending')}</Text>;

  const shift = newShift(draft);
  const from = laterOf(today, draft.effectiveFrom ?? today);
  const schedule: Schedule = {
    ...ruleBookOf(defaultParameters),
    zone,
    assignments: [{ effectiveFrom: from, value: DRAFT }],
    shifts: { [DRAFT]: [{ effectiveFrom: from, value: shift }] },
    holidays: Object.fromEntries(holidays.data?.map(({ date, name }) => [date, name]) ?? []),
    planChanges: {},
    vacations: [],
  };
  return (
    <>
      <Stack gap={4}>
        {[from, addDays(from, 7)].map((first) => (
          <Row key={first} wrap gap={4} align="stretch">
            {datesIn({ from: first, to: addDays(first, 6) }).map((date) => (
              <PreviewDay key={date} plan={planDay(schedule, date)} />
            ))}
          </Row>
        ))}
      </Stack>
      <WeekTotal shift={shift} date={from} />
    </>
  );
}
