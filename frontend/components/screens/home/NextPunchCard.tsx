import type { Outlook } from '@prumo/core/rules/hours/today/outlook';
import type { Instant } from '@prumo/core/time/units';
import { View } from 'react-native';
import { useAppTheme } from '../../../hooks/useAppTheme';
import { useFormat } from '../../../hooks/useFormat';
import { useScreens } from '../../../hooks/useScreens';
import { useTexts } from '../../../hooks/useTexts';
import { dayTexts } from '../../../locales/days';
import { homeTexts } from '../../../locales/home';
import { Card } from '../../common/Card';
import { Text } from '../../common/Text';
import { Row, Stack } from '../../layouts/Stack';
import { PunchButton } from '../punch/PunchButton';

function NextPunch({
  outlook: { state, day, nextPunch },
  now,
}: {
  outlook: Outlook;
  now: Instant;
}) {
  const t = useTexts(homeTexts);
  const days = useTexts(dayTexts);
  const format = useFormat();
  const { colors } = useAppTheme();
  const at = nextPunch?.at;
  const what = nextPunch ? t(`next.${nextPunch.kind}`) : t('nothingPlanned');
  const date = format.dateOf(at ?? now);
  const standing =
    state === 'off' && day.kind !== 'work' ? days(`kind.${day.kind}`) : t(`state.${state}`);
  return (
    <Stack gap={2} style={{ flexGrow: 2, flexBasis: 260 }}>
      <Text variant="labelLarge" color={colors.onBrandMuted}>
        {standing}
      </Text>
      <Text variant="headlineSmall" color={colors.onBrand}>
        {at ? t('atTime', { what, time: format.time(at) }) : what}
      </Text>
      {nextPunch && (
        <Text color={colors.onBrandMuted}>
          {date === format.dateOf(now)
            ? t('nextPunch')
            : `${t('nextPunch')} · ${format.shortDate(date)}`}
        </Text>
      )}
    </Stack>
  );
}

/** The button is there from the first frame, whether or not the day has loaded. */
export function NextPunchCard({ outlook, now }: { outlook: Outlook | undefined; now: Instant }) {
  const t = useTexts(homeTexts);
  const screens = useScreens();
  return (
    <Card brand>
      <Row wrap gap={16}>
        {outlook ? (
          <NextPunch outlook={outlook} now={now} />
        ) : (
          <View style={{ flexGrow: 2, flexBasis: 260, height: 76 }} />
        )}
        <View style={{ flexGrow: 1, flexBasis: 240 }}>
          <PunchButton onBrand label={t('punch')} onPress={() => screens.navigate('Punch')} />
        </View>
      </Row>
    </Card>
  );
}
