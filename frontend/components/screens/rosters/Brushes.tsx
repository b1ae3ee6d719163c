import { dutyDraft, onCallDraft } from '@prumo/core/contracts/schedules/plan-changes';
import { formatOnCall } from '@prumo/core/rules/schedules/shift-text';
import { useState } from 'react';
import type { Brush } from '../../../hooks/rosters/cell-edits';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useTexts } from '../../../hooks/useTexts';
import { rosterTexts } from '../../../locales/rosters/roster';
import { FilterChip } from '../../choices/FilterChip';
import { FilterRow } from '../../choices/FilterRow';
import { Text } from '../../common/Text';
import { TextField } from '../../forms/fields';
import { Stack } from '../../layouts/Stack';
import { Dialog } from '../../modals/Dialog';
import { DayTimesFields } from '../schedules/shifts/DayTimesFields';

const kinds = ['off', 'work', 'times', 'onCall', 'pin'] as const;

interface DialogProps {
  /** Without a brush, the one in hand stays. */
  onDone: (brush?: Brush) => void;
}

function TimesDialog({ onDone }: DialogProps) {
  const t = useTexts(rosterTexts);
  const form = useSchemaForm({
    schema: dutyDraft,
    defaultValues: { times: { start: '', end: '' } },
    onSubmit: ({ times }) => Promise.resolve(onDone(times ? { kind: 'times', times } : undefined)),
  });
  return (
    <Dialog
      title={t('brush.times')}
      onClose={() => onDone()}
      action={{ label: t('useBrush'), onPress: form.submit }}
    >
      <DayTimesFields form={form} prefix="times." />
    </Dialog>
  );
}

function OnCallDialog({ onDone }: DialogProps) {
  const t = useTexts(rosterTexts);
  const form = useSchemaForm({
    schema: onCallDraft,
    defaultValues: { start: '', end: '' },
    onSubmit: (onCall) => Promise.resolve(onDone({ kind: 'onCall', onCall })),
  });
  return (
    <Dialog
      title={t('brush.onCall')}
      onClose={() => onDone()}
      action={{ label: t('useBrush'), onPress: form.submit }}
    >
      <Text tone="neutral">{t('onCallHint')}</Text>
      <TextField form={form} name="start" mask="time" label={t('onCallStart')} />
      <TextField form={form} name="end" mask="time" label={t('onCallEnd')} />
    </Dialog>
  );
}

function hoursOf(brush: Brush) {
  if (brush.kind === 'times') return ` ${brush.times.start}–${brush.times.end}`;
  return brush.kind === 'onCall' ? ` ${formatOnCall(brush)}` : '';
}

export function Brushes({ brush, onChange }: { brush: Brush; onChange: (brush: Brush) => void }) {
  const t = useTexts(rosterTexts);
  const [asking, setAsking] = useState<'times' | 'onCall'>();
  function onDone(chosen = brush) {
    setAsking(undefined);
    onChange(chosen);
  }
  return (
    <Stack style={{ flexShrink: 1 }}>
      <FilterRow>
        <Text tone="neutral">{t('paintWith')}</Text>
        {kinds.map((kind) => (
          <FilterChip
            key={kind}
            label={t(`brush.${kind}`) + (kind === brush.kind ? hoursOf(brush) : '')}
            selected={kind === brush.kind}
            onPress={() =>
              kind === 'times' || kind === 'onCall' ? setAsking(kind) : onChange({ kind })
            }
          />
        ))}
      </FilterRow>
      {asking === 'times' && <TimesDialog onDone={onDone} />}
      {asking === 'onCall' && <OnCallDialog onDone={onDone} />}
    </Stack>
  );
}
