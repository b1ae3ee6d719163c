import boxBlank from '@iconify-icons/mdi/checkbox-blank-outline';
import boxTicked from '@iconify-icons/mdi/checkbox-marked';
import { Platform, View } from 'react-native';
import { Switch as PaperSwitch, RadioButton } from 'react-native-paper';
import { radii, TOUCH_TARGET } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { InputFrame, type InputProps } from '../inputs/InputFrame';
import { Stack } from '../layouts/Stack';

type Kind = 'checkbox' | 'radio' | 'switch';

/** The row around a mark is the control, so the mark takes no touch, focus or name. */
const onlyDrawn = { inert: true, 'aria-hidden': true, style: { pointerEvents: 'none' } } as const;

export function ToggleMark({ kind, checked }: { kind: Kind; checked: boolean }) {
  const { colors } = useAppTheme();
  if (kind === 'checkbox')
    return <Icon icon={checked ? boxTicked : boxBlank} tone={checked ? 'primary' : 'neutral'} />;
  return (
    <View {...onlyDrawn}>
      {kind === 'switch' ? (
        <PaperSwitch
          value={checked}
          trackColor={{ false: colors.outline, true: `${colors.primary}80` }}
          style={Platform.select({ web: { height: 24, marginHorizontal: 2 } })}
        />
      ) : (
        <View style={{ margin: -6 }}>
          <RadioButton.Android value="" status={checked ? 'checked' : 'unchecked'} />
        </View>
      )}
    </View>
  );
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
