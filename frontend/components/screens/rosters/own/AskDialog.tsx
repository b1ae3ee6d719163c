import { listSwapPartners, type OwnSchedule } from '@prumo/core/contracts/rosters/own-schedule';
import { askForPlan, planRequestDraft } from '@prumo/core/contracts/rosters/requests';
import { DAY_OFF } from '@prumo/core/rules/schedules/dated-plans';
import { monthOf } from '@prumo/core/time/calendar';
import type * as z from 'zod';
import { useApiMutation, useApiQuery } from '../../../../hooks/api/useApi';
import { usePreview } from '../../../../hooks/previews/usePreview';
import { useDayText } from '../../../../hooks/rosters/useDayText';
import { usePlanText } from '../../../../hooks/schedules/usePlanText';
import { useCurrentDate } from '../../../../hooks/time/useCurrentDate';
import { useFormat } from '../../../../hooks/useFormat';
import { useSchemaForm, type SchemaForm } from '../../../../hooks/useSchemaForm';
import { useTexts } from '../../../../hooks/useTexts';
import { planRequestTexts } from '../../../../locales/rosters/requests';
import { planTexts } from '../../../../locales/schedules/plans';
import { notify } from '../../../../stores/notices';
import { Callout } from '../../../common/Callout';
import { SegmentsField, SelectField } from '../../../forms/fields';
import { Loaded } from '../../../layouts/States';
import { Dialog } from '../../../modals/Dialog';
import { PlanCheck, PlanEdits } from '../../../schedules/PlanEdits';

type Form = SchemaForm<z.input<typeof planRequestDraft>, z.output<typeof planRequestDraft>>;

function ColleagueField({ form, date }: { form: Form; date: string }) {
  const t = useTexts(planRequestTexts);
  const label = useTexts(planTexts)('swapWith');
  const planText = usePlanText();
  return (
    <Loaded query={useApiQuery(listSwapPartners, { query: { date } })}>
      {({ colleagues }) =>
        colleagues.length === 0 ? (
          <Callout text={t('noPartners')} />
        ) : (
          <SelectField
            form={form}
            name="colleagueId"
            label={label}
            options={colleagues.map(({ id, name, work }) => ({
              value: id,
              label: name,
              description: planText(work ?? DAY_OFF),
            }))}
          />
        )
      }
    </Loaded>
  );
}

function DateFields({ form, schedule }: { form: Form; schedule: OwnSchedule }) {
  const t = useTexts(planRequestTexts);
  const [format, dayText, today] = [useFormat(), useDayText(), useCurrentDate()];
  const { kind, date } = form.watch();
  const isSwap = kind === 'swap';
  const optionsWhere = (fits: (day: OwnSchedule['days'][number]) => boolean) =>
    schedule.days
      .filter((day) => day.date >= today && ['work', 'rest', 'free', 'holiday'].includes(day.kind))
      .filter(fits)
      .map((day) => ({
        value: day.date,
        label: format.shortDate(day.date),
        description: dayText(day),
      }));
  return (
    <>
      <SelectField
        form={form}
        name="date"
        label={t('date')}
        options={optionsWhere(
          (day) =>
            isSwap || day.kind === 'work' || schedule.awaitedMonths.includes(monthOf(day.date)),
        )}
      />
      {isSwap && date ? <ColleagueField form={form} date={date} /> : null}
      <SelectField
        form={form}
        name="otherDate"
        label={t(isSwap ? 'returnOn' : 'workInstead')}
        options={[
          { value: '', label: t('noOtherDay') },
          ...optionsWhere((day) => day.date !== date && (isSwap || day.kind !== 'work')),
        ]}
      />
    </>
  );
}

export function AskDialog({ schedule, onClose }: { schedule: OwnSchedule; onClose: () => void }) {
  const t = useTexts(planRequestTexts);
  const { mutateAsync } = useApiMutation(askForPlan);
  const form = useSchemaForm({
    schema: planRequestDraft,
    defaultValues: { kind: 'day_off', date: '', otherDate: '', colleagueId: '' },
    async onSubmit(body) {
      await mutateAsync({ body });
      notify(t('sent'));
      onClose();
    },
  });
  const { data: body } = planRequestDraft.safeParse(form.watch());
  const preview = usePreview(askForPlan, body && { body });
  return (
    <Dialog
      title={t('ask')}
      onClose={onClose}
      failure={form.failure}
      action={{ label: t('send'), busy: form.busy, onPress: form.submit }}
    >
      <SegmentsField
        form={form}
        name="kind"
        label={t('askKind')}
        hint={t(`hint.${form.watch('kind')}`)}
        options={planRequestDraft.shape.kind.options.map((value) => ({
          value,
          label: t(`kind.${value}`),
        }))}
      />
      <DateFields form={form} schedule={schedule} />
      {preview.data && <PlanEdits edits={preview.data.edits} />}
      {!form.failure && <PlanCheck preview={preview} />}
    </Dialog>
  );
}
