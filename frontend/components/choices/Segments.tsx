import check from '@iconify-icons/mdi/check';
import { Platform, View } from 'react-native';
import { SegmentedButtons } from 'react-native-paper';
import { TOUCH_TARGET } from '../../constants/theme';
import { useTexts } from '../../hooks/useTexts';
import { commonTexts } from '../../locales/common';
import { Icon } from '../common/Icon';
import { LARGEST_LABEL, wrappingLabel } from '../common/paper-styles';
import { Text } from '../common/Text';
import { InputFrame, type InputProps } from '../inputs/InputFrame';
import type { Option } from './option';

type Props<Value extends string> = InputProps<Value> & {
  options: Option<Value>[];
  showLabel?: boolean;
};

/** Paper rounds the ends by five times this, which makes a pill. */
const theme = { roundness: 5 };

/** Taken back from Paper's padding at each side, so that four options fit a phone. */
const REGAINED = 10;

const labelStyle = [wrappingLabel, { marginVertical: 5, marginHorizontal: -REGAINED }];

const tick = ({ color }: { color: string }) => (
  <View style={{ left: -REGAINED }}>
    <Icon icon={check} size={16} color={color} />
  </View>
);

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
  const t = useTexts(commonTexts);
  const buttons = options.map((option) => ({
    value: option.value,
    label: option.label,
    disabled,
    labelMaxFontSizeMultiplier: LARGEST_LABEL,
    labelStyle,
    style: {
      flexBasis: options.length === 2 ? 0 : 'auto',
      minWidth: TOUCH_TARGET + 2,
      justifyContent: 'center',
    } as const,
    ...(option.value === value && {
      icon: tick,
      // Paper tells only phones which one is chosen.
      accessibilityLabel: Platform.select({ web: t('chosen', { label: option.label }) }),
    }),
  }));
  return (
    <InputFrame hint={hint} error={error}>
      {showLabel && (
        <Text tone="neutral" style={{ padding: 4, paddingTop: 0 }}>
          {label}
        </Text>
      )}
      <View role="group" aria-label={label}>
        <SegmentedButtons<Value | ''>
          theme={theme}
          buttons={buttons}
          value={value ?? ''}
          onValueChange={(chosen) => onChange(chosen as Value)}
        />
      </View>
    </InputFrame>
  );
}
