import swap from '@iconify-icons/mdi/swap-horizontal';
import { movePunch } from '@prumo/core/contracts/requests/punch-reviews';
import { addDays } from '@prumo/core/time/calendar';
import { useState, type ReactNode } from 'react';
import * as z from 'zod';
import { useApiMutation } from '../../../../hooks/api/useApi';
import { usePreview } from '../../../../hooks/previews/usePreview';
import { useFormat } from '../../../../hooks/useFormat';
import { useMember } from '../../../../hooks/useMember';
import { useSchemaForm } from '../../../../hooks/useSchemaForm';
import { useTexts } from '../../../../hooks/useTexts';
import { dayDetailTexts } from '../../../../locales/hours/day-details';
import { movePunchTexts } from '../../../../locales/hours/move-punch';
import { notify } from '../../../../stores/notices';
import { Button } from '../../../common/Button';
import { Callout } from '../../../common/Callout';
import { SegmentsField, SelectField } from '../../../forms/fields';
import { FreeTextField } from '../../../forms/FreeTextField';
import { Row } from '../../../layouts/Stack';
import { Dialog } from '../../../modals/Dialog';
import { EffectPreview } from '../../../previews/EffectPreview';
import type { DayProps } from './Step';

const typedMove = movePunch.body.extend({ id: z.string() });

function MovePunchDialog({ day, onClose }: DayProps & { onClose: () => void }) {
  const t = useTexts(movePunchTexts);
  const format = useFormat();
  const move = useApiMutation(movePunch);
  const [previous, next] = [addDays(day.date, -1), addDays(day.date, 1)];
  const form = useSchemaForm({
    schema: typedMove,
    defaultValues: { id: day.punches[0]?.id, date: previous, reason: '' },
    async onSubmit({ id, ...body }) {
      await move.mutateAsync({ params: { id }, body });
      onClose();
      notify(t('moved', { date: format.date(body.date) }));
    },
  });
  const { id, date } = form.watch();
  // The reason changes no hours, so typing it asks for no new preview.
  const preview = usePreview(movePunch, { params: { id }, body: { date, reason: t('title') } });
  return (
    <Dialog
      title={t('title')}
      onClose={onClose}
      failure={form.failure}
      action={{ label: t('confirm'), busy: form.busy, onPress: form.submit }}
    >
      <SelectField
        form={form}
        name="id"
        label={t('punch')}
        options={day.punches.map(({ id: value, at }) => ({
          value,
          label: `${format.time(at)} · ${format.shortDate(format.dateOf(at))}`,
        }))}
      />
      <SegmentsField
        showLabel
        form={form}
        name="date"
        label={t('workday')}
        hint={t(date === previous ? 'withEarlier' : 'withLater', { date: format.date(date) })}
        options={[
          { value: previous, label: t('previous') },
          { value: next, label: t('next') },
        ]}
      />
      <FreeTextField form={form} name="reason" label={t('reason')} readers="person" />
      <EffectPreview preview={preview} />
    </Dialog>
  );
}

/** Says when a day's pairs look inverted, and lets a leader give a punch to another workday. */
export function MovePunch({ day, heading }: DayProps & { heading: ReactNode }) {
  const t = useTexts(movePunchTexts);
  const details = useTexts(dayDetailTexts);
  const mayMove = useMember().can('hours:change') && !day.frozen && day.punches.length > 0;
  // The day as it was opened, which outlasts a move whose reply was lost.
  const [moving, setMoving] = useState<DayProps['day']>();
  const button = mayMove && (
    <Button
      mode={day.inverted ? 'filled' : 'text'}
      icon={swap}
      label={t('open')}
      onPress={() => setMoving(day)}
    />
  );
  return (
    <>
      <Row wrap justify="space-between">
        {heading}
        {!day.inverted && button}
      </Row>
      <Callout tone="warning" text={day.inverted ? details('inverted') : null}>
        {button}
      </Callout>
      {moving && <MovePunchDialog day={moving} onClose={() => setMoving(undefined)} />}
    </>
  );
}
