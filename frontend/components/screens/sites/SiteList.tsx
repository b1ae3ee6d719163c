import mapMarker from '@iconify-icons/mdi/map-marker-outline';
import { siteEndpoints } from '@prumo/core/contracts/sites/sites';
import { screenIcons } from '../../../constants/screen-icons';
import { useRecordSearch } from '../../../hooks/api/useRecordSearch';
import { useDistance } from '../../../hooks/useDistance';
import { useFormat } from '../../../hooks/useFormat';
import { useScreens } from '../../../hooks/useScreens';
import { useTexts } from '../../../hooks/useTexts';
import { teamAndPositionTexts } from '../../../locales/company/teams-and-positions';
import { siteTexts } from '../../../locales/sites/sites';
import { tableTexts } from '../../../locales/tables';
import { Avatar } from '../../common/Avatar';
import { Fact } from '../../common/Fact';
import { RecordCard } from '../../lists/RecordCard';
import { RecordList } from '../../lists/RecordList';
import { coordinatesText } from '../../maps/geometry';

export function SiteList() {
  const t = useTexts(siteTexts);
  const tTable = useTexts(tableTexts);
  const tPeople = useTexts(teamAndPositionTexts);
  const screens = useScreens();
  const format = useFormat();
  const distance = useDistance();
  const onOpen = ({ id }: { id: string }) => screens.navigate('SiteEditor', { id });
  return (
    <RecordList
      records={useRecordSearch(siteEndpoints.list)}
      icon={mapMarker}
      texts={{ intro: t('intro'), add: t('add'), empty: t('empty') }}
      onAdd={() => screens.navigate('SiteEditor')}
      table={{
        onOpen,
        columns: [
          { title: tTable('name'), width: 180, sortKey: 'name', cell: ({ name }) => name },
          { title: t('coordinates'), width: 170, cell: coordinatesText },
          {
            title: t('radiusM'),
            width: 70,
            numeric: true,
            cell: ({ radiusM }) => distance(radiusM),
          },
          {
            title: tTable('people'),
            width: 80,
            numeric: true,
            sortKey: 'headcount',
            cell: ({ headcount }) => format.number(headcount),
          },
        ],
      }}
      renderItem={(site) => (
        <RecordCard
          title={site.name}
          leading={<Avatar icon={mapMarker} />}
          onPress={() => onOpen(site)}
        >
          <Fact
            icon={screenIcons.Monitor}
            text={t('within', { distance: distance(site.radiusM) })}
          />
          <Fact icon={screenIcons.Employees} text={tPeople('people', { count: site.headcount })} />
        </RecordCard>
      )}
    />
  );
}
