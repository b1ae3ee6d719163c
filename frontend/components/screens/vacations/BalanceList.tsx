import calendarAlert from '@iconify-icons/mdi/calendar-alert';
import {
  listVacationBalances,
  putVacationOpening,
  type PersonsBalance,
} from '@prumo/core/contracts/vacations/balances';
import { NO_FIGURE } from '@prumo/core/rules/reports/figures';
import { nextDaysOn, vacationAlerts } from '@prumo/core/rules/vacations/balance';
import { useState } from 'react';
import { screenIcons } from '../../../constants/screen-icons';
import { useApiList } from '../../../hooks/api/useApi';
import { useDebounced } from '../../../hooks/useDebounced';
import { useFormat } from '../../../hooks/useFormat';
import { useMember } from '../../../hooks/useMember';
import { useParams, useScreens } from '../../../hooks/useScreens';
import { useTexts } from '../../../hooks/useTexts';
import { commonTexts } from '../../../locales/common';
import { vacationBalanceTexts } from '../../../locales/vacations/balances';
import { vacationTexts } from '../../../locales/vacations/vacations';
import { FilterChip } from '../../choices/FilterChip';
import { FilterRow } from '../../choices/FilterRow';
import { TeamFilter } from '../../choices/TeamFilter';
import { Avatar } from '../../common/Avatar';
import { Fact } from '../../common/Fact';
import { Tag } from '../../common/Tag';
import { SearchBox } from '../../inputs/SearchBox';
import { PageHead } from '../../layouts/Page';
import { PageMessage } from '../../layouts/States';
import { PagedList } from '../../lists/PagedList';
import { RecordCard } from '../../lists/RecordCard';
import type { Column } from '../../lists/table';
import { OpeningDialog } from '../../vacations/OpeningDialog';

const alertTones = { overdue: 'danger', due_soon: 'warning', no_opening: 'neutral' } as const;

function AlertTag({ alert }: Pick<PersonsBalance, 'alert'>) {
  const t = useTexts(vacationBalanceTexts);
  return alert && <Tag tone={alertTones[alert]} label={t(`alert.${alert}`)} />;
}

function BalanceCard({ balance, onPress }: { balance: PersonsBalance; onPress: () => void }) {
  const t = useTexts(vacationBalanceTexts);
  const format = useFormat();
  const { employeeName, daysLeft, deadline, alert } = balance;
  const date = deadline ?? nextDaysOn(balance);
  return (
    <RecordCard
      title={employeeName}
      leading={<Avatar name={employeeName} />}
      stripe={alert ? alertTones[alert] : 'success'}
      onPress={onPress}
    >
      <AlertTag alert={alert} />
      {alert !== 'no_opening' && (
        <Fact icon={screenIcons.Vacations} text={t('daysLeftOf', { count: daysLeft })} />
      )}
      {date ? (
        <Fact
          icon={deadline ? calendarAlert : screenIcons.Shifts}
          text={t(deadline ? 'deadlineOn' : 'nextYearOn', { date: format.date(date) })}
        />
      ) : null}
    </RecordCard>
  );
}

function useColumns(): Column<PersonsBalance>[] {
  const t = useTexts(vacationBalanceTexts);
  const common = useTexts(commonTexts);
  const format = useFormat();
  const dateText = (date: string | null | undefined) => (date ? format.date(date) : NO_FIGURE);
  return [
    { title: common('employee'), width: 220, cell: ({ employeeName }) => employeeName },
    { title: common('status'), width: 150, cell: ({ alert }) => <AlertTag alert={alert} /> },
    { title: t('deadline'), width: 110, cell: ({ deadline }) => dateText(deadline) },
    { title: t('nextYear'), width: 110, cell: (balance) => dateText(nextDaysOn(balance)) },
    {
      title: t('daysLeft'),
      width: 90,
      numeric: true,
      cell: ({ alert, daysLeft }) => (alert === 'no_opening' ? NO_FIGURE : format.number(daysLeft)),
    },
  ];
}

export function BalanceList() {
  const t = useTexts(vacationBalanceTexts);
  const searchLabel = useTexts(vacationTexts)('search');
  const screens = useScreens();
  const { teamId, ...params } = useParams<'Vacations'>();
  const alert = vacationAlerts.find((known) => known === params.alert);
  const [search, setSearch] = useState('');
  const query = { teamId, alert, search: useDebounced(search), limit: 40 };
  const list = useApiList(listVacationBalances, { query }, { keepPrevious: true });
  // A company that moves in goes down this list, so each card asks for its figure at once.
  const entersOpenings = useMember().can(putVacationOpening.access) && alert === 'no_opening';
  const [openingOf, setOpeningOf] = useState<string>();
  const open = ({ employeeId }: PersonsBalance) =>
    entersOpenings ? setOpeningOf(employeeId) : screens.navigate('PersonVacations', { employeeId });
  return (
    <>
      <PagedList
        list={list}
        keyOf={({ employeeId }) => employeeId}
        renderItem={(balance) => <BalanceCard balance={balance} onPress={() => open(balance)} />}
        table={{ columns: useColumns(), onOpen: open }}
        header={
          <>
            <PageHead intro={t('intro')} />
            <SearchBox label={searchLabel} value={search} onChange={setSearch} />
            <FilterRow>
              <TeamFilter />
              {vacationAlerts.map((value) => (
                <FilterChip
                  key={value}
                  label={t(`alert.${value}`)}
                  selected={value === alert}
                  onPress={() => screens.setParams({ alert: value === alert ? undefined : value })}
                />
              ))}
            </FilterRow>
          </>
        }
        empty={
          <PageMessage icon={screenIcons.Vacations} title={t('nobody')} text={t('nobodyHint')} />
        }
      />
      {openingOf ? (
        <OpeningDialog employeeId={openingOf} onClose={() => setOpeningOf(undefined)} />
      ) : null}
    </>
  );
}
