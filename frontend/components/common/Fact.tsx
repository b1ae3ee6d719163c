import type { Tone } from '../../constants/theme';
import { Row, Stack } from '../layouts/Stack';
import { Card } from './Card';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';

interface FactProps {
  icon: Glyph;
  text: string;
  tone?: Tone;
}

/** A short line led by an icon. */
export const Fact = ({ icon, text, tone = 'neutral' }: FactProps) => (
  <Row gap={6} style={{ flexShrink: 1 }}>
    <Icon icon={icon} size={18} tone={tone} />
    <Text tone={tone}>{text}</Text>
  </Row>
);

interface ValueProps {
  label: string;
  value: string;
  tone?: Tone;
}

/** A label on the left and its value on the right, a line lower when both do not fit. */
export const LabelledValue = ({ label, value, tone }: ValueProps) => (
  <Row wrap gap={0} align="flex-start" style={{ columnGap: 12 }}>
    <Text tone="neutral">{label}</Text>
    <Text bold tone={tone} style={{ flexGrow: 1, textAlign: 'right' }}>
      {value}
    </Text>
  </Row>
);

type FigureProps = ValueProps & { icon?: Glyph; caption?: string; onPress?: () => void };

/** A headline number, for a `Grid`. */
export const Figure = ({ label, value, tone, icon, caption, onPress }: FigureProps) => (
  <Card onPress={onPress} style={{ flexGrow: 1 }}>
    <Stack gap={2}>
      <Row justify="space-between">
        <Text variant="headlineSmall" tone={tone}>
          {value}
        </Text>
        {icon && <Icon icon={icon} tone={tone} />}
      </Row>
      <Text tone="neutral">{label}</Text>
      {caption ? (
        <Text variant="bodySmall" tone="neutral">
          {caption}
        </Text>
      ) : null}
    </Stack>
  </Card>
);
