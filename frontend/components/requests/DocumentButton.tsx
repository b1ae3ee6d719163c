import paperclip from '@iconify-icons/mdi/paperclip';
import { getRequestDocument, type HoursRequest } from '@prumo/core/contracts/requests/requests';
import { MINUTE_MS } from '@prumo/core/time/units';
import { useState } from 'react';
import { Image, Linking } from 'react-native';
import { useApiQuery } from '../../hooks/api/useApi';
import { useAction } from '../../hooks/useAction';
import { useTexts } from '../../hooks/useTexts';
import { commonTexts } from '../../locales/common';
import { requestTexts } from '../../locales/requests/requests';
import { Button } from '../common/Button';
import { Fact } from '../common/Fact';
import { Text } from '../common/Text';
import { Loaded } from '../layouts/States';
import { Dialog } from '../modals/Dialog';

/** A signed link lasts at least five minutes. */
const LINK_OPTIONS = { gcTime: 0, refetchInterval: 4 * MINUTE_MS };

function DocumentDialog({ request, onClose }: { request: HoursRequest; onClose: () => void }) {
  const t = useTexts(requestTexts);
  const link = useApiQuery(getRequestDocument, { params: { id: request.id } }, LINK_OPTIONS);
  const open = useAction((url: string) => Linking.openURL(url));
  const isPhoto = request.documentType === 'image/jpeg';
  return (
    <Dialog
      title={t('document')}
      maxWidth={isPhoto ? 720 : undefined}
      closeLabel={useTexts(commonTexts)('close')}
      onClose={onClose}
      action={
        link.data && {
          label: t(isPhoto ? 'openFullSize' : 'openPdf'),
          onPress: () => open.run(link.data.url),
        }
      }
    >
      <Loaded query={link}>
        {({ url }) =>
          isPhoto && (
            <Image
              accessibilityLabel={t('document')}
              source={{ uri: url }}
              resizeMode="contain"
              style={{ width: '100%', height: 400 }}
            />
          )
        }
      </Loaded>
      <Text tone="neutral">{t('documentIsPrivate')}</Text>
    </Dialog>
  );
}

export function DocumentButton({ request }: { request: HoursRequest }) {
  const t = useTexts(requestTexts);
  const [open, setOpen] = useState(false);
  if (!request.docFileId) return null;
  if (!request.documentType)
    return <Fact icon={paperclip} tone="warning" text={t('documentMissing')} />;
  return (
    <>
      <Button
        mode="tonal"
        icon={paperclip}
        label={t('viewDocument')}
        onPress={() => setOpen(true)}
        style={{ alignSelf: 'flex-start' }}
      />
      {open && <DocumentDialog request={request} onClose={() => setOpen(false)} />}
    </>
  );
}
