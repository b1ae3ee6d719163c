import { cancelPlanRequest, type PlanRequest } from '@prumo/core/contracts/rosters/requests';
import type { ReactNode } from 'react';
import type { Tone } from '../../constants/theme';
import { useApiMutation } from '../../hooks/api/useApi';
import { useAction } from '../../hooks/useAction';
import { useFormat } from '../../hooks/useFormat';
import { useTexts } from '../../hooks/useTexts';
import { planRequestTexts } from '../../locales/rosters/requests';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Tag } from '../common/Tag';
import { Text } from '../common/Text';
import { Row, Stack } from '../layouts/Stack';
import { Quote } from '../requests/Quote';
import { PlanEdits } from '../schedules/PlanEdits';

export const statusTones: Record<PlanRequest['status'], Tone> = {
  offered: 'warning',
  pending: 'warning',
  approved: 'success',
  rejected: 'danger',
  declined: 'danger',
  cancelled: 'neutral',
};

interface Props {
  request: PlanRequest;
  waitsForReader?: boolean;
  children?: ReactNode;
}

export function PlanRequestCard({ request, waitsForReader, children }: Props) {
  const t = useTexts(planRequestTexts);
  const { kind, status, date, askerName: name } = request;
  return (
    <Card stripe={statusTones[status]}>
      <Row wrap justify="space-between" align="flex-start">
        <Stack gap={0} style={{ flexShrink: 1 }}>
          <Text variant="titleMedium">{`${t(`kind.${kind}`)} · ${useFormat().shortDate(date)}`}</Text>
          <Text tone="neutral">{t('askedBy', { name })}</Text>
        </Stack>
        <Tag
          tone={statusTones[status]}
          label={t(waitsForReader ? 'yourAnswer' : `status.${status}`)}
        />
      </Row>
      <PlanEdits edits={request.edits} />
      <Quote text={request.comment} />
      {children}
    </Card>
  );
}

export function WithdrawButton({ request: { id } }: Props) {
  const t = useTexts(planRequestTexts);
  const { mutateAsync } = useApiMutation(cancelPlanRequest);
  const { run, busy } = useAction(() => mutateAsync({ params: { id } }), t('withdrawn'));
  return <Button mode="text" label={t('withdraw')} busy={busy} onPress={run} />;
}
