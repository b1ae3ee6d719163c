import cash from '@iconify-icons/mdi/cash-multiple';
import cashMinus from '@iconify-icons/mdi/cash-minus';
import swap from '@iconify-icons/mdi/swap-horizontal';
import eraser from '@iconify-icons/mdi/eraser';
import flag from '@iconify-icons/mdi/flag-outline';
import minus from '@iconify-icons/mdi/minus';
import pencil from '@iconify-icons/mdi/pencil-outline';
import plus from '@iconify-icons/mdi/plus';
import type { StatementLine } from '@prumo/core/contracts/hours/bank';
import { payFor } from '@prumo/core/rules/hours/bank/movements';
import { formatBalance } from '@prumo/core/time/minutes';
import { useRateText } from '../../../../hooks/hours/useRateText';
import { useFormat } from '../../../../hooks/useFormat';
import { useScreens } from '../../../../hooks/useScreens';
import { useTexts } from '../../../../hooks/useTexts';
import { bankTexts } from '../../../../locales/hours/bank';
import { Avatar } from '../../../common/Avatar';
import { Callout } from '../../../common/Callout';
import { Card } from '../../../common/Card';
import { Text } from '../../../common/Text';
import { Balance, toneOfBalance } from '../../../hours/Balance';
import { Stack } from '../../../layouts/Stack';

const postedIcons = {
  adjustment: pencil,
  opening: flag,
  payout: cash,
  deduction: cashMinus,
  forgiveness: eraser,
  transfer: swap,
};

function EntryCard({ line }: { line: StatementLine }) {
  const t = useTexts(bankTexts);
  const format = useFormat();
  const screens = useScreens();
  const { employeeId, date, origin, minutes, rates, reason, authorName } = line;
  const daily =
    minutes > 0 ? { icon: plus, title: t('dailyCredit') } : { icon: minus, title: t('dailyDebit') };
  const { icon, title } =
    origin === 'daily' ? daily : { icon: postedIcons[origin], title: t(`origin.${origin}`) };
  const details = [format.date(date), useRateText()(payFor(rates)), authorName].filter(Boolean);
  return (
    <Card
      onPress={origin === 'daily' ? () => screens.navigate('Day', { employeeId, date }) : undefined}
      style={{
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        gap: 12,
        paddingVertical: 10,
      }}
    >
      <Avatar
        icon={icon}
        tone={origin === 'daily' ? toneOfBalance(minutes) : 'primary'}
        size={36}
      />
      <Stack fill gap={0} style={{ minWidth: 120 }}>
        <Text bold>{title}</Text>
        <Text variant="bodySmall" tone="neutral">
          {details.join(' · ')}
        </Text>
        {reason ? <Text>{reason}</Text> : null}
      </Stack>
      <Stack gap={0} align="flex-end" style={{ marginLeft: 'auto' }}>
        <Balance variant="titleMedium" minutes={minutes} />
        <Text variant="bodySmall" tone="neutral">
          {t('balanceAfter', { balance: formatBalance(line.balanceAfterMin) })}
        </Text>
      </Stack>
    </Card>
  );
}

export function StatementCard({ line }: { line: StatementLine }) {
  const t = useTexts(bankTexts);
  const format = useFormat();
  const { closedWith, balanceAfterMin } = line;
  if (!closedWith) return <EntryCard line={line} />;
  return (
    <Stack gap={8}>
      <Callout
        text={t('closedWith', {
          date: format.date(closedWith.to),
          balance: formatBalance(closedWith.balanceMin),
          change: formatBalance(balanceAfterMin - closedWith.balanceMin),
        })}
      />
      <EntryCard line={line} />
    </Stack>
  );
}
