import checkAll from '@iconify-icons/mdi/check-all';
import type { PersonStanding } from '@prumo/core/contracts/hours/bank-settlements';
import type { Sort } from '@prumo/core/contracts/paging';
import { settledOf } from '@prumo/core/rules/hours/bank/settlement';
import { formatBalance, formatDuration } from '@prumo/core/time/minutes';
import { useState, type ReactNode } from 'react';
import type { SettlementDraft } from '../../../../../hooks/hours/useBankSettlement';
import { useScreens } from '../../../../../hooks/useScreens';
import { useTexts } from '../../../../../hooks/useTexts';
import { settlementTexts } from '../../../../../locales/hours/bank-settlement';
import { tableTexts } from '../../../../../locales/tables';
import { LabelledValue } from '../../../../common/Fact';
import { Text } from '../../../../common/Text';
import { Stack } from '../../../../layouts/Stack';
import { PageMessage } from '../../../../layouts/States';
import { PagedList } from '../../../../lists/PagedList';
import { RecordCard } from '../../../../lists/RecordCard';
import type { Column } from '../../../../lists/table';
import { standingFigures } from './SettlementChoices';

const figures = [...standingFigures, 'paidMin', 'leftMin'] as const;
type Figure = (typeof figures)[number];
type Row = PersonStanding & Record<Figure, number>;

const textOf = (row: Row, figure: Figure) =>
  figure === 'leftMin'
    ? formatBalance(row.leftMin)
    : row[figure] > 0 && formatDuration(row[figure]);

function Remark({ row: { obstacle, hasLeft } }: { row: Row }) {
  const t = useTexts(settlementTexts);
  if (!obstacle && !hasLeft) return null;
  return (
    <Text variant="bodySmall" tone={obstacle ? 'warning' : 'neutral'}>
      {t(obstacle ? `obstacle.${obstacle}` : 'hasLeft')}
    </Text>
  );
}

function StandingCard({ row, onPress }: { row: Row; onPress: () => void }) {
  const t = useTexts(settlementTexts);
  return (
    <RecordCard title={row.name} onPress={onPress}>
      <Stack fill gap={0}>
        <Remark row={row} />
        {figures.map((figure) => {
          const value = textOf(row, figure);
          return value && <LabelledValue key={figure} label={t(figure)} value={value} />;
        })}
      </Stack>
    </RecordCard>
  );
}

/** They arrive in the order of their names. */
function rowsOf(
  { list, choice, isTicked }: SettlementDraft,
  { key, descending }: Sort<Figure | 'name'>,
) {
  const rows = list.data?.map((person): Row => {
    const { paidMin, clearedMin } = isTicked(person)
      ? settledOf(person, choice)
      : { paidMin: 0, clearedMin: 0 };
    return { ...person, paidMin, leftMin: person.balanceMin - paidMin + clearedMin };
  });
  if (key !== 'name') rows?.sort((a, b) => a[key] - b[key]);
  return descending ? rows?.reverse() : rows;
}

const nameCell = (row: Row) => (
  <Stack fill gap={0}>
    <Text bold>{row.name}</Text>
    <Remark row={row} />
  </Stack>
);

export function StandingList({ draft, header }: { draft: SettlementDraft; header: ReactNode }) {
  const t = useTexts(settlementTexts);
  const screens = useScreens();
  const [sort, onSort] = useState<Sort<Figure | 'name'>>({ key: 'name', descending: false });
  const onOpen = ({ employeeId }: Row) => screens.navigate('Bank', { employeeId });
  const columns: Column<Row, Figure | 'name'>[] = [
    { title: useTexts(tableTexts)('name'), width: 200, sortKey: 'name', cell: nameCell },
    ...figures.map((figure) => ({
      title: t(figure),
      width: 100,
      numeric: true,
      sortKey: figure,
      cell: (row: Row) => textOf(row, figure) || '–',
    })),
  ];
  return (
    <PagedList
      width="full"
      list={{ ...draft.list, data: rowsOf(draft, sort) }}
      keyOf={({ employeeId }) => employeeId}
      header={header}
      empty={
        <PageMessage
          icon={checkAll}
          tone="success"
          title={t('nothing')}
          text={t(`nothing.${draft.choice.pay}`)}
        />
      }
      table={{ columns, sort, onSort, onOpen }}
      renderItem={(row) => <StandingCard row={row} onPress={() => onOpen(row)} />}
      selection={{
        all: { label: t('includeAll'), value: draft.allTicked, onChange: draft.tickAll },
        of: (row) => ({
          label: t('include', { name: row.name }),
          value: draft.isTicked(row),
          disabled: row.obstacle !== null,
          onChange: () => draft.toggle(row),
        }),
      }}
    />
  );
}
