import history from '@iconify-icons/mdi/history';
import { changeSubjects, listChanges } from '@prumo/core/contracts/change-log/change-log';
import { useState } from 'react';
import { useApiList } from '../../../hooks/api/useApi';
import { useCurrentDate } from '../../../hooks/time/useCurrentDate';
import { useDebounced } from '../../../hooks/useDebounced';
import { useParams, useScreens } from '../../../hooks/useScreens';
import { useTexts } from '../../../hooks/useTexts';
import { commonTexts } from '../../../locales/common';
import { approvalTexts } from '../../../locales/requests/approvals';
import { changeTexts } from '../../../locales/change-log/change-log';
import { ChangeCard } from '../../change-log/ChangeCard';
import { FilterChip } from '../../choices/FilterChip';
import { FilterRow } from '../../choices/FilterRow';
import { RecordSelect } from '../../choices/RecordSelect';
import { Select } from '../../choices/Select';
import { SearchBox } from '../../inputs/SearchBox';
import { PageHead } from '../../layouts/Page';
import { PageMessage } from '../../layouts/States';
import { PagedList } from '../../lists/PagedList';
import { DatesFilter } from '../../choices/DatesFilter';

function Filters() {
  const t = useTexts(changeTexts);
  const common = useTexts(commonTexts);
  const everyone = useTexts(approvalTexts)('everyone');
  const screens = useScreens();
  const today = useCurrentDate();
  const { subject, employeeId, from, to, ownHours } = useParams<'ChangeLog'>();
  const subjects = changeSubjects
    .map((value) => ({ value, label: t(`subject.${value}`) }))
    .sort((a, b) => a.label.localeCompare(b.label));
  return (
    <FilterRow>
      <Select
        chip
        label={t('subject')}
        options={[{ value: '', label: t('allSubjects') }, ...subjects]}
        value={subject}
        onChange={(value) => screens.setParams({ subject: value || undefined })}
      />
      <RecordSelect
        chip
        withInactive
        kind="employee"
        label={common('employee')}
        noneLabel={everyone}
        value={employeeId}
        onChange={(id) => screens.setParams({ employeeId: id || undefined })}
      />
      <FilterChip
        label={t('anyDate')}
        selected={!from}
        onPress={() => screens.setParams({ from: from ? undefined : today, to: undefined })}
      />
      {from ? (
        <DatesFilter dates={{ from, to }} onChange={(dates) => screens.setParams(dates)} />
      ) : null}
      <FilterChip
        label={t('ownHours')}
        selected={Boolean(ownHours)}
        onPress={() => screens.setParams({ ownHours: ownHours ? undefined : 'true' })}
      />
    </FilterRow>
  );
}

export function ChangeLogScreen() {
  const t = useTexts(changeTexts);
  const common = useTexts(commonTexts);
  const params = useParams<'ChangeLog'>();
  const [search, setSearch] = useState('');
  const subject = changeSubjects.find((known) => known === params.subject);
  const list = useApiList(
    listChanges,
    { query: { ...params, subject, search: useDebounced(search), limit: 50 } },
    { keepPrevious: true },
  );
  return (
    <PagedList
      list={list}
      renderItem={(entry) => <ChangeCard entry={entry} />}
      header={
        <>
          <PageHead intro={t('intro')} />
          <SearchBox label={t('search')} value={search} onChange={setSearch} />
          <Filters />
        </>
      }
      empty={
        <PageMessage icon={history} title={common('noMatches')} text={common('noMatchesHint')} />
      }
    />
  );
}
