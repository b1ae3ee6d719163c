import type { DatePlan } from '@prumo/core/contracts/schedules/plan-changes';
import { useState } from 'react';
import { usePlanForms } from '../../../../hooks/schedules/usePlanForms';
import { usePlanText } from '../../../../hooks/schedules/usePlanText';
import { useFormat } from '../../../../hooks/useFormat';
import { useTexts } from '../../../../hooks/useTexts';
import { commonTexts } from '../../../../locales/common';
import { planTexts } from '../../../../locales/schedules/plans';
import { Segments } from '../../../choices/Segments';
import { Button } from '../../../common/Button';
import { Callout } from '../../../common/Callout';
import { LabelledValue } from '../../../common/Fact';
import { Text } from '../../../common/Text';
import { Stack } from '../../../layouts/Stack';
import { Dialog } from '../../../modals/Dialog';
import { BackDatingReason } from '../../../timelines/BackDatingReason';
import { DayOffFields, SwapFields, TimesFields } from './ChangeFields';

const kinds = ['times', 'off', 'swap'] as const;
type Kind = (typeof kinds)[number];

const fieldsOf = { times: TimesFields, off: DayOffFields, swap: SwapFields };

export function PlanChangeDialog({ plan, onClose }: { plan: DatePlan; onClose: () => void }) {
  const t = useTexts(planTexts);
  const tCommon = useTexts(commonTexts);
  const format = useFormat();
  const [kind, setKind] = useState<Kind>('times');
  const forms = usePlanForms(plan, onClose);
  const { change } = plan;
  const { submit, busy, failure } = change?.isSwap ? forms.restore : forms[kind];
  const textOf = usePlanText();
  const Fields = fieldsOf[kind];

  return (
    <Dialog
      title={t('open')}
      onClose={onClose}
      failure={failure ?? forms.restore.failure}
      action={{ label: change?.isSwap ? t('undoSwap') : tCommon('save'), busy, onPress: submit }}
    >
      <Stack gap={4}>
        <Text bold>{`${plan.employeeName} · ${format.shortDate(plan.date)}`}</Text>
        <LabelledValue label={t('planned')} value={textOf(plan)} />
        {change && (
          <LabelledValue
            label={t(plan.rosterPlan ? 'byRoster' : 'byShift')}
            value={textOf(
              plan.rosterPlan ?? { times: plan.shiftTimes, dailyMin: plan.shiftDailyMin },
            )}
          />
        )}
      </Stack>
      <Callout title={t(change?.isSwap ? 'swapped' : 'changed')} text={change?.reason}>
        {!change?.isSwap && (
          <Button
            mode="outlined"
            label={t(plan.rosterPlan ? 'restoreRoster' : 'restore')}
            busy={forms.restore.busy}
            onPress={forms.restore.submit}
          />
        )}
      </Callout>
      <BackDatingReason
        form={forms.restore}
        from={change ? plan.date : undefined}
        label={t('restoreReason')}
      />
      {!change?.isSwap && (
        <>
          <Segments
            label={t('kind')}
            hint={t(`hint.${kind}`)}
            value={kind}
            onChange={setKind}
            options={kinds.map((value) => ({ value, label: t(value) }))}
          />
          <Fields plan={plan} forms={forms} />
        </>
      )}
    </Dialog>
  );
}
