import checkDecagram from '@iconify-icons/mdi/check-decagram-outline';
import drawPen from '@iconify-icons/mdi/draw-pen';
import { listPeriods, type Period } from '@prumo/core/contracts/closing/periods';
import { objectionText, signPeriod } from '@prumo/core/contracts/closing/signatures';
import { useState } from 'react';
import * as z from 'zod';
import { useApiMutation, useApiQuery, useRefreshAll } from '../../hooks/api/useApi';
import { useFormat } from '../../hooks/useFormat';
import { useMember } from '../../hooks/useMember';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useTexts } from '../../hooks/useTexts';
import { closingTexts } from '../../locales/closing/closing';
import { notify } from '../../stores/notices';
import { Avatar } from '../common/Avatar';
import { Button } from '../common/Button';
import { Callout } from '../common/Callout';
import { Card } from '../common/Card';
import { Text } from '../common/Text';
import { CheckboxField, TextField } from '../forms/fields';
import { Row, Stack } from '../layouts/Stack';
import { Dialog } from '../modals/Dialog';
import { Quote } from '../requests/Quote';
import { inGroups } from './hash-text';

const signing = z
  .object({ objects: z.boolean(), objection: z.string() })
  .transform(({ objects, objection }): { objection?: string } => (objects ? { objection } : {}))
  .pipe(z.object({ objection: objectionText.optional() }));

function SignDialog({ period, onClose }: { period: Period; onClose: () => void }) {
  const t = useTexts(closingTexts);
  const format = useFormat();
  const refreshAll = useRefreshAll();
  const { mutateAsync } = useApiMutation(signPeriod);
  const form = useSchemaForm({
    schema: signing,
    defaultValues: { objects: false, objection: '' },
    async onSubmit({ objection }) {
      const body = { objection, mirrorHash: period.member?.mirrorHash };
      await mutateAsync({ params: { id: period.id }, body }, { onError: refreshAll });
      notify(t('signed'));
      onClose();
    },
  });
  return (
    <Dialog
      title={t('sign')}
      onClose={onClose}
      failure={form.failure}
      action={{ label: t('confirmSign'), busy: form.busy, onPress: form.submit }}
    >
      <Text variant="bodyLarge">
        {t('signText', { from: format.date(period.from), to: format.date(period.to) })}
      </Text>
      <CheckboxField form={form} name="objects" label={t('disagree')} />
      {form.watch('objects') && (
        <TextField form={form} name="objection" label={t('objection')} multiline autoFocus />
      )}
    </Dialog>
  );
}

interface Props {
  employeeId: string;
  month: string;
  incompleteDays?: number;
}

/** On a closed month's mirror: who closed it, and the person's signature or the way to give it. */
export function SignClosingPanel({ employeeId, month, incompleteDays = 0 }: Props) {
  const t = useTexts(closingTexts);
  const format = useFormat();
  const isOwn = useMember().employeeId === employeeId;
  // The period as it was when the dialog opened, so that only the mirror that was read gets signed.
  const [beingSigned, setBeingSigned] = useState<Period>();
  const period = useApiQuery(listPeriods, { query: { month, employeeId } }).data?.items[0];
  if (!period?.member || !period.closedAt) return null;

  const { signedAt, objection, mirrorHash } = period.member;
  const name = period.closedByName ?? '';
  const tone = signedAt ? 'success' : 'primary';
  return (
    <Card stripe={tone}>
      <Row wrap gap={12} justify="flex-end">
        <Avatar icon={signedAt ? checkDecagram : drawPen} tone={tone} />
        <Stack fill gap={0} style={{ minWidth: 200 }}>
          <Text variant="titleMedium">
            {signedAt
              ? t(objection ? 'objectedOn' : 'signedOn', { at: format.dateTime(signedAt) })
              : t(isOwn ? 'awaitsYou' : 'awaitsEmployee')}
          </Text>
          <Text tone="neutral">
            {t('closedBy', { name, at: format.dateTime(period.closedAt) })}
          </Text>
        </Stack>
        {isOwn && !signedAt && <Button label={t('sign')} onPress={() => setBeingSigned(period)} />}
      </Row>
      <Quote text={objection} />
      {incompleteDays > 0 && (
        <Callout tone="warning" text={t('incompleteAccepted', { count: incompleteDays, name })} />
      )}
      {signedAt ? (
        <Text selectable variant="bodySmall" tone="neutral">
          {t('mirrorHash', { hash: inGroups(mirrorHash) })}
        </Text>
      ) : null}
      {beingSigned && <SignDialog period={beingSigned} onClose={() => setBeingSigned(undefined)} />}
    </Card>
  );
}
