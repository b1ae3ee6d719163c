import close from '@iconify-icons/mdi/close';
import * as api from '@prumo/core/contracts/rosters/rosters';
import { MONDAY_FIRST } from '@prumo/core/rules/schedules/shift-shape';
import { useFieldArray } from 'react-hook-form';
import type * as z from 'zod';
import { useApiMutation } from '../../../../hooks/api/useApi';
import { useOpened } from '../../../../hooks/api/useOpened';
import { useRecordNames } from '../../../../hooks/api/useRecordOptions';
import { useFormat } from '../../../../hooks/useFormat';
import type { SchemaForm } from '../../../../hooks/useSchemaForm';
import { useTexts } from '../../../../hooks/useTexts';
import { rosterTexts } from '../../../../locales/rosters/roster';
import { RecordSelect } from '../../../choices/RecordSelect';
import { Select } from '../../../choices/Select';
import { IconButton } from '../../../common/Button';
import { Text } from '../../../common/Text';
import { NumberField, SwitchField } from '../../../forms/fields';
import { FormSection } from '../../../layouts/FormSection';
import { Grid } from '../../../layouts/Grid';
import { EditDialog } from '../../../modals/EditDialog';

type Form = SchemaForm<z.input<typeof api.rosterSettings>, z.output<typeof api.rosterSettings>>;

const blankNeed = (positionId: string | null) => ({ positionId, byWeekday: [0, 0, 0, 0, 0, 0, 0] });

function NeedFields({
  form,
  index,
  onRemove,
}: {
  form: Form;
  index: number;
  onRemove: () => void;
}) {
  const t = useTexts(rosterTexts);
  const { shortWeekday } = useFormat();
  const needs = form.watch('needs');
  const positionId = needs[index]?.positionId;
  const [name = t(needs.length > 1 ? 'others' : 'wholeTeam')] = useRecordNames(
    'position',
    positionId ? [positionId] : [],
  );
  return (
    <FormSection legend={name}>
      <Grid minColumnWidth={64} gap={6}>
        {MONDAY_FIRST.map((weekday) => (
          <NumberField
            key={weekday}
            form={form}
            name={`needs.${index}.byWeekday.${weekday}`}
            label={shortWeekday(weekday)}
            selectTextOnFocus
          />
        ))}
        {positionId ? (
          <IconButton icon={close} label={t('removeNeed', { name })} onPress={onRemove} />
        ) : null}
      </Grid>
    </FormSection>
  );
}

function SettingsFields({ form }: { form: Form }) {
  const t = useTexts(rosterTexts);
  const { fields, insert, remove } = useFieldArray({ control: form.control, name: 'needs' });
  function addPosition(id: string) {
    if (fields.every(({ positionId }) => positionId !== id))
      insert(fields.length - 1, blankNeed(id));
  }
  return (
    <>
      <Text tone="neutral">{t('needsText')}</Text>
      {fields.map(({ id }, index) => (
        <NeedFields key={id} form={form} index={index} onRemove={() => remove(index)} />
      ))}
      <RecordSelect kind="position" label={t('addPosition')} value="" onChange={addPosition} />
      <Select
        label={t('sundayOff')}
        hint={t('sundayHint')}
        value={String(form.watch('sundayOffEveryWeeks'))}
        onChange={(weeks) =>
          form.setValue('sundayOffEveryWeeks', Number(weeks), { shouldDirty: true })
        }
        options={[1, 2, 3, 4, 5, 6, 7].map((count) => ({
          value: String(count),
          label: t('everyWeeks', { count }),
        }))}
      />
      <SwitchField form={form} name="opensOnHolidays" label={t('opensOnHolidays')} />
    </>
  );
}

/** The line for everyone else always comes last, even while it asks for nobody. */
const valuesOf = ({ needs, sundayOffEveryWeeks, opensOnHolidays }: api.Roster) => ({
  sundayOffEveryWeeks,
  opensOnHolidays,
  needs: [
    ...needs.filter(({ positionId }) => positionId),
    needs.find(({ positionId }) => !positionId) ?? blankNeed(null),
  ],
});

interface Props {
  params: api.RosterKey;
  onSaved?: () => void;
  onClose: () => void;
}

export function NeedsDialog({ params, onSaved, onClose }: Props) {
  const { mutateAsync } = useApiMutation(api.putRoster);
  return (
    <EditDialog
      title={useTexts(rosterTexts)('needs')}
      query={useOpened(api.getRoster, { params })}
      schema={api.rosterSettings}
      valuesOf={valuesOf}
      onSave={(_, body) => mutateAsync({ params, body })}
      onSaved={onSaved}
      onClose={onClose}
    >
      {(form) => <SettingsFields form={form} />}
    </EditDialog>
  );
}
