import calendar from '@iconify-icons/mdi/calendar-outline';
import shieldCheck from '@iconify-icons/mdi/shield-check-outline';
import { listBreaches, type Breach } from '@prumo/core/contracts/reports/breaches';
import { breachKinds, breachNames } from '@prumo/core/rules/reports/breaches';
import { formatDuration } from '@prumo/core/time/minutes';
import type { Month } from '@prumo/core/time/units';
import { screenIcons } from '../../../../constants/screen-icons';
import { useApiList } from '../../../../hooks/api/useApi';
import { useWarningText } from '../../../../hooks/hours/useWarningText';
import { useMonthAndTeam } from '../../../../hooks/reports/useMonthAndTeam';
import { useFormat } from '../../../../hooks/useFormat';
import { useMember } from '../../../../hooks/useMember';
import { useParams, useScreens } from '../../../../hooks/useScreens';
import { useTexts } from '../../../../hooks/useTexts';
import { breachTexts } from '../../../../locales/reports/breaches';
import { useLanguage } from '../../../../stores/preferences';
import { Fact } from '../../../common/Fact';
import { Heading, Text } from '../../../common/Text';
import { Stack } from '../../../layouts/Stack';
import { PageMessage } from '../../../layouts/States';
import { PagedList } from '../../../lists/PagedList';
import { RecordCard } from '../../../lists/RecordCard';

/** What a breach's card says, and where it leads. */
function useBreach({ kind, employeeId, date, actual, limit }: Breach, month: Month) {
  const t = useTexts(breachTexts);
  const format = useFormat();
  const screens = useScreens();
  const { can } = useMember();
  const describe = useWarningText();
  if (kind === 'overdue_bank')
    return {
      text: t('bank', { hours: formatDuration(actual), date: format.date(date) }),
      open: () => screens.navigate('Bank', { employeeId }),
    };
  if (kind === 'overdue_vacation')
    return {
      text: t('vacation', { count: actual, date: format.date(date) }),
      open: () =>
        can('team:watch')
          ? screens.navigate('PersonVacations', { employeeId })
          : screens.navigate('Mirror', { employeeId, month }),
    };
  return {
    day: format.longDate(date),
    text: describe({ code: kind, actual, limit }),
    open: () => screens.navigate('Day', { employeeId, date }),
  };
}

function BreachCard({ breach, month }: { breach: Breach; month: Month }) {
  const { day, text, open } = useBreach(breach, month);
  return (
    <RecordCard title={breach.name} stripe="warning" onPress={open}>
      {day ? <Fact icon={calendar} text={day} /> : null}
      <Fact icon={screenIcons.Teams} text={breach.teamName} />
      <Text style={{ width: '100%' }}>{text}</Text>
    </RecordCard>
  );
}

/** The days, or the people, behind one figure of the breaches report. */
export function BreachList() {
  const t = useTexts(breachTexts);
  const language = useLanguage();
  const format = useFormat();
  const params = useParams<'Breaches'>();
  const kind = breachKinds.find((each) => each === params.kind) ?? 'overtime';
  const query = useMonthAndTeam('current');
  return (
    <PagedList
      list={useApiList(listBreaches, { query: { ...query, kind } })}
      keyOf={({ employeeId, date }) => `${employeeId} ${date}`}
      header={
        <Stack gap={0}>
          <Heading variant="titleLarge">{breachNames[kind][language]}</Heading>
          <Text tone="neutral">{format.month(query.month)}</Text>
        </Stack>
      }
      empty={
        <PageMessage
          icon={shieldCheck}
          tone="success"
          title={t('noneOfKind')}
          text={t('countsWhenOver')}
        />
      }
      renderItem={(breach) => <BreachCard breach={breach} month={query.month} />}
    />
  );
}
