import boxBlank from '@iconify-icons/mdi/checkbox-blank-outline';
import boxMarked from '@iconify-icons/mdi/checkbox-marked';
import radioBlank from '@iconify-icons/mdi/radiobox-blank';
import radioMarked from '@iconify-icons/mdi/radiobox-marked';
import { View } from 'react-native';
import { radii, TOUCH_TARGET } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { InputFrame, type InputProps } from '../inputs/InputFrame';
import { Row, Stack } from '../layouts/Stack';

const marks = {
  checkbox: { on: boxMarked, off: boxBlank },
  radio: { on: radioMarked, off: radioBlank },
};

type Kind = keyof typeof marks | 'switch';

/** Material's switch: its thumb grows as it moves over. */
function SwitchMark({ checked }: { checked: boolean }) {
  const { colors } = useAppTheme();
  const thumb = checked ? 24 : 16;
  return (
    <Row
      justify={checked ? 'flex-end' : 'flex-start'}
      style={{
        width: 52,
        height: 32,
        paddingHorizontal: checked ? 2 : 6,
        borderWidth: 2,
        borderRadius: radii.pill,
        borderColor: checked ? colors.primary : colors.outline,
        backgroundColor: checked ? colors.primary : colors.surfaceVariant,
      }}
    >
      <View
        style={{
          width: thumb,
          height: thumb,
          borderRadius: radii.pill,
          backgroundColor: checked ? colors.onPrimary : colors.outline,
        }}
      />
    </Row>
  );
}

export function ToggleMark({ kind, checked }: { kind: Kind; checked: boolean }) {
  if (kind === 'switch') return <SwitchMark checked={checked} />;
  const { on, off } = marks[kind];
  return <Icon icon={checked ? on : off} tone={checked ? 'primary' : 'neutral'} />;
}

type Props = InputProps<boolean> & {
  /** Only the box is shown, as in a list row. The label still names it. */
  labelHidden?: boolean;
};

/** The whole row is the control, so the label is part of the target. */
export function Toggle({
  kind,
  label,
  labelHidden,
  hint,
  error,
  value,
  onChange,
  disabled,
}: Props & { kind: Kind }) {
  return (
    <InputFrame error={error}>
      <Touchable
        role={kind}
        aria-label={labelHidden ? label : undefined}
        aria-checked={Boolean(value)}
        disabled={disabled}
        onPress={() => onChange(!value)}
        style={{
          flexDirection: kind === 'switch' ? 'row-reverse' : 'row',
          alignItems: 'center',
          justifyContent: 'center',
          gap: 12,
          minHeight: TOUCH_TARGET,
          minWidth: TOUCH_TARGET,
          paddingHorizontal: 4,
          borderRadius: radii.field,
        }}
      >
        <ToggleMark kind={kind} checked={Boolean(value)} />
        {!labelHidden && (
          <Stack gap={0} style={{ flexGrow: 1, flexShrink: 1, paddingVertical: 4 }}>
            <Text variant="bodyLarge">{label}</Text>
            {hint ? (
              <Text variant="bodySmall" tone="neutral">
                {hint}
              </Text>
            ) : null}
          </Stack>
        )}
      </Touchable>
    </InputFrame>
  );
}

export const Checkbox = (props: Props) => <Toggle kind="checkbox" {...props} />;

export const Switch = (props: Props) => <Toggle kind="switch" {...props} />;
