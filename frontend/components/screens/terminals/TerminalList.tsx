import { terminalEndpoints, type Terminal } from '@prumo/core/contracts/terminals/terminals';
import { SECOND_MS } from '@prumo/core/time/units';
import { hardwareClockIcon, screenIcons } from '../../../constants/screen-icons';
import { useRecordSearch } from '../../../hooks/api/useRecordSearch';
import { useFormat } from '../../../hooks/useFormat';
import { useScreens } from '../../../hooks/useScreens';
import { useTexts } from '../../../hooks/useTexts';
import { commonTexts } from '../../../locales/common';
import { tableTexts } from '../../../locales/tables';
import { terminalTexts } from '../../../locales/terminals/terminals';
import { Avatar } from '../../common/Avatar';
import { Text } from '../../common/Text';
import { RecordCard } from '../../lists/RecordCard';
import { RecordList } from '../../lists/RecordList';
import type { Column } from '../../lists/table';
import { PageLink } from '../../navigation/PageLink';
import { PrintBadgesButton } from '../employees/badges/PrintBadgesButton';
import { reportsQueue, TerminalFacts, TerminalTags } from './TerminalFacts';

/** A terminal's state changes at its device, with no call from this screen. */
const LIVE = { refetchInterval: 3 * SECOND_MS };

function useColumns(): Column<Terminal, 'name' | 'lastSeenAt' | 'queueLength'>[] {
  const t = useTexts(terminalTexts);
  const tCommon = useTexts(commonTexts);
  const tTable = useTexts(tableTexts);
  const format = useFormat();
  return [
    { title: tTable('name'), width: 180, sortKey: 'name', cell: ({ name }) => name },
    {
      title: tCommon('status'),
      width: 240,
      cell: (terminal) => <TerminalTags terminal={terminal} />,
    },
    {
      title: t('column.lastSeen'),
      width: 140,
      sortKey: 'lastSeenAt',
      cell: ({ lastSeenAt }) => lastSeenAt && format.dateTime(lastSeenAt),
    },
    {
      title: t('column.queue'),
      width: 100,
      numeric: true,
      sortKey: 'queueLength',
      cell: (terminal) =>
        reportsQueue(terminal) && (
          <Text tone={terminal.queueLength > 0 ? 'warning' : undefined}>
            {format.number(terminal.queueLength)}
          </Text>
        ),
    },
  ];
}

export function TerminalList() {
  const t = useTexts(terminalTexts);
  const screens = useScreens();
  const onOpen = ({ id }: Terminal) => screens.navigate('TerminalEditor', { id });
  return (
    <RecordList
      records={useRecordSearch(terminalEndpoints.list, {}, LIVE)}
      icon={screenIcons.Terminals}
      texts={{ intro: t('intro'), add: t('add'), empty: t('empty') }}
      actions={
        <>
          <PrintBadgesButton />
          <PageLink to="Clocks" icon={hardwareClockIcon} />
        </>
      }
      onAdd={() => screens.navigate('TerminalEditor')}
      table={{ columns: useColumns(), onOpen }}
      renderItem={(terminal) => (
        <RecordCard
          title={terminal.name}
          leading={<Avatar icon={screenIcons.Terminals} />}
          onPress={() => onOpen(terminal)}
        >
          <TerminalFacts terminal={terminal} />
        </RecordCard>
      )}
    />
  );
}
