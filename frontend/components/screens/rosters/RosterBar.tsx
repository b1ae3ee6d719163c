import autoFix from '@iconify-icons/mdi/auto-fix';
import undo from '@iconify-icons/mdi/undo';
import type { Roster } from '@prumo/core/contracts/rosters/rosters';
import { useState } from 'react';
import type { Brush } from '../../../hooks/rosters/cell-edits';
import type { RosterDraft } from '../../../hooks/rosters/useRosterDraft';
import { useLayout } from '../../../hooks/useLayout';
import { useTexts } from '../../../hooks/useTexts';
import { rosterTexts } from '../../../locales/rosters/roster';
import { Button, IconButton } from '../../common/Button';
import { Callout } from '../../common/Callout';
import { ProgressBar } from '../../common/ProgressBar';
import { Text } from '../../common/Text';
import { ActionBar } from '../../layouts/ActionBar';
import { Row, Stack } from '../../layouts/Stack';
import { Brushes } from './Brushes';
import { NeedsDialog } from './dialogs/NeedsDialog';
import { PublishDialog } from './dialogs/PublishDialog';
import { FindingsLine } from './Findings';

interface Props {
  roster: Roster;
  draft: RosterDraft;
  brush: Brush;
  onBrush: (brush: Brush) => void;
}

/** What stays in view while the grid scrolls: the verdict, the brushes and the two main actions. */
export function RosterBar({ roster, draft, brush, onBrush }: Props) {
  const t = useTexts(rosterTexts);
  const [dialog, setDialog] = useState<'needs' | 'publish'>();
  const Line = useLayout().roomy ? Row : Stack;
  const hasChanges = roster.people.some(({ days }) => days.some((day) => day.published));
  const onClose = () => setDialog(undefined);
  return (
    <ActionBar width="full">
      <Callout tone="danger" text={draft.solveFailure} />
      <Stack gap={4}>
        {roster.status === 'solving' ? (
          <>
            <ProgressBar label={t('solving')} progress={Math.max(0.05, draft.progress)} />
            <Text tone="neutral">{t('solvingText')}</Text>
          </>
        ) : (
          <FindingsLine roster={roster} />
        )}
        <Line gap={4} justify="space-between">
          <Brushes brush={brush} onChange={onBrush} />
          <Row wrap justify="flex-end">
            <IconButton
              repeats
              icon={undo}
              label={t('undo')}
              disabled={!draft.undo || draft.busy}
              onPress={() => draft.undo?.()}
            />
            <Button
              mode={hasChanges ? 'tonal' : 'filled'}
              icon={autoFix}
              label={t(roster.publishedAt ? 'adjust' : 'generate')}
              busy={draft.busy}
              onPress={() => (roster.needs.length > 0 ? draft.solve() : setDialog('needs'))}
            />
            <Button
              mode={hasChanges ? 'filled' : 'tonal'}
              label={t('publish')}
              disabled={roster.status !== 'draft'}
              onPress={() => setDialog('publish')}
            />
          </Row>
        </Line>
      </Stack>
      {dialog === 'needs' && (
        <NeedsDialog params={draft.params} onSaved={draft.solve} onClose={onClose} />
      )}
      {dialog === 'publish' && <PublishDialog roster={roster} onClose={onClose} />}
    </ActionBar>
  );
}
