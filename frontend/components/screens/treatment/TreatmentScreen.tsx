import checkAll from '@iconify-icons/mdi/check-all';
import { datesOfFlag, eventDates } from '@prumo/core/contracts/oversight/oversight';
import { problems } from '@prumo/core/rules/treatment/problems';
import { Platform, View } from 'react-native';
import { GUTTER } from '../../../constants/theme';
import { useCurrentDate } from '../../../hooks/time/useCurrentDate';
import { useDayWords } from '../../../hooks/treatment/useDayWords';
import { useSheet, useSheetRows, useSheetState } from '../../../hooks/treatment/useSheet';
import { useTreatmentActions } from '../../../hooks/treatment/useTreatmentActions';
import type { TreatmentActions } from '../../../hooks/treatment/useTreatmentActions';
import { useLayout } from '../../../hooks/useLayout';
import { useParams, useScreens } from '../../../hooks/useScreens';
import { useTexts } from '../../../hooks/useTexts';
import { treatmentTexts } from '../../../locales/treatment/treatment';
import type { Filters } from '../../../services/treatment/load-sheet';
import { areAllTicked, tickAll } from '../../../services/treatment/sheet';
import { FilterRow } from '../../choices/FilterRow';
import { Select } from '../../choices/Select';
import { TeamFilter } from '../../choices/TeamFilter';
import { Checkbox } from '../../choices/Toggles';
import { ActionBar } from '../../layouts/ActionBar';
import { Row, Stack } from '../../layouts/Stack';
import { Loaded, PageMessage } from '../../layouts/States';
import { PagedList } from '../../lists/PagedList';
import { StaleNotice } from '../../lists/StaleNotice';
import { DatesFilter } from '../../choices/DatesFilter';
import { Commands } from './Commands';
import { DayCard } from './DayCard';
import { Progress } from './Progress';
import { ReasonChip } from './ReasonChip';
import { StepDialog } from './StepDialog';
import { TimesDialog } from './TimesDialog';
import { TreatmentGrid, UnloadedDays } from './TreatmentGrid';

interface Props {
  filters: Filters;
  list: ReturnType<typeof useSheetRows>;
  actions: TreatmentActions;
}

function FilterChips({ filters }: Pick<Props, 'filters'>) {
  const t = useTexts(treatmentTexts);
  const screens = useScreens();
  const words = useDayWords();
  return (
    <FilterRow>
      <DatesFilter dates={filters} onChange={(dates) => screens.setParams(dates)} />
      <TeamFilter />
      <Select<string>
        chip
        label={t('problem')}
        value={filters.problem}
        options={[
          { value: '', label: t('allProblems') },
          ...problems.map((value) => ({ value, label: words.problem(value) })),
        ]}
        onChange={(problem) => screens.setParams({ problem: problem || undefined })}
      />
      <ReasonChip />
    </FilterRow>
  );
}

function NothingToTreat() {
  const t = useTexts(treatmentTexts);
  return <PageMessage icon={checkAll} tone="success" title={t('clearTitle')} text={t('clear')} />;
}

const AtDesk = ({ filters, list, actions }: Props) => (
  <Stack fill gap={6} style={{ paddingHorizontal: GUTTER, paddingVertical: 6 }}>
    <Row>
      <View style={{ flex: 1 }}>
        <FilterChips filters={filters} />
      </View>
      {list.data && <Progress />}
    </Row>
    {list.error && list.dataUpdatedAt > 0 && (
      <StaleNotice
        error={list.error}
        updatedAt={list.dataUpdatedAt}
        onRetry={() => void list.refetch()}
      />
    )}
    <Loaded query={list}>
      {(order) =>
        order.length > 0 ? (
          <>
            <TreatmentGrid order={order} actions={actions} />
            <UnloadedDays />
            <Commands atDesk actions={actions} />
          </>
        ) : (
          <NothingToTreat />
        )
      }
    </Loaded>
  </Stack>
);

function TickAll() {
  const sheet = useSheet();
  return (
    <Row wrap style={{ paddingLeft: 14 }}>
      <Checkbox
        label={useTexts(treatmentTexts)('tickAll')}
        value={useSheetState(areAllTicked)}
        onChange={(ticks) => tickAll(sheet, ticks)}
      />
      <UnloadedDays />
    </Row>
  );
}

const AsCards = ({ filters, list, actions }: Props) => (
  <>
    <PagedList
      list={list}
      keyOf={(key) => key}
      header={
        <Stack gap={0} style={{ marginVertical: -8 }}>
          <FilterChips filters={filters} />
          {Boolean(list.data?.length) && <TickAll />}
        </Stack>
      }
      empty={<NothingToTreat />}
      renderItem={(key) => <DayCard rowKey={key} actions={actions} />}
    />
    {list.data && (
      <ActionBar>
        <Commands actions={actions} />
        <Progress />
      </ActionBar>
    )}
  </>
);

function Question({ question, closeQuestion, addTimes }: TreatmentActions) {
  if (!question) return null;
  const { command, days } = question;
  return command === 'type' ? (
    <TimesDialog
      count={days.length}
      onAdd={(times) => addTimes(days, times)}
      onClose={closeQuestion}
    />
  ) : (
    <StepDialog use={command} days={days} onClose={closeQuestion} />
  );
}

export function TreatmentScreen() {
  const params = useParams<'Treatment'>();
  const usualDates = datesOfFlag('incomplete', useCurrentDate());
  const filters = {
    ...(eventDates.safeParse(params).data ?? usualDates),
    teamId: params.teamId,
    problem: problems.find((known) => known === params.problem),
  };
  const list = useSheetRows(filters);
  const actions = useTreatmentActions();
  const Days = useLayout().roomy && Platform.OS === 'web' ? AtDesk : AsCards;
  return (
    <>
      <Days filters={filters} list={list} actions={actions} />
      <Question {...actions} />
    </>
  );
}
