import type { Today } from '@prumo/core/contracts/hours/today';
import { termsOn } from '@prumo/core/rules/agreements/terms';
import { hasBalance } from '@prumo/core/rules/hours/plan/day-plan';
import type { Outlook } from '@prumo/core/rules/hours/today/outlook';
import { formatBalance, formatDuration } from '@prumo/core/time/minutes';
import type { ComponentProps } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useRateText } from '../../../../hooks/hours/useRateText';
import { useOwnEmployeeId } from '../../../../hooks/punches/useToday';
import { useFormat } from '../../../../hooks/useFormat';
import { useScreens } from '../../../../hooks/useScreens';
import { useTexts } from '../../../../hooks/useTexts';
import { homeTexts } from '../../../../locales/punches/home';
import { dayTexts } from '../../../../locales/hours/days';
import { Figure } from '../../../common/Fact';
import { toneOfBalance } from '../../../hours/Balance';
import { Row } from '../../../layouts/Stack';

/** Two to a row on a phone, and an odd one takes the whole row. */
const Tile = (props: ComponentProps<typeof Figure>) => (
  <View style={{ flexGrow: 1, flexBasis: 150 * useWindowDimensions().fontScale }}>
    <Figure {...props} />
  </View>
);

export function DayFigures({
  outlook,
  today: { bank, timesheet },
}: {
  outlook: Outlook;
  today: Today;
}) {
  const t = useTexts(homeTexts);
  const days = useTexts(dayTexts);
  const format = useFormat();
  const screens = useScreens();
  const employeeId = useOwnEmployeeId();
  const { day, state, workedMin, balanceMin, leaveAt } = outlook;
  const openDay = () => screens.navigate('Day', { employeeId, date: day.date });
  // Time that is still to be worked is no debit yet, so it is not shown in red.
  const underWay = state !== 'finished' && state !== 'off';
  const usesBank = day.kind !== 'no_shift' && termsOn(timesheet, day.date).usesBank;
  const rates = useRateText()(
    outlook.rates.map(({ percent, overtimeMin }) => ({ percent, minutes: overtimeMin })),
  );

  return (
    <Row wrap gap={12} align="stretch">
      <Tile
        label={days('worked')}
        value={formatDuration(workedMin)}
        caption={
          day.expectedMin > 0
            ? t('ofExpected', { expected: formatDuration(day.expectedMin) })
            : undefined
        }
        onPress={openDay}
      />
      {hasBalance(day.kind) && (
        <Tile
          label={t('dayBalance')}
          value={formatBalance(balanceMin)}
          tone={underWay && balanceMin <= 0 ? undefined : toneOfBalance(balanceMin)}
          caption={[underWay && t('soFar'), rates].filter(Boolean).join(': ')}
          onPress={openDay}
        />
      )}
      {leaveAt !== null && (
        <Tile label={t('leaveAt')} value={format.time(leaveAt)} caption={t('leaveAtHint')} />
      )}
      {(usesBank || bank.balanceMin !== 0) && (
        <Tile
          label={days('bankMin')}
          value={formatBalance(bank.balanceMin)}
          tone={toneOfBalance(bank.balanceMin)}
          caption={
            bank.expiringSoonMin > 0
              ? t('expiringSoon', { hours: formatDuration(bank.expiringSoonMin) })
              : undefined
          }
          onPress={() => screens.navigate('Bank')}
        />
      )}
    </Row>
  );
}
