import checkAll from '@iconify-icons/mdi/check-all';
import { workOutDifferences } from '@prumo/core/contracts/agreements/differences';
import * as field from '@prumo/core/contracts/fields';
import { addMonths, calendarMonth } from '@prumo/core/time/calendar';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { fetchDifferences } from '../../../hooks/previews/useCheckedMutation';
import { useMember } from '../../../hooks/useMember';
import { useParams, useScreens } from '../../../hooks/useScreens';
import { useTexts } from '../../../hooks/useTexts';
import { differenceTexts } from '../../../locales/agreements/differences';
import { changeFieldTexts } from '../../../locales/change-log/change-fields';
import { DifferenceDownloads, DifferencesCard } from '../../agreements/Differences';
import { RecordSelect } from '../../choices/RecordSelect';
import { Switch } from '../../choices/Toggles';
import { Callout } from '../../common/Callout';
import { useErrorText } from '../../forms/asField';
import { DateInput } from '../../inputs/DateInput';
import { Grid } from '../../layouts/Grid';
import { PageHead } from '../../layouts/Page';
import { PageMessage } from '../../layouts/States';
import { PagedList } from '../../lists/PagedList';

const USUAL_MONTHS_BACK = 3;

function StartDate({ from }: { from: string }) {
  const screens = useScreens();
  const [typed, setTyped] = useState(from);
  return (
    <DateInput
      label={useTexts(differenceTexts)('from')}
      value={typed}
      error={useErrorText(typed === from ? undefined : { message: 'invalid_date' })}
      onChange={(date) => {
        setTyped(date);
        if (field.date.safeParse(date).success) screens.setParams({ from: date });
      }}
    />
  );
}

export function DifferencesScreen() {
  const t = useTexts(differenceTexts);
  const nameOf = useTexts(changeFieldTexts);
  const screens = useScreens();
  const { agreementId, ...params } = useParams<'Differences'>();
  const usualMonth = addMonths(useMember().currentMonth, -USUAL_MONTHS_BACK);
  const from = field.date.catch(calendarMonth(usualMonth).from).parse(params.from);
  const [withNewcomers, setWithNewcomers] = useState(true);
  const rules = { from, agreementId, withNewcomers };
  const query = useQuery({
    queryKey: [workOutDifferences.path, rules],
    queryFn: () => fetchDifferences(rules),
  });
  const people = query.data?.people;

  const header = (
    <>
      <PageHead intro={t('intro')} />
      <Grid>
        <RecordSelect
          kind="agreement"
          label={nameOf('field.agreementName')}
          noneLabel={nameOf('agreementName.null')}
          value={agreementId}
          onChange={(id) => screens.setParams({ agreementId: id || undefined })}
        />
        <StartDate from={from} />
      </Grid>
      {agreementId ? (
        <Switch
          label={t('newcomers')}
          hint={t('newcomersHint')}
          value={withNewcomers}
          onChange={setWithNewcomers}
        />
      ) : null}
      {people?.length ? (
        <>
          <Callout text={t('payApart', { count: people.length })} />
          <DifferenceDownloads rules={rules} />
        </>
      ) : null}
    </>
  );
  return (
    <PagedList
      list={{ ...query, data: people }}
      keyOf={({ employeeId }) => employeeId}
      renderItem={(person) => <DifferencesCard person={person} />}
      header={header}
      empty={
        <PageMessage
          icon={checkAll}
          title={t('none')}
          text={t(query.data?.through ? 'noneText' : 'nothingClosed')}
        />
      }
    />
  );
}
