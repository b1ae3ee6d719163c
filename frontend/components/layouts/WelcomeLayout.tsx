import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Circle, G, Line, Path } from 'react-native-svg';
import { markPaths } from '../../constants/brand';
import { GUTTER } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useLayout } from '../../hooks/useLayout';
import { useGoToStart } from '../../hooks/useScreens';
import { useTexts } from '../../hooks/useTexts';
import { authTexts } from '../../locales/auth/auth';
import { Wordmark } from '../common/BrandMark';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Heading, Text } from '../common/Text';
import { Row, Stack } from './Stack';

const CURVE = 40;

/** A dial with a morning's and an afternoon's work marked on it, and a plumb line for a hand. */
function Dial() {
  const { colors } = useAppTheme();
  return (
    <Svg
      aria-hidden
      width={260}
      height={325}
      viewBox="-100 -100 200 250"
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <Circle r={96} fill={colors.brandHover} />
      <Path
        d="M-75.3 43.5A87 87 0 0 1 0-87M43.5-75.3A87 87 0 0 1 43.5 75.3"
        fill="none"
        stroke={colors.brandSelected}
        strokeWidth={7}
      />
      {Array.from({ length: 12 }, (_, hour) => (
        <Line
          key={hour}
          y1={-73}
          y2={hour % 3 ? -68 : -62}
          stroke={colors.onBrandMuted}
          strokeWidth={2}
          transform={`rotate(${hour * 30})`}
        />
      ))}
      <Path d="M38-26 0 0" stroke={colors.onBrand} strokeWidth={6} />
      <Path d="M0 0V108" stroke={colors.onBrand} strokeWidth={2.5} />
      <Circle r={6} fill={colors.onBrand} />
      <G transform="translate(0 106) scale(1.8) translate(-32 -38)">
        <Path d={markPaths.bob} fill={colors.onBrand} stroke={colors.onBrand} />
      </G>
    </Svg>
  );
}

function Panel() {
  const t = useTexts(authTexts);
  const { colors } = useAppTheme();
  const { wide, roomy } = useLayout();
  const { top } = useSafeAreaInsets();
  return (
    <Stack
      align="center"
      justify="center"
      gap={wide ? 28 : 12}
      style={[
        { padding: 24, borderBottomRightRadius: CURVE, backgroundColor: colors.brand },
        wide
          ? { width: roomy ? '55%' : '44%', borderTopRightRadius: CURVE }
          : { paddingTop: top + 36, paddingBottom: 72, borderBottomLeftRadius: CURVE },
      ]}
    >
      <Wordmark size={wide ? 56 : 48} color={colors.onBrand} />
      {wide && <Dial />}
      <Stack gap={wide ? 8 : 2}>
        <Text variant={wide ? 'headlineMedium' : 'titleMedium'} center color={colors.onBrand}>
          {t('headline')}
        </Text>
        <Text variant={wide ? 'bodyLarge' : 'bodyMedium'} center color={colors.onBrandMuted}>
          {t('tagline')}
        </Text>
      </Stack>
    </Stack>
  );
}

interface Props {
  title: string;
  intro?: string;
  children: ReactNode;
  /** Quiet links under the card. */
  footer?: ReactNode;
}

/** The curved blue panel and the card of every screen that comes before the drawer. */
export function WelcomeLayout({ title, intro, children, footer }: Props) {
  const { colors } = useAppTheme();
  const { wide } = useLayout();
  const paddingBottom = GUTTER + useSafeAreaInsets().bottom;
  return (
    <ScrollView
      role="main"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1, flexDirection: wide ? 'row' : 'column' }}
    >
      <Panel />
      <Stack
        align="center"
        justify="center"
        gap={8}
        style={[{ padding: GUTTER, paddingBottom }, wide ? { flex: 1 } : { marginTop: -60 }]}
      >
        <Card
          style={{
            width: '100%',
            maxWidth: 440,
            gap: 16,
            padding: wide ? 32 : 20,
            borderRadius: 24,
            backgroundColor: colors.background,
          }}
        >
          <Stack gap={4}>
            <Heading aria-level={1} variant="headlineSmall" tone="primary" center>
              {title}
            </Heading>
            {intro ? (
              <Text center tone="neutral">
                {intro}
              </Text>
            ) : null}
          </Stack>
          {children}
        </Card>
        <Row wrap justify="center" gap={0} style={{ maxWidth: 440 }}>
          {footer}
        </Row>
      </Stack>
    </ScrollView>
  );
}

export function BackToSignIn() {
  return (
    <Button mode="text" label={useTexts(authTexts)('backToSignIn')} onPress={useGoToStart()} />
  );
}
