import accounts from '@iconify-icons/mdi/account-multiple-outline';
import copy from '@iconify-icons/mdi/content-copy';
import eraser from '@iconify-icons/mdi/eraser';
import printer from '@iconify-icons/mdi/printer-outline';
import refresh from '@iconify-icons/mdi/refresh';
import { printRoster, type Roster } from '@prumo/core/contracts/rosters/rosters';
import { useState } from 'react';
import { useDownload } from '../../../hooks/api/useDownload';
import { discardEdits } from '../../../hooks/rosters/cell-edits';
import type { RosterDraft } from '../../../hooks/rosters/useRosterDraft';
import { useTexts } from '../../../hooks/useTexts';
import { rosterTexts } from '../../../locales/rosters/roster';
import { FilterRow } from '../../choices/FilterRow';
import { Button } from '../../common/Button';
import { Callout } from '../../common/Callout';
import { CopyDialog } from './dialogs/CopyDialog';
import { NeedsDialog } from './dialogs/NeedsDialog';

export function RosterTools({ roster, draft }: { roster: Roster; draft: RosterDraft }) {
  const t = useTexts(rosterTexts);
  const [dialog, setDialog] = useState<'needs' | 'copy'>();
  const printing = useDownload(printRoster);
  const { params } = draft;
  const tool = { mode: 'text', disabled: draft.busy } as const;
  const onClose = () => setDialog(undefined);
  return (
    <>
      <FilterRow>
        <Button {...tool} icon={accounts} label={t('needs')} onPress={() => setDialog('needs')} />
        <Button {...tool} icon={copy} label={t('copy')} onPress={() => setDialog('copy')} />
        <Button
          {...tool}
          icon={printer}
          label={t('print')}
          busy={printing.busy}
          onPress={() => printing.start({ params })}
        />
        {roster.publishedAt !== null && (
          <Button
            {...tool}
            icon={refresh}
            label={t('regenerate')}
            onPress={() => draft.solve('generate')}
          />
        )}
        {discardEdits(roster).length > 0 && (
          <Button
            {...tool}
            icon={eraser}
            label={t('discard')}
            onPress={() => draft.edit(discardEdits)}
          />
        )}
      </FilterRow>
      {roster.needs.length === 0 && !roster.publishedAt && <Callout text={t('start')} />}
      {roster.outcome && roster.outcome !== 'best' && (
        <Callout tone="warning" text={t(`outcome.${roster.outcome}`)} />
      )}
      {dialog === 'needs' && <NeedsDialog params={params} onClose={onClose} />}
      {dialog === 'copy' && <CopyDialog roster={roster} draft={draft} onClose={onClose} />}
    </>
  );
}
