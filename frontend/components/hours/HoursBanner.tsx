import { formatBalance } from '@prumo/core/time/minutes';
import type { Minutes } from '@prumo/core/time/units';
import type { ReactNode } from 'react';
import { useAppTheme } from '../../hooks/useAppTheme';
import { Card } from '../common/Card';
import { Heading, Text } from '../common/Text';
import { Row, Stack } from '../layouts/Stack';

interface Props {
  title: string;
  subtitle: string;
  balanceLabel: string;
  /** Null when there is no balance to show. */
  balanceMin: Minutes | null;
  /** `BannerFigure`s. */
  children?: ReactNode;
  /** Leaves the height to a table below. */
  inOneLine?: boolean;
}

/** The blue card that says whose hours a page shows, and their balance. */
export function HoursBanner({
  title,
  subtitle,
  balanceLabel,
  balanceMin,
  children,
  inOneLine,
}: Props) {
  const { colors } = useAppTheme();
  return (
    <Card brand style={[{ gap: 12 }, inOneLine && { paddingVertical: 6 }]}>
      <Row wrap gap={12}>
        <Stack gap={2} style={{ flexGrow: 1, flexShrink: 1, flexBasis: 140 }}>
          <Heading variant="titleLarge" color={colors.onBrand}>
            {title}
          </Heading>
          <Text color={colors.onBrandMuted}>{subtitle}</Text>
        </Stack>
        {inOneLine && (
          <Row wrap gap={28} style={{ flexShrink: 1, paddingRight: 24 }}>
            {children}
          </Row>
        )}
        {balanceMin !== null && (
          <Stack
            role="group"
            aria-label={balanceLabel}
            gap={0}
            align="flex-end"
            style={{ marginLeft: 'auto' }}
          >
            <Text variant="headlineMedium" color={colors.onBrand}>
              {formatBalance(balanceMin)}
            </Text>
            <Text variant="bodySmall" color={colors.onBrandMuted}>
              {balanceLabel}
            </Text>
          </Stack>
        )}
      </Row>
      {children && !inOneLine ? (
        <Row
          wrap
          gap={12}
          style={{ paddingTop: 12, borderTopWidth: 1, borderColor: colors.brandLine }}
        >
          {children}
        </Row>
      ) : null}
    </Card>
  );
}

export function BannerFigure({ label, value }: { label: string; value: string }) {
  const { colors } = useAppTheme();
  return (
    <Stack gap={0} style={{ flexGrow: 1 }}>
      <Text variant="bodySmall" color={colors.onBrandMuted}>
        {label}
      </Text>
      <Text variant="titleMedium" color={colors.onBrand}>
        {value}
      </Text>
    </Stack>
  );
}
