import drawPen from '@iconify-icons/mdi/draw-pen';
import type { Mirror } from '@prumo/core/contracts/hours/mirror';
import { MINUTE_MS, SECOND_MS } from '@prumo/core/time/units';
import { useReducer, useState } from 'react';
import { ScrollView } from 'react-native';
import { GUTTER } from '../../../../constants/theme';
import { useIdleTimer } from '../../../../hooks/terminals/useIdleTimer';
import { useTexts } from '../../../../hooks/useTexts';
import { closingTexts } from '../../../../locales/closing/closing';
import { terminalSigningTexts } from '../../../../locales/closing/terminal-signing';
import { SignDialog } from '../../../closing/SignDialog';
import { Button } from '../../../common/Button';
import { ActionBar } from '../../../layouts/ActionBar';
import { usePageStyle } from '../../../layouts/Page';
import { Row } from '../../../layouts/Stack';
import { MirrorRows, MonthBanner } from '../../hours/mirror/MirrorRows';
import { MonthFigures } from '../../hours/mirror/MirrorOutcome';
import { SpokenCallout } from '../device/TerminalNotices';

interface Props {
  mirror: Mirror;
  /** Another month was signed a moment ago. */
  follows: boolean;
  onSign: (objection?: string) => Promise<unknown>;
  onClose: () => void;
}

export function MonthToSign({ mirror, follows, onSign, onClose }: Props) {
  const t = useTexts(terminalSigningTexts);
  const [asking, setAsking] = useState(false);
  const [moves, countMove] = useReducer((count: number) => count + 1, 0);
  useIdleTimer(MINUTE_MS, onClose, `${moves} ${asking}`);
  return (
    <>
      <ScrollView
        tabIndex={0}
        onScroll={countMove}
        scrollEventThrottle={SECOND_MS}
        contentContainerStyle={[usePageStyle(), { gap: GUTTER }]}
      >
        <SpokenCallout
          tone={follows ? 'success' : 'primary'}
          text={t(follows ? 'another' : 'check')}
        />
        <MonthBanner mirror={mirror} />
        <MonthFigures mirror={mirror} />
        <MirrorRows mirror={mirror} />
      </ScrollView>
      <ActionBar>
        <Row wrap justify="flex-end">
          <Button mode="text" label={t('notNow')} onPress={onClose} />
          <Button
            icon={drawPen}
            label={useTexts(closingTexts)('sign')}
            onPress={() => setAsking(true)}
          />
        </Row>
      </ActionBar>
      {asking && (
        <SignDialog
          period={mirror}
          onSign={onSign}
          onEdit={countMove}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
