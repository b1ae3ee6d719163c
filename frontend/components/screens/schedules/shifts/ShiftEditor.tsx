import {
  newShift,
  shiftDraft,
  shiftEndpoints,
  type Shift,
} from '@prumo/core/contracts/schedules/shifts';
import { breakModes } from '@prumo/core/rules/schedules/shift-definition';
import { useWatch } from 'react-hook-form';
import { useCurrentDate } from '../../../../hooks/time/useCurrentDate';
import { useTexts } from '../../../../hooks/useTexts';
import { shiftTexts } from '../../../../locales/schedules/shifts';
import { SegmentsField, TextField } from '../../../forms/fields';
import { RecordEditor } from '../../../forms/RecordEditor';
import { FormSection } from '../../../layouts/FormSection';
import { BackDatingReason } from '../../../timelines/BackDatingReason';
import { RecordTimeline } from '../../../timelines/RecordTimeline';
import { EffectiveDateField } from './DatedChange';
import { PatternFields } from './PatternFields';
import { patternValuesOf, presetsFrom, type ShiftForm } from './shift-form';
import { ShiftPreview } from './ShiftPreview';
import { SiteFields } from './SiteFields';

/** The form's coordinates are those of a site to create. The stored ones are chosen by id. */
const NO_NEW_SITE = { siteLat: null, siteLng: null };

function ShiftFields({ form, shift }: { form: ShiftForm; shift: Shift | undefined }) {
  const t = useTexts(shiftTexts);
  const from = useWatch({ control: form.control, name: 'effectiveFrom' });
  const breakMode = useWatch({ control: form.control, name: 'breakMode' }) ?? 'fixed';
  const hasTimes = useWatch({ control: form.control, name: 'dailyMin' }) == null;
  return (
    <>
      {shift && <RecordTimeline of="shift" id={shift.id} />}
      <TextField form={form} name="name" label={t('name')} />
      <PatternFields form={form} />
      {hasTimes && (
        <FormSection legend={t('breakMode')}>
          <SegmentsField
            form={form}
            name="breakMode"
            label={t('breakMode')}
            hint={t(`breakHint.${breakMode}`)}
            options={breakModes.map((value) => ({ value, label: t(`breakMode.${value}`) }))}
          />
        </FormSection>
      )}
      {shift && (
        <EffectiveDateField form={form} hint={t('effectiveHint')}>
          <BackDatingReason form={form} from={from} />
        </EffectiveDateField>
      )}
      <FormSection legend={t('preview')}>
        <ShiftPreview form={form} />
      </FormSection>
      <SiteFields form={form} />
    </>
  );
}

export function ShiftEditor() {
  const t = useTexts(shiftTexts);
  const today = useCurrentDate();
  return (
    <RecordEditor
      endpoints={shiftEndpoints}
      schema={shiftDraft}
      newTitle={t('add')}
      valuesOf={(stored) => {
        const shift = stored ?? { ...newShift(presetsFrom(today).eightHours), name: '' };
        return {
          ...shift,
          ...patternValuesOf(shift),
          ...NO_NEW_SITE,
          effectiveFrom: today,
          reason: '',
        };
      }}
    >
      {(form, shift) => <ShiftFields form={form} shift={shift} />}
    </RecordEditor>
  );
}
