import type { ClockImportReport, UnmatchedId } from '@prumo/core/contracts/clocks/import';
import { linkWorkerId } from '@prumo/core/contracts/clocks/links';
import { rangeText } from '@prumo/core/time/calendar';
import { useState } from 'react';
import { useApiMutation } from '../../../../hooks/api/useApi';
import { useFormat } from '../../../../hooks/useFormat';
import { useSchemaForm } from '../../../../hooks/useSchemaForm';
import { useTexts } from '../../../../hooks/useTexts';
import { clockLinkTexts } from '../../../../locales/clocks/links';
import { commonTexts } from '../../../../locales/common';
import { notify } from '../../../../stores/notices';
import { Button } from '../../../common/Button';
import { Card } from '../../../common/Card';
import { Heading, Text } from '../../../common/Text';
import { RecordField } from '../../../forms/fields';
import { Row, Stack } from '../../../layouts/Stack';
import { Dialog } from '../../../modals/Dialog';
import { useShowMore } from '../../../lists/useShowMore';
import { workerIdText } from '../worker-id';

const Worker = ({ id: { workerId, name } }: { id: UnmatchedId }) => (
  <Row wrap gap={0} style={{ columnGap: 8 }}>
    {name ? <Text bold>{name}</Text> : null}
    <Text bold={!name} selectable>
      {workerIdText(workerId)}
    </Text>
  </Row>
);

interface DialogProps {
  id: UnmatchedId;
  onLinked: () => void;
  onClose: () => void;
}

function LinkDialog({ id, onLinked, onClose }: DialogProps) {
  const t = useTexts(clockLinkTexts);
  const link = useApiMutation(linkWorkerId);
  const form = useSchemaForm({
    schema: linkWorkerId.body,
    defaultValues: { workerId: id.workerId, employeeId: '' },
    async onSubmit(body) {
      await link.mutateAsync({ body });
      notify(t('done'));
      onClose();
      onLinked();
    },
  });
  return (
    <Dialog
      title={t('title')}
      onClose={onClose}
      failure={form.failure}
      action={{ label: t('link'), busy: form.busy, onPress: form.submit }}
    >
      <Worker id={id} />
      <RecordField
        form={form}
        name="employeeId"
        kind="employee"
        withInactive
        label={useTexts(commonTexts)('employee')}
        hint={t('hint')}
      />
    </Dialog>
  );
}

interface Props {
  report: ClockImportReport;
  /** A preview is under way, which a link made now would not be in. */
  busy: boolean;
  onLinked: () => void;
}

export function UnmatchedIds({ report, busy, onLinked }: Props) {
  const t = useTexts(clockLinkTexts);
  const format = useFormat();
  const { shown, moreButton } = useShowMore(report.unmatchedIds);
  const [linking, setLinking] = useState<UnmatchedId>();
  if (shown.length === 0) return null;
  return (
    <Stack gap={8}>
      <Heading>{t('unmatched')}</Heading>
      <Text tone="neutral">{t('unmatchedHint')}</Text>
      {shown.map((id) => (
        <Card key={id.workerId} style={{ paddingVertical: 12 }}>
          <Row wrap justify="flex-end">
            <Stack fill gap={0} style={{ minWidth: 160 }}>
              <Worker id={id} />
              <Text variant="bodySmall" tone="neutral">
                {t('punches', {
                  count: id.punches,
                  number: format.number(id.punches),
                  dates: rangeText(id, format.date),
                  line: id.line,
                })}
              </Text>
            </Stack>
            <Button
              mode="outlined"
              label={t('link')}
              disabled={busy}
              onPress={() => setLinking(id)}
            />
          </Row>
        </Card>
      ))}
      {moreButton}
      {linking && (
        <LinkDialog id={linking} onLinked={onLinked} onClose={() => setLinking(undefined)} />
      )}
    </Stack>
  );
}
