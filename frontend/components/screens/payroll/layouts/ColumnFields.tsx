import { getPayrollSettings } from '@prumo/core/contracts/payroll/payroll';
import * as layouts from '@prumo/core/rules/payroll/layout';
import { payItemName, payItemsAmong } from '@prumo/core/rules/payroll/pay-items';
import { useApiQuery } from '../../../../hooks/api/useApi';
import { useTexts } from '../../../../hooks/useTexts';
import { layoutTexts } from '../../../../locales/payroll/layouts';
import { useLanguage } from '../../../../stores/preferences';
import { NumberField, SelectField, TextField } from '../../../forms/fields';
import { Grid } from '../../../layouts/Grid';
import type { ColumnListName, LayoutForm } from './layout-form';

interface Props {
  form: LayoutForm;
  layout: layouts.PayrollLayout;
  list: ColumnListName;
  index: number;
}

export function ColumnFields({ form, layout, list, index }: Props) {
  const t = useTexts(layoutTexts);
  const language = useLanguage();
  const { data: settings } = useApiQuery(getPayrollSettings, {});
  const column = layout[list][index];
  if (!column) return null;

  const payItems = payItemsAmong([...Object.keys(settings?.items ?? {}), column.item ?? '']);
  const contents = list === 'columns' ? layouts.lineFields : layouts.layoutFields;
  const bound = (part: keyof layouts.LayoutColumn) =>
    ({ form, name: `definition.${list}.${index}.${part}`, label: t(part) }) as const;
  return (
    <Grid minColumnWidth={280} gap={16}>
      <SelectField
        {...bound('field')}
        options={contents.map((value) => ({ value, label: t(`field.${value}`) }))}
      />
      {column.field === 'text' && (
        <TextField {...bound('text')} autoCapitalize="none" autoCorrect={false} />
      )}
      {layouts.isDateField(column.field) && (
        <SelectField
          {...bound('dateFormat')}
          options={layouts.dateFormats.map((value) => ({
            value,
            label: value.replaceAll('Y', t('yearLetter')),
          }))}
        />
      )}
      {layout.linePer === 'employee' && layouts.isItemField(column.field) && (
        <SelectField
          {...bound('item')}
          options={payItems.map((value) => ({ value, label: payItemName(value, language) }))}
        />
      )}
      <NumberField {...bound('width')} optional={layout.separator !== ''} />
      {column.width !== null && (
        <SelectField
          {...bound('fill')}
          options={layouts.fills.map((value) => ({ value, label: t(`fill.${value}`) }))}
        />
      )}
    </Grid>
  );
}
