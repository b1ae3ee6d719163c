import { clockEndpoints, type HardwareClock } from '@prumo/core/contracts/clocks/clocks';
import { hardwareClockIcon } from '../../../constants/screen-icons';
import { useRecordSearch } from '../../../hooks/api/useRecordSearch';
import { useFormat } from '../../../hooks/useFormat';
import { useScreens } from '../../../hooks/useScreens';
import { useTexts } from '../../../hooks/useTexts';
import { clockTexts } from '../../../locales/clocks/clocks';
import { tableTexts } from '../../../locales/tables';
import { Avatar } from '../../common/Avatar';
import { RecordCard } from '../../lists/RecordCard';
import { RecordList } from '../../lists/RecordList';
import { ClockFacts } from './ClockFacts';

export function ClockList() {
  const t = useTexts(clockTexts);
  const tTable = useTexts(tableTexts);
  const format = useFormat();
  const screens = useScreens();
  const onOpen = ({ id, active }: HardwareClock) =>
    active ? screens.navigate('ClockImport', { id }) : screens.navigate('ClockEditor', { id });
  return (
    <RecordList
      records={useRecordSearch(clockEndpoints.list)}
      icon={hardwareClockIcon}
      texts={{ intro: t('intro'), add: t('add'), empty: t('empty') }}
      onAdd={() => screens.navigate('ClockEditor')}
      table={{
        onOpen,
        columns: [
          { title: tTable('name'), width: 180, sortKey: 'name', cell: ({ name }) => name },
          { title: t('serial.rep_c'), width: 190, cell: ({ serial }) => serial },
          {
            title: t('column.readUntil'),
            width: 180,
            cell: ({ readUntil }) => (readUntil ? format.dateTime(readUntil) : t('neverRead')),
          },
        ],
      }}
      renderItem={(clock) => (
        <RecordCard
          title={clock.name}
          leading={<Avatar icon={hardwareClockIcon} />}
          onPress={() => onOpen(clock)}
        >
          <ClockFacts clock={clock} />
        </RecordCard>
      )}
    />
  );
}
