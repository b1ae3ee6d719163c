import calendarClock from '@iconify-icons/mdi/calendar-clock-outline';
import swap from '@iconify-icons/mdi/swap-horizontal';
import { redateChange, type TimelineChange } from '@prumo/core/contracts/timelines/timelines';
import { useState } from 'react';
import { useCurrentDate } from '../../hooks/time/useCurrentDate';
import type { Correction } from '../../hooks/timelines/useCorrection';
import { useFormat } from '../../hooks/useFormat';
import { useMember } from '../../hooks/useMember';
import { useTexts } from '../../hooks/useTexts';
import { timelineTexts } from '../../locales/timelines/timelines';
import { ChangeLines } from './ChangeLines';
import { CorrectionDialog } from './CorrectionDialog';
import type { TimelineEntry } from './Timeline';

/** Dated changes as a timeline's entries. Render `dialog` beside it, where it outlives a cancelled entry. */
export function useChangeEntries(changes: TimelineChange[] = []) {
  const t = useTexts(timelineTexts);
  const format = useFormat();
  const today = useCurrentDate();
  const [correction, setCorrection] = useState<Correction>();
  const kinds = useMember().can(redateChange.access) ? (['redate', 'cancel'] as const) : [];

  const entries = changes.map((change): TimelineEntry => {
    const { id, effectiveFrom, authorName: name, lines } = change;
    const date = format.date(effectiveFrom);
    const isScheduled = effectiveFrom > today;
    return {
      key: id,
      date: effectiveFrom,
      icon: isScheduled ? calendarClock : swap,
      title: t(isScheduled ? 'scheduled' : 'change'),
      caption: [t('onwards', { date }), name && t('by', { name })].filter(Boolean).join(' · '),
      content: <ChangeLines lines={lines} />,
      actions: kinds.map((kind) => ({
        label: t(kind),
        accessibilityLabel: t(`${kind}Of`, { date }),
        tone: kind === 'cancel' ? 'danger' : undefined,
        onPress: () => setCorrection({ kind, change }),
      })),
    };
  });
  const dialog = correction && (
    <CorrectionDialog {...correction} onClose={() => setCorrection(undefined)} />
  );
  return { entries, dialog };
}
