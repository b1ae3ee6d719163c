import { customLayoutFields, payrollLayoutEndpoints } from '@prumo/core/contracts/payroll/layouts';
import { decimalMarks, lineKinds, separators } from '@prumo/core/rules/payroll/layout';
import { presets, starterLayout } from '@prumo/core/rules/payroll/presets';
import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useLayout } from '../../../../hooks/useLayout';
import { useTexts } from '../../../../hooks/useTexts';
import { payrollTexts } from '../../../../locales/payroll/payroll';
import { layoutTexts } from '../../../../locales/payroll/layouts';
import { Select } from '../../../choices/Select';
import { Text } from '../../../common/Text';
import { NumberField, SelectField, TextField } from '../../../forms/fields';
import { RecordEditor } from '../../../forms/RecordEditor';
import { FormSection } from '../../../layouts/FormSection';
import { Grid } from '../../../layouts/Grid';
import { systems } from '../SystemChoice';
import { ColumnList } from './ColumnList';
import type { LayoutForm } from './layout-form';
import { LayoutPreview } from './LayoutPreview';

function StartFromPreset({ form }: { form: LayoutForm }) {
  const t = useTexts(payrollTexts);
  const [system, setSystem] = useState<(typeof systems)[number]>();
  return (
    <Select
      optional
      label={useTexts(layoutTexts)('startFrom')}
      value={system}
      options={systems.map((value) => ({ value, label: t(`system.${value}`) }))}
      onChange={(chosen) => {
        setSystem(chosen);
        form.reset(
          { ...form.getValues(), definition: presets[chosen] },
          { keepDefaultValues: true },
        );
      }}
    />
  );
}

function LayoutFields({ form, isNew }: { form: LayoutForm; isNew: boolean }) {
  const t = useTexts(layoutTexts);
  const { control, trigger } = form;
  const layout = useWatch({ control, name: 'definition' });
  // One choice can make another wrong, and the preview needs them all right.
  const choices = JSON.stringify(layout);
  useEffect(() => void trigger('definition'), [choices, trigger]);

  return (
    <>
      <FormSection legend={t('file')}>
        <TextField form={form} name="name" label={t('name')} />
        {isNew && <StartFromPreset form={form} />}
        <Grid minColumnWidth={280} gap={16}>
          <SelectField
            form={form}
            name="definition.linePer"
            label={t('linePer')}
            options={lineKinds.map((value) => ({ value, label: t(`linePer.${value}`) }))}
          />
          <SelectField
            form={form}
            name="definition.separator"
            label={t('separator')}
            options={separators.map((value) => ({ value, label: t(`separator.${value}`) }))}
          />
          <SelectField
            form={form}
            name="definition.decimalMark"
            label={t('decimalMark')}
            options={decimalMarks.map((value) => ({ value, label: t(`decimalMark.${value}`) }))}
          />
          <NumberField form={form} name="definition.decimals" label={t('decimals')} />
        </Grid>
        <TextField
          optional
          form={form}
          name="definition.firstLine"
          label={t('firstLine')}
          autoCapitalize="none"
          autoCorrect={false}
        />
      </FormSection>
      <FormSection legend={t('columns')}>
        <ColumnList form={form} list="columns" layout={layout} />
      </FormSection>
      {(layout.linePer === 'item' || layout.dateColumns.length > 0) && (
        <FormSection legend={t('dateColumns')}>
          <Text tone="neutral">{t('dateColumnsHint')}</Text>
          <ColumnList form={form} list="dateColumns" layout={layout} />
        </FormSection>
      )}
    </>
  );
}

export function LayoutEditor() {
  // On a phone, a pinned preview and the keyboard together would leave no room for the fields.
  const pinsPreview = useLayout().wide;
  return (
    <RecordEditor
      endpoints={payrollLayoutEndpoints}
      schema={customLayoutFields}
      newTitle={useTexts(layoutTexts)('add')}
      valuesOf={(layout) => layout ?? { name: '', definition: starterLayout }}
      renderPinned={(form) => pinsPreview && <LayoutPreview form={form} />}
    >
      {(form, layout) => (
        <>
          <LayoutFields form={form} isNew={!layout} />
          {!pinsPreview && <LayoutPreview form={form} />}
        </>
      )}
    </RecordEditor>
  );
}
