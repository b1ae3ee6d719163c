import { listPeriods, type Period } from '@prumo/core/contracts/closing/periods';
import { employeeEndpoints } from '@prumo/core/contracts/employees/employees';
import { addMonths } from '@prumo/core/time/calendar';
import { partition } from 'es-toolkit/array/partition';
import { screenIcons } from '../../../constants/screen-icons';
import { useApiQuery } from '../../../hooks/api/useApi';
import { useAppTheme } from '../../../hooks/useAppTheme';
import { useFormat } from '../../../hooks/useFormat';
import { useMember } from '../../../hooks/useMember';
import { useScreens } from '../../../hooks/useScreens';
import { useTexts } from '../../../hooks/useTexts';
import { closingTexts } from '../../../locales/closing/closing';
import { accountantTexts } from '../../../locales/payroll/accountant';
import { screenTitles } from '../../../locales/screen-titles';
import { periodLooks } from '../../closing/period-looks';
import { Avatar } from '../../common/Avatar';
import { Button } from '../../common/Button';
import { Card } from '../../common/Card';
import { Tag } from '../../common/Tag';
import { Heading, Text } from '../../common/Text';
import { Grid } from '../../layouts/Grid';
import { Page } from '../../layouts/Page';
import { Loaded } from '../../layouts/States';
import { RecordCard } from '../../lists/RecordCard';
import { useShowMore } from '../../lists/useShowMore';

const shortcuts = ['Reports', 'TeamMirrors', 'Bank', 'Inspection'] as const;

const CARDS_AT_FIRST = 12;

function TeamCard({ period: { teamId, teamName, month, status, people } }: { period: Period }) {
  const screens = useScreens();
  return (
    <RecordCard title={teamName} onPress={() => screens.navigate('Payroll', { month, teamId })}>
      <Text tone="neutral">{useTexts(accountantTexts)('people', { ...people })}</Text>
      <Tag {...periodLooks[status]} label={useTexts(closingTexts)(`status.${status}`)} />
    </RecordCard>
  );
}

function LastMonth({ month, periods }: { month: string; periods: Period[] }) {
  const t = useTexts(accountantTexts);
  const screens = useScreens();
  const { colors } = useAppTheme();
  const total = periods.length;
  const [open, done] = partition(periods, ({ status }) => status === 'open');
  const closed = done.length;
  const { shown, moreButton } = useShowMore([...open, ...done], CARDS_AT_FIRST);
  const state = total === 0 ? 'empty' : closed === total ? 'ready' : 'waiting';
  return (
    <>
      <Card brand>
        <Text variant="labelLarge" color={colors.onBrandMuted}>
          {useMember().companyName}
        </Text>
        <Heading variant="headlineSmall" color={colors.onBrand}>
          {t(state, { month: useFormat().month(month) })}
        </Heading>
        <Text variant="bodyLarge" color={colors.onBrand}>
          {t(`${state}.why`, { closed, total })}
        </Text>
        <Button
          mode="tonal"
          label={t('openPayroll')}
          onPress={() => screens.navigate('Payroll', { month })}
          style={{ alignSelf: 'flex-start', marginTop: 8 }}
        />
      </Card>
      {total > 1 && (
        <>
          <Heading>{t('teams')}</Heading>
          <Grid minColumnWidth={340}>
            {shown.map((period) => (
              <TeamCard key={period.id} period={period} />
            ))}
          </Grid>
          {moreButton}
        </>
      )}
    </>
  );
}

function Leavers({ since }: { since: string }) {
  const t = useTexts(accountantTexts);
  const format = useFormat();
  const screens = useScreens();
  const { data } = useApiQuery(employeeEndpoints.list, { query: { leftSince: since, limit: 500 } });
  const { shown, moreButton } = useShowMore(data?.items ?? [], CARDS_AT_FIRST);
  if (shown.length === 0) return null;
  return (
    <>
      <Heading>{t('leavers')}</Heading>
      <Grid minColumnWidth={340}>
        {shown.map(({ id, name, terminatedOn }) => (
          <RecordCard
            key={id}
            title={name}
            leading={<Avatar name={name} />}
            onPress={() => screens.navigate('FinalStatement', { id })}
          >
            <Text tone="neutral">{t('lastDay', { date: format.date(terminatedOn ?? since) })}</Text>
          </RecordCard>
        ))}
      </Grid>
      {moreButton}
    </>
  );
}

/** It answers an accountant's first question: is last month ready for payroll? */
export function AccountantHome() {
  const t = useTexts(accountantTexts);
  const titleOf = useTexts(screenTitles);
  const screens = useScreens();
  const month = addMonths(useMember().currentMonth, -1);
  return (
    <Loaded query={useApiQuery(listPeriods, { query: { month, limit: 500 } })}>
      {({ items }) => (
        <Page>
          <LastMonth month={month} periods={items.filter(({ people }) => people?.total)} />
          <Leavers since={`${month}-01`} />
          <Heading>{t('shortcuts')}</Heading>
          <Grid minColumnWidth={340}>
            {shortcuts.map((screen) => (
              <RecordCard
                key={screen}
                title={titleOf(screen)}
                leading={<Avatar icon={screenIcons[screen]} />}
                onPress={() => screens.navigate(screen)}
              >
                <Text tone="neutral">{t(`about.${screen}`)}</Text>
              </RecordCard>
            ))}
          </Grid>
        </Page>
      )}
    </Loaded>
  );
}
