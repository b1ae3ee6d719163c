import { radii, type Tone } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { Row } from '../layouts/Stack';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';

export interface TagProps {
  label: string;
  tone?: Tone;
  icon?: Glyph;
}

/** A tinted status chip. It cannot be pressed. */
export function Tag({ label, tone = 'neutral', icon }: TagProps) {
  const backgroundColor = useAppTheme().tones[tone].container;
  return (
    <Row
      gap={4}
      style={{
        backgroundColor,
        maxWidth: '100%',
        minHeight: 26,
        paddingHorizontal: 8,
        borderRadius: radii.field,
      }}
    >
      {icon && <Icon icon={icon} size={16} tone={tone} />}
      <Text variant="labelMedium" tone={tone}>
        {label}
      </Text>
    </Row>
  );
}
