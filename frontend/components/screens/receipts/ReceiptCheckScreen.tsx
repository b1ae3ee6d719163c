import { checkReceipt, printedCode } from '@prumo/core/contracts/receipts/receipts';
import { dayFirst } from '@prumo/core/time/calendar';
import { localDateOf } from '@prumo/core/time/zone';
import * as z from 'zod';
import { useApiQuery } from '../../../hooks/api/useApi';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useGoToStart, useParams, useScreens } from '../../../hooks/useScreens';
import { useTexts } from '../../../hooks/useTexts';
import { receiptCheckTexts } from '../../../locales/receipts/receipt-check';
import { refusalIn } from '../../../services/api/explain-error';
import { Button } from '../../common/Button';
import { Callout } from '../../common/Callout';
import { LabelledValue } from '../../common/Fact';
import { Text } from '../../common/Text';
import { TextField } from '../../forms/fields';
import { SubmitButton } from '../../forms/FormPage';
import { Stack } from '../../layouts/Stack';
import { Loaded } from '../../layouts/States';
import { WelcomeLayout } from '../../layouts/WelcomeLayout';

const typedCode = z.object({ code: printedCode });

function CodeForm({ tried }: { tried?: string }) {
  const t = useTexts(receiptCheckTexts);
  const screens = useScreens();
  const form = useSchemaForm({
    schema: typedCode,
    defaultValues: { code: printedCode.safeParse(tried).data ?? '' },
    onSubmit: (params) => Promise.resolve(screens.setParams(params)),
    independentTries: true,
  });
  return (
    <>
      <TextField
        form={form}
        name="code"
        label={t('code')}
        hint={t('codeHint')}
        multiline
        autoCapitalize="none"
        autoCorrect={false}
      />
      <SubmitButton form={form} label={t('check')} />
    </>
  );
}

function Verdict({ code }: { code: string }) {
  const t = useTexts(receiptCheckTexts);
  const screens = useScreens();
  const query = useApiQuery(checkReceipt, { params: { code } });
  if (refusalIn(query.error)?.code === 'receipt_not_confirmed') {
    return (
      <>
        <Callout tone="danger" title={t('unconfirmedTitle')} text={t('unconfirmed')} />
        <CodeForm key={code} tried={code} />
      </>
    );
  }
  return (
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
          <Button
            mode="outlined"
            label={t('another')}
            onPress={() => screens.setParams({ code: undefined })}
          />
        </>
      )}
    </Loaded>
  );
}

export function ReceiptCheckScreen() {
  const t = useTexts(receiptCheckTexts);
  const { code } = useParams<'CheckReceipt'>();
  return (
    <WelcomeLayout
      title={t('title')}
      footer={<Button mode="text" label={t('openApp')} onPress={useGoToStart()} />}
    >
      {code ? <Verdict code={code} /> : <CodeForm />}
    </WelcomeLayout>
  );
}
