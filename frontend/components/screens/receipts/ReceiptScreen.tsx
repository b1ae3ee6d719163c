import check from '@iconify-icons/mdi/check-circle';
import cloudCheck from '@iconify-icons/mdi/cloud-check-outline';
import cloudUpload from '@iconify-icons/mdi/cloud-upload-outline';
import mapMarker from '@iconify-icons/mdi/map-marker-outline';
import { hardwareClockIcon } from '../../../constants/screen-icons';
import { useReceipt } from '../../../hooks/receipts/useReceipt';
import { useGoBack, useParams } from '../../../hooks/useScreens';
import { useTexts } from '../../../hooks/useTexts';
import { receiptTexts } from '../../../locales/receipts/receipt';
import { explainError, refusalIn } from '../../../services/api/explain-error';
import { commonTexts } from '../../../locales/common';
import { Button } from '../../common/Button';
import { Callout } from '../../common/Callout';
import { Fact } from '../../common/Fact';
import { Icon } from '../../common/Icon';
import { Tag } from '../../common/Tag';
import { Heading } from '../../common/Text';
import { EventTags } from '../../hours/EventTags';
import { ActionBar } from '../../layouts/ActionBar';
import { Page } from '../../layouts/Page';
import { Row } from '../../layouts/Stack';
import { ErrorState, Loading, PageMessage } from '../../layouts/States';
import { CorrectionButton } from '../../sync/CorrectionButton';
import { QueuedItem } from '../../sync/QueuedItem';
import { ReceiptActions } from './ReceiptActions';
import { LegalSlip, ProvisionalSlip } from './ReceiptSlips';

function Verdict({ synced }: { synced: boolean }) {
  const t = useTexts(receiptTexts);
  return (
    <Row wrap justify="space-between">
      <Row gap={6}>
        <Icon icon={check} tone="success" />
        <Heading>{t('recorded')}</Heading>
      </Row>
      {synced ? (
        <Tag tone="success" icon={cloudCheck} label={t('synced')} />
      ) : (
        <Tag tone="warning" icon={cloudUpload} label={t('onDevice')} />
      )}
    </Row>
  );
}

export function ReceiptScreen() {
  const t = useTexts(receiptTexts);
  const common = useTexts(commonTexts);
  const goBack = useGoBack();
  const { id } = useParams<'Receipt'>();
  const { local, punch, receipt } = useReceipt(id);

  if (local?.state === 'refused') {
    return (
      <Page width="narrow">
        <Heading tone="danger">{t('refused')}</Heading>
        <QueuedItem
          item={local}
          remedyFor={({ at }) => <CorrectionButton at={at} />}
          onDismissed={goBack}
        />
      </Page>
    );
  }
  if (refusalIn(receipt.error)?.code === 'clock_punch_has_no_receipt') {
    return (
      <PageMessage
        icon={hardwareClockIcon}
        title={t('fromClock')}
        text={explainError(receipt.error)}
      />
    );
  }
  if (!local && !receipt.data) {
    return receipt.error ? (
      <ErrorState error={receipt.error} onRetry={receipt.refetch} />
    ) : (
      <Loading />
    );
  }

  const address = (punch ?? local?.payload)?.address;
  // A photo that is still on its way from this device is not missing.
  const events = punch?.events.filter(
    (event) => event !== 'no_photo' || !local?.payload.photoFileId,
  );
  return (
    <>
      <Page width="narrow">
        <Verdict synced={local?.state !== 'waiting'} />
        {punch?.status === 'valid' && !punch.counted && (
          <Callout tone="warning" text={t('awaitsAcceptance')} />
        )}
        {punch && events && (events.length > 0 || punch.status === 'annulled') && (
          <Row wrap gap={6}>
            <EventTags punch={{ ...punch, events }} />
          </Row>
        )}
        {receipt.data ? (
          <LegalSlip receipt={receipt.data} />
        ) : (
          local && <ProvisionalSlip item={local} />
        )}
        {address ? <Fact icon={mapMarker} text={address} /> : null}
        {receipt.data && <ReceiptActions id={id} canMail={receipt.data.canMail} />}
      </Page>
      <ActionBar width="narrow">
        <Button label={common('done')} onPress={goBack} />
      </ActionBar>
    </>
  );
}
