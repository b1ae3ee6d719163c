import {
  createSwap,
  planChangeDraft,
  putPlanChange,
  swapDraft,
} from '@prumo/core/contracts/schedules/plan-changes';
import type { DatePlan } from '@prumo/core/contracts/schedules/plan-changes';
import { usePreview } from '../../../../hooks/previews/usePreview';
import type { PlanForms } from '../../../../hooks/schedules/usePlanForms';
import { useTexts } from '../../../../hooks/useTexts';
import { planTexts } from '../../../../locales/schedules/plans';
import { OptionCards } from '../../../choices/OptionCards';
import { DateField, RecordField } from '../../../forms/fields';
import { FreeTextField } from '../../../forms/FreeTextField';
import { PlanCheck, PlanEdits } from '../../../schedules/PlanEdits';
import { DayTimesFields } from '../shifts/DayTimesFields';

interface Props {
  plan: DatePlan;
  forms: PlanForms;
}

/** No check depends on the reason, so the preview neither waits for it nor follows its typing. */
const ANY_REASON = { reason: '...' };

const reason = { name: 'reason', readers: 'plan', multiline: false } as const;

const usePlanPreview = ({ employeeId: id, date }: DatePlan, values: object) => {
  const { data: body } = planChangeDraft.safeParse({ ...values, ...ANY_REASON });
  return usePreview(putPlanChange, body && { params: { id, date }, body });
};

function RestDayChoice({ forms }: Pick<Props, 'forms'>) {
  const t = useTexts(planTexts);
  return (
    <OptionCards
      label={t('restDayWork')}
      value={forms.restDayWork}
      onChange={forms.chooseRestDayWork}
      options={(['extra', 'moved'] as const).map((value) => ({
        value,
        label: t(`restDay.${value}`),
        description: t(`restDayHint.${value}`),
      }))}
    />
  );
}

export function TimesFields({ plan, forms }: Props) {
  const t = useTexts(planTexts);
  const form = forms.times;
  const preview = usePlanPreview(plan, form.watch());
  return (
    <>
      <DayTimesFields form={form} prefix="times." />
      {plan.isOwedDayOff && <RestDayChoice forms={forms} />}
      {plan.isOwedDayOff && forms.restDayWork === 'moved' && (
        <DateField form={form} name="dayOffMovedTo" label={t('dayOffMovedTo')} />
      )}
      <FreeTextField form={form} {...reason} label={t('reason')} />
      {preview.data && <PlanEdits edits={preview.data.edits} />}
      {!form.failure && <PlanCheck preview={preview} />}
    </>
  );
}

export function DayOffFields({ plan, forms }: Props) {
  const t = useTexts(planTexts);
  const preview = usePlanPreview(plan, forms.dayOff);
  return (
    <>
      <FreeTextField form={forms.off} {...reason} label={t('reason')} />
      {preview.data && <PlanEdits edits={preview.data.edits} />}
      {!forms.off.failure && <PlanCheck preview={preview} />}
    </>
  );
}

export function SwapFields({ forms }: Props) {
  const t = useTexts(planTexts);
  const form = forms.swap;
  const { data: body } = swapDraft.safeParse({ ...form.watch(), ...ANY_REASON });
  const preview = usePreview(createSwap, body && { body });
  const movesDayOff = forms.restDayWork === 'moved';
  const hasExtra = preview.data?.edits.some(({ plan }) => plan.extra);
  return (
    <>
      <RecordField form={form} name="otherEmployeeId" kind="employee" label={t('swapWith')} />
      {(movesDayOff || hasExtra) && <RestDayChoice forms={forms} />}
      <DateField
        form={form}
        name="otherDate"
        optional={!movesDayOff}
        label={t('otherDate')}
        hint={t('otherDateHint')}
      />
      <FreeTextField form={form} {...reason} label={t('reason')} readers="firstOfSwap" />
      {preview.data && <PlanEdits edits={preview.data.edits} />}
      {!form.failure && <PlanCheck preview={preview} />}
    </>
  );
}
