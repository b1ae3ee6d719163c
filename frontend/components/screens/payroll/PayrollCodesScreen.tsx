import {
  changePayrollSettings,
  getPayrollSettings,
  itemCode,
  payrollSettingsFields,
} from '@prumo/core/contracts/payroll/payroll';
import { payItemName, payItemsAmong, type PayItem } from '@prumo/core/rules/payroll/pay-items';
import { writeQuantity } from '@prumo/core/rules/payroll/quantities';
import { hourFormats, type PayrollSettings } from '@prumo/core/rules/payroll/settings';
import { mapKeys } from 'es-toolkit/object/mapKeys';
import { useWatch } from 'react-hook-form';
import * as z from 'zod';
import { screenIcons } from '../../../constants/screen-icons';
import { useApiMutation } from '../../../hooks/api/useApi';
import { useOpened, type Opened } from '../../../hooks/api/useOpened';
import { useEditForm } from '../../../hooks/forms/useEditForm';
import type { SchemaForm } from '../../../hooks/useSchemaForm';
import { useGoBack, useScreens } from '../../../hooks/useScreens';
import { useTexts } from '../../../hooks/useTexts';
import { commonTexts } from '../../../locales/common';
import { payrollTexts } from '../../../locales/payroll/payroll';
import { notify } from '../../../stores/notices';
import { useLanguage } from '../../../stores/preferences';
import { Avatar } from '../../common/Avatar';
import { Text } from '../../common/Text';
import { CheckboxField, SegmentsField, SwitchField, TextField } from '../../forms/fields';
import { FormPage } from '../../forms/FormPage';
import { FormSection } from '../../layouts/FormSection';
import { Grid } from '../../layouts/Grid';
import { Row, Stack } from '../../layouts/Stack';
import { Loaded } from '../../layouts/States';
import { RecordCard } from '../../lists/RecordCard';

/** A dot parts a form's field names, and a rate such as 62.5% has one. */
const fieldOf = (item: string) => item.replace('.', '_');

const typedSettings = payrollSettingsFields.extend({
  items: z
    .record(z.string(), itemCode)
    .transform((items): z.input<typeof payrollSettingsFields>['items'] =>
      mapKeys(items, (_, field) => field.replace('_', '.')),
    )
    .pipe(payrollSettingsFields.shape.items),
});

interface Props {
  form: SchemaForm<z.input<typeof typedSettings>, PayrollSettings>;
}

const TEN_AND_A_HALF_HOURS = { amount: 630, counted: false };

function ItemCode({ form, item }: Props & { item: PayItem }) {
  const t = useTexts(payrollTexts);
  const name = payItemName(item, useLanguage());
  return (
    <Row gap={0} align="flex-start">
      <Stack style={{ paddingTop: 7 }}>
        <CheckboxField
          labelHidden
          form={form}
          name={`items.${fieldOf(item)}.sent`}
          label={t('send', { item: name })}
        />
      </Stack>
      <Stack fill>
        <TextField
          form={form}
          name={`items.${fieldOf(item)}.code`}
          label={name}
          autoCorrect={false}
        />
      </Stack>
    </Row>
  );
}

function CountingRules({ form }: Props) {
  const t = useTexts(payrollTexts);
  const decimalMark = useLanguage() === 'pt' ? ',' : '.';
  const hourFormat = useWatch({ control: form.control, name: 'hourFormat' });
  const example = writeQuantity(TEN_AND_A_HALF_HOURS, 'quantity', hourFormat, {
    decimals: 2,
    decimalMark,
  });
  return (
    <FormSection legend={t('codes.rules')}>
      <SegmentsField
        showLabel
        form={form}
        name="hourFormat"
        label={t('hourFormat')}
        hint={t('hourFormatHint', { example })}
        options={hourFormats.map((value) => ({ value, label: t(`hourFormat.${value}`) }))}
      />
      <SwitchField
        form={form}
        name="reducedNightHours"
        label={t('reducedNightHours')}
        hint={t('reducedNightHoursHint')}
      />
    </FormSection>
  );
}

function CodesForm({ opened }: { opened: Opened<PayrollSettings> }) {
  const t = useTexts(payrollTexts);
  const screens = useScreens();
  const goBack = useGoBack();
  const save = useApiMutation(changePayrollSettings);
  const form = useEditForm({
    schema: typedSettings,
    opened,
    valuesOf: (settings) => ({
      ...settings,
      items: mapKeys(settings.items, (_, item) => fieldOf(item)),
    }),
    async onSave(body) {
      await save.mutateAsync({ body });
      notify(commonTexts.t('saved'));
      goBack();
    },
  });
  return (
    <FormPage form={form} intro={t('codes.intro')}>
      <FormSection legend={t('codes.company')}>
        <TextField form={form} name="companyCode" label={t('companyCode')} autoCorrect={false} />
        <RecordCard
          title={t('employeeCodes')}
          leading={<Avatar icon={screenIcons.Employees} />}
          onPress={() => screens.navigate('PayrollEmployeeCodes')}
        >
          <Text tone="neutral">{t('employeeCodesHint')}</Text>
        </RecordCard>
      </FormSection>
      <FormSection legend={t('codes.items')}>
        <Text tone="neutral">{t('codes.itemsHint')}</Text>
        <Grid minColumnWidth={280}>
          {payItemsAmong(Object.keys(opened.record.items)).map((item) => (
            <ItemCode key={item} form={form} item={item} />
          ))}
        </Grid>
      </FormSection>
      <CountingRules form={form} />
    </FormPage>
  );
}

export function PayrollCodesScreen() {
  const query = useOpened(getPayrollSettings, {});
  return <Loaded query={query}>{(opened) => <CodesForm opened={opened} />}</Loaded>;
}
