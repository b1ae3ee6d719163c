import type { Outlook } from '@prumo/core/rules/hours/today/outlook';
import type { Instant } from '@prumo/core/time/units';
import { View } from 'react-native';
import { useAppTheme } from '../../../../hooks/useAppTheme';
import { useFormat } from '../../../../hooks/useFormat';
import { useScreens } from '../../../../hooks/useScreens';
import { useTexts } from '../../../../hooks/useTexts';
import { homeTexts } from '../../../../locales/punches/home';
import { Card } from '../../../common/Card';
import { Text } from '../../../common/Text';
import { Row, Stack } from '../../../layouts/Stack';
import { PunchButton } from '../PunchButton';

function NextPunch({ next, now }: { next: Outlook['nextPunch']; now: Instant }) {
  const t = useTexts(homeTexts);
  const format = useFormat();
  const { colors } = useAppTheme();
  const what = t(next ? `next.${next.kind}` : 'nothingPlanned');
  const date = format.dateOf(next?.at ?? now);
  return (
    <>
      <Text variant="labelLarge" color={colors.onBrandMuted}>
        {t('nextPunch')}
        {date !== format.dateOf(now) && ` · ${format.shortDate(date)}`}
      </Text>
      <Text variant="headlineSmall" color={colors.onBrand}>
        {next?.at ? t('atTime', { what, time: format.time(next.at) }) : what}
      </Text>
    </>
  );
}

/** The button is there from the first frame, and does not move when the day has loaded. */
export function NextPunchCard({ outlook, now }: { outlook: Outlook | undefined; now: Instant }) {
  const t = useTexts(homeTexts);
  const screens = useScreens();
  return (
    <Card brand>
      <Row wrap gap={16}>
        <Stack gap={2} style={{ flexGrow: 2, flexBasis: 260, minHeight: 54 }}>
          {outlook && <NextPunch next={outlook.nextPunch} now={now} />}
        </Stack>
        <View style={{ flexGrow: 1, flexBasis: 240 }}>
          <PunchButton onBrand label={t('punch')} onPress={() => screens.navigate('Punch')} />
        </View>
      </Row>
    </Card>
  );
}
