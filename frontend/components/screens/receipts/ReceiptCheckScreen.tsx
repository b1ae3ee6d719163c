import { checkReceipt } from '@prumo/core/contracts/receipts/receipts';
import { dayFirst } from '@prumo/core/time/calendar';
import { localDateOf } from '@prumo/core/time/zone';
import { useApiQuery } from '../../../hooks/api/useApi';
import { useGoToStart, useParams } from '../../../hooks/useScreens';
import { useTexts } from '../../../hooks/useTexts';
import { receiptCheckTexts } from '../../../locales/receipts/receipt-check';
import { refusalIn } from '../../../services/api/explain-error';
import { Button } from '../../common/Button';
import { Callout } from '../../common/Callout';
import { LabelledValue } from '../../common/Fact';
import { Text } from '../../common/Text';
import { Stack } from '../../layouts/Stack';
import { Loaded } from '../../layouts/States';
import { WelcomeLayout } from '../../layouts/WelcomeLayout';

export function ReceiptCheckScreen() {
  const t = useTexts(receiptCheckTexts);
  const { code } = useParams<'CheckReceipt'>();
  const query = useApiQuery(checkReceipt, { params: { code } });
  return (
    <WelcomeLayout
      title={t('title')}
      footer={<Button mode="text" label={t('openApp')} onPress={useGoToStart()} />}
    >
      {refusalIn(query.error)?.code === 'receipt_not_confirmed' ? (
        <Callout tone="danger" title={t('unconfirmedTitle')} text={t('unconfirmed')} />
      ) : (
        <Loaded query={query}>
          {({ nsr, lostNsrs, date, time, utcOffset, employerName, firstName, annulledAt }) => (
            <>
              <Callout tone="success" title={t('confirmedTitle')} text={t('confirmed')} />
              {lostNsrs.length > 0 && (
                <Callout text={t('renumbered', { lost: lostNsrs.join(', '), nsr })} />
              )}
              {annulledAt ? (
                <Callout
                  tone="warning"
                  title={t('annulledTitle', {
                    date: dayFirst(localDateOf(Date.parse(annulledAt), utcOffset)),
                  })}
                  text={t('annulled')}
                />
              ) : null}
              <Stack gap={0}>
                <Text variant="displaySmall" bold center>
                  {time}
                </Text>
                <Text tone="neutral" center>
                  {t('date', { date: dayFirst(date), utcOffset })}
                </Text>
              </Stack>
              <Stack gap={8}>
                <LabelledValue label="NSR" value={String(nsr)} />
                <LabelledValue label={t('employee')} value={firstName} />
                <LabelledValue label={t('employer')} value={employerName} />
              </Stack>
            </>
          )}
        </Loaded>
      )}
    </WelcomeLayout>
  );
}
