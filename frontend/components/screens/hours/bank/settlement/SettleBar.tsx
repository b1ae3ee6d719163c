import { settleBanks } from '@prumo/core/contracts/hours/bank-settlements';
import { MINUTE_MS } from '@prumo/core/time/units';
import { useState } from 'react';
import { useApiMutation } from '../../../../../hooks/api/useApi';
import type { SettlementDraft } from '../../../../../hooks/hours/useBankSettlement';
import { usePreview } from '../../../../../hooks/previews/usePreview';
import { useFormat } from '../../../../../hooks/useFormat';
import { useSchemaForm } from '../../../../../hooks/useSchemaForm';
import { useTexts } from '../../../../../hooks/useTexts';
import { settlementTexts } from '../../../../../locales/hours/bank-settlement';
import { notify } from '../../../../../stores/notices';
import { Text } from '../../../../common/Text';
import { FreeTextField } from '../../../../forms/FreeTextField';
import { ActionBar, MainAction } from '../../../../layouts/ActionBar';
import { Row } from '../../../../layouts/Stack';
import { Dialog } from '../../../../modals/Dialog';
import { EffectPreview } from '../../../../previews/EffectPreview';
import { useTotalsText } from './useTotalsText';

const totalsOf = ({ employeeIds, paidMin, clearedMin, choice }: SettlementDraft) => ({
  people: employeeIds.length,
  paidMin,
  forgivenMin: choice.debts === 'forgive' ? clearedMin : 0,
  deductedMin: choice.debts === 'deduct' ? clearedMin : 0,
});

function SettleDialog({ draft, onClose }: { draft: SettlementDraft; onClose: () => void }) {
  const t = useTexts(settlementTexts);
  const textOf = useTotalsText();
  const settle = useApiMutation(settleBanks, { timeout: 3 * MINUTE_MS });
  const { scope, choice, employeeIds } = draft;
  const month = useFormat().month(scope.month);
  const order = { ...choice, month: scope.month, employeeIds, reason: t('usualReason', { month }) };
  const form = useSchemaForm({
    schema: settleBanks.body,
    defaultValues: order,
    async onSubmit(body) {
      const totals = await settle.mutateAsync({ body });
      onClose();
      notify(totals.id ? t('settled', { totals: textOf(totals) }) : t('nothing'));
    },
  });
  return (
    <Dialog
      title={t('confirmTitle')}
      onClose={onClose}
      failure={form.failure}
      action={{ label: t('confirm'), busy: form.busy, onPress: form.submit }}
    >
      <Text variant="titleMedium">{textOf(totalsOf(draft))}</Text>
      <Text tone="neutral">{t('confirmText', { month })}</Text>
      <FreeTextField form={form} name="reason" label={t('reason')} readers="eachPerson" />
      <EffectPreview preview={usePreview(settleBanks, { body: order })} />
    </Dialog>
  );
}

export function SettleBar({ draft }: { draft: SettlementDraft }) {
  const t = useTexts(settlementTexts);
  const textOf = useTotalsText();
  // Kept as it was when asked, so that a list that is refreshed behind the dialog changes no order.
  const [asked, setAsked] = useState<SettlementDraft>();
  return (
    <ActionBar width="full">
      <Row wrap justify="space-between">
        <Text variant="titleSmall" aria-live="polite">
          {textOf(totalsOf(draft))}
        </Text>
        <MainAction
          label={t('settle')}
          disabled={draft.employeeIds.length === 0}
          onPress={() => setAsked(draft)}
        />
      </Row>
      {asked && <SettleDialog draft={asked} onClose={() => setAsked(undefined)} />}
    </ActionBar>
  );
}
