import { useBankSettlement } from '../../../../../hooks/hours/useBankSettlement';
import { useFormat } from '../../../../../hooks/useFormat';
import { useMember } from '../../../../../hooks/useMember';
import { useScreens } from '../../../../../hooks/useScreens';
import { useTexts } from '../../../../../hooks/useTexts';
import { settlementTexts } from '../../../../../locales/hours/bank-settlement';
import { Button } from '../../../../common/Button';
import { Callout } from '../../../../common/Callout';
import { Text } from '../../../../common/Text';
import { PageHead } from '../../../../layouts/Page';
import { MonthAndTeam } from '../../../../reports/MonthAndTeam';
import { PastSettlements } from './PastSettlements';
import { SettleBar } from './SettleBar';
import { OwedFigures, SettlementChoices } from './SettlementChoices';
import { StandingList } from './StandingList';

export function BankSettlementScreen() {
  const t = useTexts(settlementTexts);
  const format = useFormat();
  const screens = useScreens();
  const { currentMonth } = useMember();
  const draft = useBankSettlement();
  const { scope, date } = draft;
  const people = draft.list.data ?? [];
  const isClosed =
    people.length > 0 && people.every(({ obstacle }) => obstacle === 'period_closed');
  const everyone = scope.employeeId ? (
    <Button
      mode="outlined"
      label={t('showEveryone')}
      onPress={() => screens.setParams({ employeeId: undefined })}
    />
  ) : null;

  const header = (
    <>
      <PageHead intro={t('intro')} actions={everyone} />
      <MonthAndTeam {...scope}>
        {date ? <Text tone="neutral">{t('asOf', { date: format.date(date) })}</Text> : null}
      </MonthAndTeam>
      <PastSettlements month={scope.month} />
      {isClosed && scope.month < currentMonth && (
        <Callout tone="warning" text={t('monthClosed')}>
          <Button
            mode="outlined"
            tone="warning"
            label={t('toCurrentMonth')}
            onPress={() => screens.setParams({ month: currentMonth })}
          />
        </Callout>
      )}
      {people.length > 0 && <OwedFigures people={people} />}
      <SettlementChoices draft={draft} />
    </>
  );
  return (
    <>
      <StandingList draft={draft} header={header} />
      <SettleBar draft={draft} />
    </>
  );
}
