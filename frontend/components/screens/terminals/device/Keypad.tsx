import backspace from '@iconify-icons/mdi/backspace-outline';
import type { ReactNode } from 'react';
import { radii, TOUCH_TARGET } from '../../../../constants/theme';
import { useTerminalLayout } from '../../../../hooks/terminals/useTerminalLayout';
import { useAppTheme } from '../../../../hooks/useAppTheme';
import { useTexts } from '../../../../hooks/useTexts';
import { terminalDeviceTexts } from '../../../../locales/terminals/device';
import { Icon, type Glyph } from '../../../common/Icon';
import { Text } from '../../../common/Text';
import { Touchable } from '../../../common/Touchable';
import { Row, Stack } from '../../../layouts/Stack';

const TALLEST_PAD = 440;

interface KeyProps {
  label: string;
  backgroundColor: string;
  onPress: () => void;
  repeats?: boolean;
  children: ReactNode;
}

const Key = ({ label, backgroundColor, ...props }: KeyProps) => (
  <Touchable
    {...props}
    aria-label={label}
    style={{
      flex: 1,
      minHeight: TOUCH_TARGET,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.dialog,
      borderWidth: 1,
      borderColor: useAppTheme().colors.outlineVariant,
      backgroundColor,
    }}
  />
);

export interface KeypadProps {
  submit: { label: string; icon: Glyph; onPress: () => void };
  onDigit: (digit: string) => void;
  onErase: () => void;
}

/** In a telephone's order, which fingers know without looking. It grows with the room it is given. */
export function Keypad({ submit, onDigit, onErase }: KeypadProps) {
  const t = useTexts(terminalDeviceTexts);
  const { colors, fonts } = useAppTheme();
  const { large } = useTerminalLayout();
  const gap = large ? 12 : 8;
  const iconSize = large ? 36 : 28;
  const variant = large ? 'displaySmall' : 'headlineMedium';
  const lineHeight = Math.round(fonts[variant].fontSize * 1.1);
  const row = { gap, align: 'stretch', style: { flexGrow: 1 } } as const;
  const digitKey = (digit: string) => (
    <Key
      key={digit}
      repeats
      label={digit}
      backgroundColor={colors.surface}
      onPress={() => onDigit(digit)}
    >
      <Text selectable={false} allowFontScaling={false} variant={variant} style={{ lineHeight }}>
        {digit}
      </Text>
    </Key>
  );

  return (
    <Stack gap={gap} style={{ flexGrow: 1, maxHeight: TALLEST_PAD }}>
      {['123', '456', '789'].map((digits) => (
        <Row key={digits} {...row}>
          {[...digits].map(digitKey)}
        </Row>
      ))}
      <Row {...row}>
        <Key repeats label={t('erase')} backgroundColor={colors.surfaceVariant} onPress={onErase}>
          <Icon icon={backspace} size={iconSize} />
        </Key>
        {digitKey('0')}
        <Key label={submit.label} backgroundColor={colors.primary} onPress={submit.onPress}>
          <Icon icon={submit.icon} size={iconSize} color={colors.onPrimary} />
        </Key>
      </Row>
    </Stack>
  );
}
