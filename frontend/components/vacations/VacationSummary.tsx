import {
  getVacationBalance,
  putVacationOpening,
  type PersonsBalance,
} from '@prumo/core/contracts/vacations/balances';
import { nextDaysOn } from '@prumo/core/rules/vacations/balance';
import { useState } from 'react';
import { useApiQuery } from '../../hooks/api/useApi';
import { useCurrentDate } from '../../hooks/time/useCurrentDate';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useFormat } from '../../hooks/useFormat';
import { useMember } from '../../hooks/useMember';
import { useTexts } from '../../hooks/useTexts';
import { vacationBalanceTexts } from '../../locales/vacations/balances';
import { Button } from '../common/Button';
import { Callout } from '../common/Callout';
import { Card } from '../common/Card';
import { Heading, Text } from '../common/Text';
import { BannerFigure } from '../hours/HoursBanner';
import { Explained } from '../layouts/Explained';
import { Grid } from '../layouts/Grid';
import { Row, Stack } from '../layouts/Stack';
import { Loaded } from '../layouts/States';
import { EarningYearCard } from './EarningYearCard';
import { OpeningDialog } from './OpeningDialog';

function Banner({ balance }: { balance: PersonsBalance }) {
  const t = useTexts(vacationBalanceTexts);
  const format = useFormat();
  const { colors } = useAppTheme();
  const { employeeName, daysLeft, bookedDays, deadline, alert } = balance;
  const next = nextDaysOn(balance);
  return (
    <Card brand style={{ gap: 12 }}>
      <Stack gap={2}>
        <Text color={colors.onBrandMuted}>{employeeName}</Text>
        <Heading variant="headlineSmall" color={colors.onBrand}>
          {alert === 'no_opening' ? t('alert.no_opening') : t('daysLeftOf', { count: daysLeft })}
        </Heading>
      </Stack>
      <Row
        wrap
        gap={12}
        style={{ paddingTop: 12, borderTopWidth: 1, borderColor: colors.brandLine }}
      >
        {deadline ? <BannerFigure label={t('deadline')} value={format.date(deadline)} /> : null}
        <BannerFigure label={t('booked')} value={format.number(bookedDays)} />
        {next ? <BannerFigure label={t('nextYear')} value={format.date(next)} /> : null}
      </Row>
    </Card>
  );
}

function DeadlineAlert({
  balance: { alert, overdueDays, startBy, deadline },
}: {
  balance: PersonsBalance;
}) {
  const t = useTexts(vacationBalanceTexts);
  const format = useFormat();
  const today = useCurrentDate();
  if (alert === 'overdue')
    return <Callout tone="danger" text={t('overdue', { count: overdueDays })} />;
  if (alert !== 'due_soon' || !startBy || !deadline) return null;
  const dates = { startBy: format.date(startBy), deadline: format.date(deadline) };
  return <Callout tone="warning" text={t(startBy < today ? 'tooLate' : 'dueSoon', dates)} />;
}

function Summary({ balance }: { balance: PersonsBalance }) {
  const t = useTexts(vacationBalanceTexts);
  const format = useFormat();
  const [editing, setEditing] = useState(false);
  const { employeeId, opening, alert, years } = balance;
  const mayEdit = useMember().can(putVacationOpening.access);
  return (
    <Stack>
      <Banner balance={balance} />
      <DeadlineAlert balance={balance} />
      {alert === 'no_opening' && (
        <Callout text={t('noOpening')}>
          {mayEdit && (
            <Button mode="outlined" label={t('setOpening')} onPress={() => setEditing(true)} />
          )}
        </Callout>
      )}
      <Grid>
        {years.map((year) => (
          <EarningYearCard key={year.from} year={year} />
        ))}
      </Grid>
      {mayEdit && alert !== 'no_opening' && (
        <Explained
          text={
            opening
              ? t('openingIs', { ...opening, date: format.date(opening.date) })
              : t('fromRecords')
          }
        >
          <Button mode="text" label={t('changeOpening')} onPress={() => setEditing(true)} />
        </Explained>
      )}
      {editing && <OpeningDialog employeeId={employeeId} onClose={() => setEditing(false)} />}
    </Stack>
  );
}

/** One person's days left, deadline and earning years. An admin sets the opening figure from it. */
export function VacationSummary({ employeeId: id }: { employeeId: string }) {
  const query = useApiQuery(getVacationBalance, { params: { id } });
  return <Loaded query={query}>{(balance) => <Summary balance={balance} />}</Loaded>;
}
