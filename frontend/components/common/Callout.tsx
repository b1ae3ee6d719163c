import alertCircle from '@iconify-icons/mdi/alert-circle-outline';
import alert from '@iconify-icons/mdi/alert-outline';
import checkCircle from '@iconify-icons/mdi/check-circle-outline';
import information from '@iconify-icons/mdi/information-outline';
import type { ReactNode } from 'react';
import { radii, type Tone } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { Row, Stack } from '../layouts/Stack';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';

const icons: Record<Tone, Glyph> = {
  primary: information,
  neutral: information,
  success: checkCircle,
  warning: alert,
  danger: alertCircle,
};

interface Props {
  /** With no text nothing is shown, so a possible error can be passed as it is. */
  text: string | null | undefined;
  title?: string;
  tone?: Tone;
  icon?: Glyph;
  /** Buttons. */
  children?: ReactNode;
}

/** A tinted note, warning or error inside a page. */
export function Callout({ text, title, tone = 'primary', icon = icons[tone], children }: Props) {
  const backgroundColor = useAppTheme().tones[tone].container;
  if (!text) return null;
  return (
    <Row
      role={tone === 'danger' ? 'alert' : undefined}
      align="flex-start"
      gap={10}
      style={{ backgroundColor, padding: 12, borderRadius: radii.card }}
    >
      <Icon icon={icon} tone={tone} size={20} />
      <Stack fill gap={4}>
        {title ? (
          <Text bold tone={tone}>
            {title}
          </Text>
        ) : null}
        <Text>{text}</Text>
        {children ? (
          <Row wrap style={{ paddingTop: 4 }}>
            {children}
          </Row>
        ) : null}
      </Stack>
    </Row>
  );
}
