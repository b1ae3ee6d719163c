import check from '@iconify-icons/mdi/check';
import { TOUCH_TARGET } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { InputFrame, type InputProps } from '../inputs/InputFrame';
import { Row } from '../layouts/Stack';
import type { Option } from './option';

type Props<Value extends string> = InputProps<Value> & {
  options: Option<Value>[];
  showLabel?: boolean;
};

const ROUND = TOUCH_TARGET / 2;

/** One of two to four short options. */
export function Segments<Value extends string>({
  label,
  showLabel,
  options,
  value,
  onChange,
  disabled,
  hint,
  error,
}: Props<Value>) {
  const { colors } = useAppTheme();
  return (
    <InputFrame hint={hint} error={error}>
      {showLabel && (
        <Text tone="neutral" style={{ paddingHorizontal: 4 }}>
          {label}
        </Text>
      )}
      <Row role="radiogroup" aria-label={label} gap={0} align="stretch">
        {options.map((option, index) => {
          const chosen = option.value === value;
          const ink = chosen ? colors.onSecondaryContainer : colors.onSurface;
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-checked={chosen}
              disabled={disabled}
              onPress={() => onChange(option.value)}
              style={[
                {
                  flexGrow: 1,
                  flexShrink: 1,
                  flexDirection: 'row',
                  alignItems: 'center',
                  justifyContent: 'center',
                  gap: 4,
                  minHeight: TOUCH_TARGET,
                  paddingHorizontal: 8,
                  borderWidth: 1,
                  borderColor: colors.outline,
                },
                options.length === 2 && { flexBasis: 0 },
                chosen && { backgroundColor: colors.secondaryContainer },
                index === 0
                  ? { borderTopLeftRadius: ROUND, borderBottomLeftRadius: ROUND }
                  : { borderLeftWidth: 0 },
                index === options.length - 1 && {
                  borderTopRightRadius: ROUND,
                  borderBottomRightRadius: ROUND,
                },
              ]}
            >
              {chosen && <Icon icon={check} size={16} color={ink} />}
              <Text variant="labelLarge" color={ink} center maxFontSizeMultiplier={1.3}>
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </InputFrame>
  );
}
