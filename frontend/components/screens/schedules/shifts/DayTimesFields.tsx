import type { FieldValues, Path } from 'react-hook-form';
import { TextInput } from 'react-native';
import { fontFamilies, radii, TOUCH_TARGET } from '../../../../constants/theme';
import { useAppTheme } from '../../../../hooks/useAppTheme';
import type { SchemaForm } from '../../../../hooks/useSchemaForm';
import { useTexts } from '../../../../hooks/useTexts';
import { shiftTexts } from '../../../../locales/schedules/shifts';
import { Text } from '../../../common/Text';
import { asField, useErrorText } from '../../../forms/asField';
import { InputFrame, type InputProps } from '../../../inputs/InputFrame';
import { maskedText } from '../../../inputs/TextInput';
import { Row, Stack } from '../../../layouts/Stack';

const edges = ['start', 'breakStart', 'breakEnd', 'end'] as const;

/** Too narrow for a message of its own, so the row shows it. */
function TimeBox({
  label,
  caption,
  value,
  onChange,
  error,
  focusRef,
}: InputProps<string> & { caption: string }) {
  const { colors } = useAppTheme();
  return (
    <Stack fill gap={2} style={{ minWidth: 64 }}>
      <Text aria-hidden center variant="bodySmall" tone={error ? 'danger' : 'neutral'}>
        {caption}
      </Text>
      <TextInput
        ref={focusRef}
        aria-label={label}
        aria-invalid={Boolean(error)}
        inputMode="numeric"
        selectTextOnFocus
        placeholder="--:--"
        placeholderTextColor={colors.onSurfaceVariant}
        value={value ?? ''}
        onChangeText={(text) => onChange(maskedText('time', text))}
        style={{
          width: '100%',
          minHeight: TOUCH_TARGET,
          borderRadius: radii.field,
          borderWidth: error ? 2 : 1,
          borderColor: error ? colors.error : colors.outline,
          color: colors.onSurface,
          fontFamily: fontFamilies.regular,
          fontSize: 16,
          textAlign: 'center',
        }}
      />
    </Stack>
  );
}

const TimeBoxField = asField(TimeBox);

interface Props<Values extends FieldValues, Output> {
  form: SchemaForm<Values, Output>;
  /** What comes before `start`, `end` and the break's two in the fields' names. */
  prefix?: string;
  /** Tells these fields from another day's. */
  dayName?: string;
}

/** A day's four times, side by side. */
export function DayTimesFields<Values extends FieldValues, Output>({
  form,
  prefix = '',
  dayName,
}: Props<Values, Output>) {
  const t = useTexts(shiftTexts);
  const nameOf = (edge: string) => `${prefix}${edge}` as Path<Values>;
  const errors = edges.map((edge) => form.getFieldState(nameOf(edge), form.formState).error);
  return (
    <InputFrame error={useErrorText(errors.find(Boolean))}>
      <Row wrap gap={6} align="flex-end">
        {edges.map((edge) => (
          <TimeBoxField
            key={edge}
            form={form}
            name={nameOf(edge)}
            caption={t(edge)}
            label={dayName ? `${dayName}: ${t(edge)}` : t(edge)}
          />
        ))}
      </Row>
    </InputFrame>
  );
}
