import check from '@iconify-icons/mdi/check';
import menuDown from '@iconify-icons/mdi/menu-down';
import { useWindowDimensions, View } from 'react-native';
import { Chip } from 'react-native-paper';
import { GUTTER, radii, TOUCH_TARGET } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { Icon, iconSource, type Glyph } from '../common/Icon';
import { LARGEST_LABEL, wrappingLabel } from '../common/paper-styles';
import { Touchable } from '../common/Touchable';

interface Props {
  label: string;
  selected: boolean;
  onPress: () => void;
  icon?: Glyph;
  /** It opens a list of choices, instead of switching on and off. */
  opens?: boolean;
  accessibilityLabel?: string;
}

/** The control is around the chip, which is too low for a thumb and tells a browser no state. */
export function FilterChip({ label, selected, onPress, icon, opens, accessibilityLabel }: Props) {
  const { colors } = useAppTheme();
  const color = selected ? colors.onSecondaryContainer : colors.onSurfaceVariant;
  const maxWidth = useWindowDimensions().width - 2 * GUTTER;
  const leading = selected && !opens ? check : icon;
  return (
    <Touchable
      {...(!opens && { role: 'checkbox', 'aria-checked': selected })}
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={{
        minHeight: TOUCH_TARGET,
        minWidth: TOUCH_TARGET,
        maxWidth: '100%',
        justifyContent: 'center',
        borderRadius: radii.field,
      }}
    >
      <Chip
        compact
        mode={selected ? 'flat' : 'outlined'}
        accessibilityRole="text"
        icon={leading && iconSource(leading, { color })}
        maxFontSizeMultiplier={LARGEST_LABEL}
        style={[{ maxWidth }, !selected && { backgroundColor: 'transparent' }]}
        textStyle={[wrappingLabel, { color, marginVertical: 7 }, opens && { marginRight: 26 }]}
      >
        {label}
      </Chip>
      {opens && (
        <View style={{ position: 'absolute', right: 6 }}>
          <Icon icon={menuDown} size={18} color={color} />
        </View>
      )}
    </Touchable>
  );
}
