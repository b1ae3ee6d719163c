import { RECEIPT_TITLE, type Receipt } from '@prumo/core/contracts/receipts/receipts';
import { formatNsr } from '@prumo/core/rules/punches/chains';
import { formatCpf, labelledIdsOf } from '@prumo/core/rules/tax-ids';
import { localTimeWithSecondsOf } from '@prumo/core/time/zone';
import { useFormat } from '../../../hooks/useFormat';
import { useMember } from '../../../hooks/useMember';
import { useTexts } from '../../../hooks/useTexts';
import { receiptTexts } from '../../../locales/receipts/receipt';
import { punchEventTexts } from '../../../locales/punches/punch-events';
import type { OutboxItem } from '../../../services/outbox/items';
import { LabelledValue } from '../../common/Fact';
import { QrCode } from '../../common/QrCode';
import { Heading, Text } from '../../common/Text';
import { Row, Stack } from '../../layouts/Stack';
import { Slip } from './Slip';

type HeadProps = Pick<Receipt, 'date' | 'time'> & { title: string; nsr: number | null };

function SlipHead({ title, date, time, nsr }: HeadProps) {
  const t = useTexts(receiptTexts);
  return (
    <Stack gap={2} align="center">
      <Heading variant="titleSmall" tone="neutral" center>
        {title}
      </Heading>
      <Text variant="displaySmall" maxFontSizeMultiplier={1.5}>
        {time}
      </Text>
      <Text center>{useFormat().longDate(date)}</Text>
      <Text
        aria-live="polite"
        variant="titleMedium"
        tone={nsr === null ? 'warning' : 'primary'}
        style={{ marginTop: 6 }}
      >
        {nsr === null ? t('pendingNsr') : t('nsr', { nsr: formatNsr(nsr) })}
      </Text>
    </Stack>
  );
}

/** With everything that Portaria 671 requires. */
export function LegalSlip({ receipt }: { receipt: Receipt }) {
  const t = useTexts(receiptTexts);
  const names = useTexts(punchEventTexts);
  const { employee, employer } = receipt;
  return (
    <Slip>
      <SlipHead {...receipt} title={RECEIPT_TITLE} />
      <Stack gap={4}>
        <LabelledValue label={t('employee')} value={employee.name} />
        <LabelledValue label={t('cpf')} value={formatCpf(employee.cpf)} />
        <LabelledValue label={t('method')} value={names(`method.${receipt.method}`)} />
        {receipt.lostNsrs.length > 0 && (
          <LabelledValue label={t('lostNsr')} value={receipt.lostNsrs.map(formatNsr).join(', ')} />
        )}
      </Stack>
      <Stack gap={4}>
        <LabelledValue label={t('employer')} value={employer.name} />
        {labelledIdsOf(employer).map(([label, value]) => (
          <LabelledValue key={label} label={label} value={value} />
        ))}
        <LabelledValue label={t('workplace')} value={employer.address} />
        <LabelledValue label={t('inpi')} value={receipt.inpiNumber ?? t('unregistered')} />
        <LabelledValue label={t('signature')} value={t(receipt.signed ? 'signed' : 'unsigned')} />
      </Stack>
      <Row gap={16}>
        <Stack fill gap={2}>
          <Text tone="neutral">{t('hash')}</Text>
          <Text variant="bodySmall" selectable>
            {receipt.fiscalHash}
          </Text>
        </Stack>
        <QrCode text={receipt.checkUrl} size={112} label={t('checkCode')} />
      </Row>
    </Slip>
  );
}

/** What this device knows by itself. */
export function ProvisionalSlip({ item: { at, answer, payload } }: { item: OutboxItem<'punch'> }) {
  const t = useTexts(receiptTexts);
  const names = useTexts(punchEventTexts);
  const { dateOf, zone } = useFormat();
  const { profile, companyName } = useMember();
  return (
    <Slip>
      <SlipHead
        title={t('provisional')}
        date={dateOf(at)}
        time={localTimeWithSecondsOf(at, zone)}
        nsr={answer?.nsr ?? null}
      />
      <Stack gap={4}>
        <LabelledValue label={t('employee')} value={profile.name} />
        <LabelledValue label={t('employer')} value={companyName} />
        <LabelledValue label={t('method')} value={names(`method.${payload.method}`)} />
      </Stack>
      <Text tone="neutral" center>
        {t(answer ? 'detailsLater' : 'pendingHint')}
      </Text>
    </Slip>
  );
}
