import alertCircle from '@iconify-icons/mdi/alert-circle-outline';
import pencil from '@iconify-icons/mdi/pencil-outline';
import tableAccount from '@iconify-icons/mdi/table-account';
import type { PayrollCheck } from '@prumo/core/contracts/payroll/check';
import { isCountedItem, payItemName } from '@prumo/core/rules/payroll/pay-items';
import { settingOf, type PayrollSettings } from '@prumo/core/rules/payroll/settings';
import { formatDuration } from '@prumo/core/time/minutes';
import { useMember } from '../../../hooks/useMember';
import { useScreens } from '../../../hooks/useScreens';
import { useTexts } from '../../../hooks/useTexts';
import { payrollTexts } from '../../../locales/payroll/payroll';
import { reportTexts } from '../../../locales/reports/reports';
import { useLanguage } from '../../../stores/preferences';
import { Button } from '../../common/Button';
import { Card } from '../../common/Card';
import { Tag } from '../../common/Tag';
import { Text } from '../../common/Text';
import { Grid } from '../../layouts/Grid';
import { Row } from '../../layouts/Stack';

interface Props {
  totals: PayrollCheck;
  settings: PayrollSettings;
}

type CardProps = PayrollCheck['items'][number] & Pick<Props, 'settings'>;

function ItemCard({ item, total, people, settings }: CardProps) {
  const t = useTexts(payrollTexts);
  const language = useLanguage();
  const { code, sent } = settingOf(settings, item);
  return (
    <Card style={{ flexGrow: 1, gap: 4, padding: 12 }}>
      <Row>
        <Text fill variant="titleSmall">
          {payItemName(item, language)}
        </Text>
        <Text variant="titleMedium">
          {isCountedItem(item) ? t(item, { count: total }) : formatDuration(total)}
        </Text>
      </Row>
      <Row wrap justify="space-between">
        {!sent && <Tag label={t('notSent')} />}
        {sent && code !== null && <Tag tone="primary" label={t('code', { code })} />}
        {sent && code === null && <Tag tone="danger" icon={alertCircle} label={t('noCode')} />}
        <Text variant="bodySmall" tone="neutral">
          {useTexts(reportTexts)('people', { count: people })}
        </Text>
      </Row>
    </Card>
  );
}

export function ItemTotals({ totals, settings }: Props) {
  const t = useTexts(payrollTexts);
  const screens = useScreens();
  const { month, teamId, items } = totals;
  return (
    <>
      {items.length === 0 ? (
        <Text tone="neutral">{t('nothingToSend')}</Text>
      ) : (
        <Grid minColumnWidth={230} gap={8}>
          {items.map((each) => (
            <ItemCard key={each.item} {...each} settings={settings} />
          ))}
        </Grid>
      )}
      <Row wrap gap={0} style={{ marginBottom: -8 }}>
        {items.length > 0 && (
          <Button
            mode="text"
            icon={tableAccount}
            label={t('byEmployee')}
            onPress={() => screens.navigate('PayrollTotals', { month, teamId })}
          />
        )}
        {useMember().can('setup:write') && (
          <Button
            mode="text"
            icon={pencil}
            label={t('editCodes')}
            onPress={() => screens.navigate('PayrollCodes')}
          />
        )}
      </Row>
    </>
  );
}
