import alert from '@iconify-icons/mdi/alert';
import account from '@iconify-icons/mdi/account';
import { Image, StyleSheet, View } from 'react-native';
import { radii } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useTexts } from '../../hooks/useTexts';
import { mapTexts } from '../../locales/map';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { MARKER_SIZE, type Pin } from './geometry';

interface Props {
  pin: Pin;
  /** How many more pins lie under this one. */
  others: number;
  selected: boolean;
  onPress?: () => void;
}

/** A disc centred on the position, with the photo if there is one. */
export function Marker({ pin, others, selected, onPress }: Props) {
  const t = useTexts(mapTexts);
  const { colors, tones } = useAppTheme();
  const { color } = tones[pin.flagged ? 'danger' : 'primary'];
  const label = others > 0 ? t('several', { label: pin.label, others }) : pin.label;
  const size = (pin.thumbnailUrl ? 40 : 30) + (selected ? 8 : 0);
  const ring = selected ? colors.onSurface : pin.thumbnailUrl ? color : colors.surface;
  const badge = [styles.badge, { backgroundColor: color, borderColor: colors.surface }];

  const face = (
    <>
      <View
        style={[
          styles.disc,
          { width: size, height: size, backgroundColor: color, borderColor: ring },
        ]}
      >
        <Icon icon={pin.flagged ? alert : account} size={18} color={colors.onPrimary} />
        {pin.thumbnailUrl ? (
          <Image source={{ uri: pin.thumbnailUrl }} style={StyleSheet.absoluteFill} />
        ) : null}
      </View>
      {pin.flagged && pin.thumbnailUrl ? (
        <View style={[badge, { left: 0, bottom: 0 }]}>
          <Icon icon={alert} size={12} color={colors.onPrimary} />
        </View>
      ) : null}
      {others > 0 && (
        <View style={[badge, { right: 0, top: 0 }]}>
          <Text variant="labelSmall" color={colors.onPrimary} allowFontScaling={false}>
            {others + 1}
          </Text>
        </View>
      )}
    </>
  );
  return onPress ? (
    <Touchable aria-label={label} onPress={onPress} style={styles.target}>
      {face}
    </Touchable>
  ) : (
    <View accessible role="img" aria-label={label} style={styles.target}>
      {face}
    </View>
  );
}

const round = { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill } as const;

const styles = StyleSheet.create({
  target: { ...round, width: MARKER_SIZE, height: MARKER_SIZE, borderRadius: radii.field },
  disc: { ...round, borderWidth: 2, overflow: 'hidden' },
  badge: {
    ...round,
    position: 'absolute',
    minWidth: 20,
    height: 20,
    paddingHorizontal: 3,
    borderWidth: 1,
  },
});
