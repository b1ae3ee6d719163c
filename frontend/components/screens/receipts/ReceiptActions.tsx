import download from '@iconify-icons/mdi/download-outline';
import email from '@iconify-icons/mdi/email-outline';
import printer from '@iconify-icons/mdi/printer-outline';
import share from '@iconify-icons/mdi/share-variant-outline';
import { downloadReceipt, mailReceipt } from '@prumo/core/contracts/receipts/receipts';
import { Platform } from 'react-native';
import { useApiMutation } from '../../../hooks/api/useApi';
import { useDownload } from '../../../hooks/api/useDownload';
import { useAction } from '../../../hooks/useAction';
import { useTexts } from '../../../hooks/useTexts';
import { receiptTexts } from '../../../locales/receipts/receipt';
import { printFile } from '../../../services/files/local-files';
import { notify } from '../../../stores/notices';
import { Button } from '../../common/Button';
import { Row } from '../../layouts/Stack';

const handOver =
  Platform.OS === 'web'
    ? ({ key: 'download', icon: download } as const)
    : ({ key: 'share', icon: share } as const);

const look = { mode: 'tonal', style: { flexGrow: 1, paddingHorizontal: 12 } } as const;

export function ReceiptActions({ id, canMail }: { id: string; canMail: boolean }) {
  const t = useTexts(receiptTexts);
  const input = { params: { id } };
  const sharing = useDownload(downloadReceipt);
  const printing = useDownload(downloadReceipt, { handOver: printFile });
  const { mutateAsync: sendCopy } = useApiMutation(mailReceipt);
  const mailing = useAction(async () => notify(t('mailed', await sendCopy(input))));
  return (
    <Row wrap>
      <Button
        {...look}
        icon={handOver.icon}
        label={t(handOver.key)}
        busy={sharing.busy}
        onPress={() => sharing.start(input)}
      />
      {printFile && (
        <Button
          {...look}
          icon={printer}
          label={t('print')}
          busy={printing.busy}
          onPress={() => printing.start(input)}
        />
      )}
      {canMail && (
        <Button
          {...look}
          icon={email}
          label={t('mail')}
          busy={mailing.busy}
          onPress={mailing.run}
        />
      )}
    </Row>
  );
}
