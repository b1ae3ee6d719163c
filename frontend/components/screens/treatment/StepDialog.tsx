import * as field from '@prumo/core/contracts/fields';
import { problem } from '@prumo/core/contracts/refusal';
import { stepReason, type DayToTreat, type Fix } from '@prumo/core/contracts/treatment/treatment';
import * as z from 'zod';
import { useRememberedReason } from '../../../hooks/treatment/useRememberedReason';
import { useSheet } from '../../../hooks/treatment/useSheet';
import { useSchemaForm, type SchemaForm } from '../../../hooks/useSchemaForm';
import { useTexts } from '../../../hooks/useTexts';
import { treatmentTexts } from '../../../locales/treatment/treatment';
import { treat } from '../../../services/treatment/steps';
import type { ReasonUse } from '../../../stores/treatment-memory';
import { Text } from '../../common/Text';
import { CheckboxField, TextField } from '../../forms/fields';
import { FreeTextField } from '../../forms/FreeTextField';
import { Grid } from '../../layouts/Grid';
import { Dialog } from '../../modals/Dialog';
import { ReasonField } from '../../requests/ReasonField';
import { StepPreview } from './StepPreview';

const stretch = z.object({
  start: field.clearable(field.time),
  end: field.clearable(field.time),
  addsExit: z.boolean(),
});

const schema = stepReason
  .extend(stretch.shape)
  .refine(({ start, end }) => Boolean(start) || !end, problem('required', 'start'));

const coverOf = ({ start, end, addsExit }: z.output<typeof stretch>): Fix => ({
  kind: 'cover',
  times: start ? [start, ...(end ? [end] : [])] : [],
  addsExit,
});

const effectsOf = {
  excuse: ['excuse'],
  deduct: ['unexcused', 'unpaid'],
  bank: ['debit_bank'],
} as const;

interface Props {
  use: Exclude<ReasonUse, 'correct'>;
  days: DayToTreat[];
  onClose: () => void;
}

type CoverProps = Pick<Props, 'days'> & {
  use: keyof typeof effectsOf;
  form: SchemaForm<z.input<typeof schema>, z.output<typeof schema>>;
};

function CoverFields({ use, days, form }: CoverProps) {
  const t = useTexts(treatmentTexts);
  const values = form.watch();
  const typed = stretch.safeParse(values).data;
  const count = days.filter(({ problems }) => problems.includes('incomplete')).length;
  return (
    <>
      <ReasonField
        form={form}
        name="reasonCode"
        label={t('reason')}
        type="absence"
        effects={effectsOf[use]}
        hint={undefined}
      />
      <Grid minColumnWidth={130}>
        {(['start', 'end'] as const).map((name) => (
          <TextField
            key={name}
            form={form}
            name={name}
            label={t(name)}
            mask="time"
            optional
            onSubmitEditing={form.submit}
          />
        ))}
      </Grid>
      {count > 0 && typed?.start ? (
        <CheckboxField
          form={form}
          name="addsExit"
          label={t('addsExit', { count, time: typed.start })}
        />
      ) : null}
      {typed && (
        <StepPreview
          days={days}
          fix={coverOf(typed)}
          reason={{ reasonCode: values.reasonCode, text: t(`usualText.${use}`) }}
        />
      )}
    </>
  );
}

/** Excuses, deducts or banks the missed time of some days, or asks about them. Enter confirms it. */
export function StepDialog({ use, days, onClose }: Props) {
  const t = useTexts(treatmentTexts);
  const sheet = useSheet();
  const { reason, keep } = useRememberedReason(use);
  const form = useSchemaForm({
    schema,
    defaultValues: { ...reason, start: '', end: '', addsExit: false },
    onSubmit({ reasonCode, text, ...given }) {
      const fix: Fix = use === 'ask' ? { kind: 'ask' } : coverOf(given);
      const choices = days.map((day) => ({ day, fix, doneText: t(`done.${use}`) }));
      keep({ reasonCode, text });
      treat(sheet, choices, { reasonCode, text });
      return Promise.resolve(onClose());
    },
  });
  const [first] = days;
  const isOnePerson = days.every(({ employeeId }) => employeeId === first?.employeeId);
  const oneReader = use === 'ask' ? 'personByMail' : 'person';
  return (
    <Dialog
      title={t(`title.${use}`, { count: days.length })}
      onClose={onClose}
      action={{ label: t('confirm'), onPress: form.submit }}
    >
      {isOnePerson && <Text bold>{first?.employeeName}</Text>}
      <Text>{t(`about.${use}`)}</Text>
      <FreeTextField
        form={form}
        name="text"
        label={t(use === 'ask' ? 'question' : 'text')}
        readers={isOnePerson ? oneReader : 'eachPerson'}
        multiline={false}
        autoFocus
        onSubmitEditing={form.submit}
      />
      {use !== 'ask' && <CoverFields use={use} days={days} form={form} />}
    </Dialog>
  );
}
