import type { DocumentLink } from '@prumo/core/contracts/files/files';
import { MINUTE_MS } from '@prumo/core/time/units';
import { Image, Linking } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { useTexts } from '../../hooks/useTexts';
import { commonTexts } from '../../locales/common';
import { requestTexts } from '../../locales/requests/requests';
import { Text } from '../common/Text';
import { Loaded, type Query } from '../layouts/States';
import { Dialog } from '../modals/Dialog';

/** For the query of a signed link, which lasts at least five minutes. */
export const LINK_OPTIONS = { gcTime: 0, refetchInterval: 4 * MINUTE_MS };

interface Props {
  title: string;
  link: Query<DocumentLink>;
  onClose: () => void;
}

export function DocumentDialog({ title, link, onClose }: Props) {
  const t = useTexts(requestTexts);
  const open = useAction((url: string) => Linking.openURL(url));
  const { url, contentType } = link.data ?? {};
  const isPhoto = contentType === 'image/jpeg';
  return (
    <Dialog
      title={title}
      maxWidth={isPhoto ? 720 : undefined}
      closeLabel={useTexts(commonTexts)('close')}
      onClose={onClose}
      action={
        url
          ? { label: t(isPhoto ? 'openFullSize' : 'openPdf'), onPress: () => open.run(url) }
          : undefined
      }
    >
      <Loaded query={link}>
        {() =>
          isPhoto && (
            <Image
              accessibilityLabel={title}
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
