import { type Employee } from '@prumo/core/contracts/employees/employees';
import type { Control, Path } from 'react-hook-form';
import { useTexts } from '../../../../hooks/useTexts';
import { badgeTexts } from '../../../../locales/employees/badges';
import { PasswordField } from '../../../forms/fields';
import { FormSection } from '../../../layouts/FormSection';
import { PIN_INPUT } from './pin-input';
import { TagField } from './TagField';

type BadgeValues = Partial<Record<'pin' | 'nfcTagId', string | null>>;

interface Props<Values extends BadgeValues, Output> {
  /** The employee's own form: the PIN and the tag are saved with the rest. */
  form: { control: Control<Values, unknown, Output> };
  employee: Employee | undefined;
}

export function BadgeSection<Values extends BadgeValues, Output>({
  form,
  employee,
}: Props<Values, Output>) {
  const t = useTexts(badgeTexts);
  return (
    <FormSection legend={t('legend')}>
      <PasswordField
        {...PIN_INPUT}
        form={form}
        name={'pin' as Path<Values>}
        label={t('pin')}
        hint={t(employee?.hasPin ? 'newPinHint' : 'firstPinHint')}
      />
      <TagField
        optional
        form={form}
        name={'nfcTagId' as Path<Values>}
        label={t('tag')}
        hint={t('tagHint')}
      />
    </FormSection>
  );
}
