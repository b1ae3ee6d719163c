import { getBank, type Bank } from '@prumo/core/contracts/hours/bank';
import { formatDuration } from '@prumo/core/time/minutes';
import { screenIcons } from '../../../../constants/screen-icons';
import { useApiList } from '../../../../hooks/api/useApi';
import { useBankSummary } from '../../../../hooks/hours/useBankSummary';
import { useRateText } from '../../../../hooks/hours/useRateText';
import { useMember } from '../../../../hooks/useMember';
import { useParams, useScreens } from '../../../../hooks/useScreens';
import { useTexts } from '../../../../hooks/useTexts';
import { bankTexts } from '../../../../locales/hours/bank';
import { Button } from '../../../common/Button';
import { Callout } from '../../../common/Callout';
import { Heading } from '../../../common/Text';
import { ChoosePersonPage, PersonPicker } from '../../../hours/PersonPicker';
import { PageHead } from '../../../layouts/Page';
import { PageMessage } from '../../../layouts/States';
import { AddButton } from '../../../lists/AddButton';
import { PagedList } from '../../../lists/PagedList';
import { BankBanner } from './BankBanner';
import { Expiries } from './Expiries';
import { Holdings } from './Holdings';
import { StatementCard } from './StatementCard';

function BankOverview({ bank }: { bank: Bank }) {
  const t = useTexts(bankTexts);
  const screens = useScreens();
  const { can } = useMember();
  const classes = useRateText()(bank.due);
  const pay = () =>
    screens.navigate('BankEntry', { employeeId: bank.employee.id, origin: 'payout' });
  return (
    <>
      <BankBanner bank={bank} />
      {!bank.enabled && <Callout text={t('off')} />}
      {bank.dueMin > 0 && (
        <Callout
          tone="warning"
          title={t('due', { time: formatDuration(bank.dueMin) })}
          text={t('dueText', { classes })}
        >
          {can('bank:post') && (
            <Button mode="outlined" tone="warning" label={t('pay')} onPress={pay} />
          )}
        </Callout>
      )}
      <Holdings bank={bank} />
      <Expiries bank={bank} />
      {bank.items.length > 0 && (
        <Heading style={{ marginTop: 8, marginBottom: -8 }}>{t('statement')}</Heading>
      )}
    </>
  );
}

function PersonBank({ employeeId }: { employeeId: string }) {
  const t = useTexts(bankTexts);
  const screens = useScreens();
  const { can } = useMember();
  const summary = useBankSummary(employeeId);
  const lines = useApiList(getBank, { params: { id: employeeId }, query: { limit: 40 } });
  const refetch = () => Promise.all([summary.refetch(), lines.refetch()]);
  return (
    <>
      <PagedList
        list={{
          ...lines,
          data: summary.data && lines.data,
          error: summary.error ?? lines.error,
          refetch,
        }}
        header={
          <>
            <PageHead
              intro={t('intro')}
              actions={can('employees:list') && <PersonPicker employeeId={employeeId} />}
            />
            {summary.data && <BankOverview bank={summary.data} />}
          </>
        }
        empty={<PageMessage icon={screenIcons.Bank} title={t('empty')} text={t('emptyHint')} />}
        renderItem={(line) => <StatementCard line={line} />}
      />
      {can('bank:post') && summary.data && (
        <AddButton label={t('add')} onPress={() => screens.navigate('BankEntry', { employeeId })} />
      )}
    </>
  );
}

export function BankScreen() {
  const member = useMember();
  const employeeId = useParams<'Bank'>().employeeId ?? member.employeeId;
  return employeeId ? <PersonBank employeeId={employeeId} /> : <ChoosePersonPage />;
}
