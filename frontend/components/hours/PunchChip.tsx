import cancel from '@iconify-icons/mdi/cancel';
import cloudUpload from '@iconify-icons/mdi/cloud-upload-outline';
import coffee from '@iconify-icons/mdi/coffee-outline';
import login from '@iconify-icons/mdi/login';
import logout from '@iconify-icons/mdi/logout';
import pencil from '@iconify-icons/mdi/pencil-outline';
import type { LocalTime } from '@prumo/core/time/units';
import { radii } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useTexts } from '../../hooks/useTexts';
import { dayTexts } from '../../locales/hours/days';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Row } from '../layouts/Stack';

export const directionLooks = {
  in: { icon: login, tone: 'success' },
  out: { icon: logout, tone: 'danger' },
} as const;

export type Direction = keyof typeof directionLooks;

/** Punches are paired in order, so a punch's place in its day gives its direction. */
export const directionAt = (index: number): Direction => (index % 2 === 0 ? 'in' : 'out');

export const noteIcons = {
  manual: pencil,
  preassigned: coffee,
  unsent: cloudUpload,
  disregarded: cancel,
};

interface Props {
  time: LocalTime;
  /** A disregarded punch has none. */
  direction?: Direction;
  note?: keyof typeof noteIcons;
}

export function PunchChip({ time, direction, note }: Props) {
  const t = useTexts(dayTexts);
  const { colors } = useAppTheme();
  const look = direction && directionLooks[direction];
  const icon = note ? noteIcons[note] : look?.icon;
  const words = [direction && t(`mark.${direction}`), time, note && t(`note.${note}`)];
  return (
    <Row
      accessible
      role="img"
      aria-label={words.filter(Boolean).join(' ')}
      gap={4}
      style={{
        minHeight: 26,
        paddingHorizontal: 6,
        borderWidth: 1,
        borderStyle: note ? 'dashed' : 'solid',
        borderRadius: radii.field,
        borderColor: note ? colors.outline : colors.outlineVariant,
      }}
    >
      {icon && <Icon icon={icon} size={15} tone={look?.tone} />}
      <Text
        variant="labelMedium"
        tone={note === 'disregarded' ? 'neutral' : undefined}
        style={note === 'disregarded' && { textDecorationLine: 'line-through' }}
      >
        {time}
      </Text>
    </Row>
  );
}
