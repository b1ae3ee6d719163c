import alert from '@iconify-icons/mdi/alert-outline';
import cancel from '@iconify-icons/mdi/cancel';
import clock from '@iconify-icons/mdi/clock-outline';
import cloudCheck from '@iconify-icons/mdi/cloud-check-outline';
import cloudOff from '@iconify-icons/mdi/cloud-off-outline';
import key from '@iconify-icons/mdi/key-outline';
import tray from '@iconify-icons/mdi/tray-full';
import type { Terminal } from '@prumo/core/contracts/terminals/terminals';
import { useFormat } from '../../../hooks/useFormat';
import { useTexts } from '../../../hooks/useTexts';
import { terminalTexts } from '../../../locales/terminals/terminals';
import { Fact } from '../../common/Fact';
import { Tag } from '../../common/Tag';

const looks = {
  revoked: { tone: 'danger', icon: cancel },
  waiting: { tone: 'neutral', icon: key },
  online: { tone: 'success', icon: cloudCheck },
  silent: { tone: 'warning', icon: cloudOff },
} as const;

/** Only a device that is signed in says what it holds. */
export const reportsQueue = ({ state }: Terminal) => state === 'online' || state === 'silent';

export function TerminalTags({ terminal: { state, stranded } }: { terminal: Terminal }) {
  const t = useTexts(terminalTexts);
  return (
    <>
      <Tag {...looks[state]} label={t(`state.${state}`)} />
      {stranded && (
        <Tag
          tone="warning"
          icon={alert}
          label={t(stranded.knownPunches > 0 ? 'stranded' : 'maybeStranded', {
            count: stranded.knownPunches,
          })}
        />
      )}
    </>
  );
}

export function TerminalFacts({ terminal }: { terminal: Terminal }) {
  const { lastSeenAt, queueLength } = terminal;
  const t = useTexts(terminalTexts);
  const format = useFormat();
  return (
    <>
      <TerminalTags terminal={terminal} />
      {lastSeenAt && (
        <Fact icon={clock} text={t('lastSeen', { when: format.dateTime(lastSeenAt) })} />
      )}
      {reportsQueue(terminal) && (
        <Fact
          icon={tray}
          tone={queueLength > 0 ? 'warning' : 'neutral'}
          text={t('queued', { count: queueLength })}
        />
      )}
    </>
  );
}
