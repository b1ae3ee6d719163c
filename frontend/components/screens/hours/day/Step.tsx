import type { DayDetail } from '@prumo/core/contracts/hours/mirror';
import type { ComponentProps, ReactNode } from 'react';
import { useAppTheme } from '../../../../hooks/useAppTheme';
import type { LabelledValue } from '../../../common/Fact';
import { Heading, Text } from '../../../common/Text';
import { Row, Stack } from '../../../layouts/Stack';

export interface DayProps {
  day: DayDetail;
}

/** One step of a day's arithmetic. */
export function Step({ title, children }: { title: string; children: ReactNode }) {
  const borderColor = useAppTheme().colors.outlineVariant;
  return (
    <Stack gap={6} style={{ paddingTop: 12, borderTopWidth: 1, borderColor }}>
      <Heading aria-level={3} variant="labelLarge" tone="primary">
        {title}
      </Heading>
      {children}
    </Stack>
  );
}

/** What the lines above it add up to. */
export const StepTotal = ({ label, value, tone }: ComponentProps<typeof LabelledValue>) => (
  <Row justify="space-between">
    <Text bold>{label}</Text>
    <Text variant="titleMedium" tone={tone}>
      {value}
    </Text>
  </Row>
);
