import { terminalEndpoints } from '@prumo/core/contracts/terminals/terminals';
import { SECOND_MS } from '@prumo/core/time/units';
import { screenIcons } from '../../../constants/screen-icons';
import { useRecordSearch } from '../../../hooks/api/useRecordSearch';
import { useScreens } from '../../../hooks/useScreens';
import { useTexts } from '../../../hooks/useTexts';
import { terminalTexts } from '../../../locales/terminals/terminals';
import { Avatar } from '../../common/Avatar';
import { RecordCard } from '../../lists/RecordCard';
import { RecordList } from '../../lists/RecordList';
import { PrintBadgesButton } from '../employees/badges/PrintBadgesButton';
import { TerminalFacts } from './TerminalFacts';

/** A terminal's state changes at its device, with no call from this screen. */
const LIVE = { refetchInterval: 3 * SECOND_MS };

export function TerminalList() {
  const t = useTexts(terminalTexts);
  const screens = useScreens();
  return (
    <RecordList
      records={useRecordSearch(terminalEndpoints.list, {}, LIVE)}
      icon={screenIcons.Terminals}
      texts={{ intro: t('intro'), add: t('add'), empty: t('empty') }}
      actions={<PrintBadgesButton />}
      onAdd={() => screens.navigate('TerminalEditor')}
      renderItem={(terminal) => (
        <RecordCard
          title={terminal.name}
          leading={<Avatar icon={screenIcons.Terminals} />}
          onPress={() => screens.navigate('TerminalEditor', { id: terminal.id })}
        >
          <TerminalFacts terminal={terminal} />
        </RecordCard>
      )}
    />
  );
}
