import check from '@iconify-icons/mdi/check';
import menuDown from '@iconify-icons/mdi/menu-down';
import { useWindowDimensions } from 'react-native';
import { GUTTER, radii, TOUCH_TARGET } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { Icon, type Glyph } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { Row } from '../layouts/Stack';

interface Props {
  label: string;
  selected: boolean;
  onPress: () => void;
  icon?: Glyph;
  /** It opens a list of choices, instead of switching on and off. */
  opens?: boolean;
  accessibilityLabel?: string;
}

export function FilterChip({ label, selected, onPress, icon, opens, accessibilityLabel }: Props) {
  const { colors } = useAppTheme();
  const ink = selected ? colors.onSecondaryContainer : colors.onSurfaceVariant;
  const maxWidth = useWindowDimensions().width - 2 * GUTTER;
  const leading = selected && !opens ? check : icon;
  return (
    <Touchable
      {...(!opens && { role: 'checkbox', 'aria-checked': selected })}
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={{
        minHeight: TOUCH_TARGET,
        maxWidth: '100%',
        justifyContent: 'center',
        borderRadius: radii.field,
      }}
    >
      <Row
        gap={6}
        style={[
          {
            minHeight: 36,
            maxWidth,
            paddingHorizontal: 12,
            paddingVertical: 6,
            borderRadius: radii.field,
            borderWidth: 1,
            borderColor: colors.outline,
          },
          opens && { gap: 2, paddingRight: 6 },
          selected && {
            borderColor: colors.secondaryContainer,
            backgroundColor: colors.secondaryContainer,
          },
        ]}
      >
        {leading && <Icon icon={leading} size={18} color={ink} />}
        <Text variant="labelLarge" color={ink}>
          {label}
        </Text>
        {opens && <Icon icon={menuDown} size={18} color={ink} />}
      </Row>
    </Touchable>
  );
}
