import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radii } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { Heading } from '../common/Text';
import { Stack } from './Stack';

interface Props {
  legend: string;
  /** Its number, when the sets are steps. */
  step?: number;
  children: ReactNode;
}

export function FormSection({ legend, step, children }: Props) {
  const { colors } = useAppTheme();
  return (
    <View>
      <Heading
        variant="labelLarge"
        tone="primary"
        style={{
          zIndex: 1,
          alignSelf: 'flex-start',
          marginHorizontal: 10,
          marginBottom: -10,
          paddingHorizontal: 6,
          backgroundColor: colors.background,
        }}
      >
        {step ? `${step}. ${legend}` : legend}
      </Heading>
      <Stack
        style={{
          padding: 12,
          paddingTop: 18,
          paddingBottom: 16,
          borderWidth: 1,
          borderRadius: radii.card,
          borderColor: colors.outlineVariant,
        }}
      >
        {children}
      </Stack>
    </View>
  );
}
