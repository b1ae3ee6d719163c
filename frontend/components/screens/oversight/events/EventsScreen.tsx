import { eventFilters, listEvents } from '@prumo/core/contracts/oversight/oversight';
import { View } from 'react-native';
import { screenIcons } from '../../../../constants/screen-icons';
import { useApiList } from '../../../../hooks/api/useApi';
import { useParams, useScreens } from '../../../../hooks/useScreens';
import { useTexts } from '../../../../hooks/useTexts';
import { commonTexts } from '../../../../locales/common';
import { punchEventTexts } from '../../../../locales/punches/punch-events';
import { eventTexts } from '../../../../locales/oversight/events';
import { FilterRow } from '../../../choices/FilterRow';
import { RecordSelect } from '../../../choices/RecordSelect';
import { Segments } from '../../../choices/Segments';
import { Select } from '../../../choices/Select';
import { TeamFilter } from '../../../choices/TeamFilter';
import { Button } from '../../../common/Button';
import { PageHead } from '../../../layouts/Page';
import { PageMessage } from '../../../layouts/States';
import { PagedList } from '../../../lists/PagedList';
import { DatesFilter } from '../../../choices/DatesFilter';
import { PhotoGrid } from './PhotoGrid';
import { PunchCard } from './PunchCard';
import { PunchDialog } from './PunchDialog';

const PAGE_SIZE = 40;

const NO_FILTERS = {
  teamId: undefined,
  employeeId: undefined,
  event: undefined,
  photo: undefined,
  from: undefined,
  to: undefined,
};

function EventFilters() {
  const t = useTexts(eventTexts);
  const tEvent = useTexts(punchEventTexts);
  const tCommon = useTexts(commonTexts);
  const screens = useScreens();
  const { punchId, view, ...filters } = useParams<'Events'>();
  const events = eventFilters.map((value) => ({
    value,
    label: value === 'any' ? t('anyEvent') : tEvent(value),
  }));
  return (
    <FilterRow>
      <DatesFilter dates={filters} onChange={(dates) => screens.setParams(dates)} />
      <Select<string>
        chip
        label={t('event')}
        value={filters.event}
        options={[{ value: '', label: t('allPunches') }, ...events]}
        onChange={(event) => screens.setParams({ event: event || undefined })}
      />
      {!filters.employeeId && <TeamFilter />}
      <RecordSelect
        chip
        withInactive
        kind="employee"
        label={tCommon('employee')}
        noneLabel={t('everyone')}
        value={filters.employeeId}
        onChange={(employeeId) => screens.setParams({ employeeId: employeeId || undefined })}
      />
      <Select<string>
        chip
        label={t('photo')}
        value={filters.photo}
        options={[
          ...(filters.photo ? [{ value: '', label: t('eitherWay') }] : []),
          { value: 'true', label: t('withPhoto') },
          { value: 'false', label: t('withoutPhoto') },
        ]}
        onChange={(photo) => screens.setParams({ photo: photo || undefined })}
      />
      {Object.values(filters).some(Boolean) && (
        <Button
          mode="text"
          label={t('clearFilters')}
          onPress={() => screens.setParams(NO_FILTERS)}
        />
      )}
    </FilterRow>
  );
}

export function EventsScreen() {
  const t = useTexts(eventTexts);
  const screens = useScreens();
  const { punchId, view, ...filters } = useParams<'Events'>();
  const event = eventFilters.find((known) => known === filters.event);
  const list = useApiList(listEvents, { query: { ...filters, event, limit: PAGE_SIZE } });
  const open = ({ id }: { id: string }) => screens.setParams({ punchId: id });
  const asPhotos = view === 'photos';
  const views = (
    <Segments
      label={t('view')}
      value={asPhotos ? 'photos' : 'list'}
      options={(['list', 'photos'] as const).map((value) => ({ value, label: t(`view.${value}`) }))}
      onChange={(chosen) =>
        screens.setParams({ view: chosen, photo: chosen === 'photos' ? 'true' : undefined })
      }
    />
  );
  const page = {
    list,
    header: (
      <>
        <PageHead intro={t('intro')} actions={<View style={{ minWidth: 200 }}>{views}</View>} />
        <EventFilters />
      </>
    ),
    empty: <PageMessage icon={screenIcons.Events} title={t('empty')} text={t('emptyHint')} />,
  };
  return (
    <>
      {asPhotos ? (
        <PhotoGrid {...page} onOpen={open} />
      ) : (
        <PagedList
          {...page}
          renderItem={(punch) => <PunchCard punch={punch} onPress={() => open(punch)} />}
        />
      )}
      {punchId ? (
        <PunchDialog punchId={punchId} onClose={() => screens.setParams({ punchId: undefined })} />
      ) : null}
    </>
  );
}
