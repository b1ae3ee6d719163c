import linkOff from '@iconify-icons/mdi/link-variant-off';
import {
  listClockLinks,
  removeClockLink,
  type ClockLink,
} from '@prumo/core/contracts/clocks/links';
import { useState } from 'react';
import { useApiList, useApiMutation } from '../../../hooks/api/useApi';
import { useTexts } from '../../../hooks/useTexts';
import { clockLinkTexts } from '../../../locales/clocks/links';
import { notify } from '../../../stores/notices';
import { IconButton } from '../../common/Button';
import { Text } from '../../common/Text';
import { FormSection } from '../../layouts/FormSection';
import { Row, Stack } from '../../layouts/Stack';
import { MoreButton } from '../../lists/MoreButton';
import { ConfirmDialog } from '../../modals/ConfirmDialog';
import { workerIdText } from './worker-id';

export function ClockLinks() {
  const t = useTexts(clockLinkTexts);
  const links = useApiList(listClockLinks, { query: {} });
  const remove = useApiMutation(removeClockLink);
  const [removing, setRemoving] = useState<ClockLink>();
  return (
    <>
      {Boolean(links.data?.length) && (
        <FormSection legend={t('linked')}>
          {links.data?.map((link) => (
            <Row key={link.id}>
              <Stack fill gap={0}>
                <Text bold>{link.employeeName}</Text>
                <Text tone="neutral">{workerIdText(link.workerId)}</Text>
              </Stack>
              <IconButton
                icon={linkOff}
                label={t('unlinkOf', { name: link.employeeName })}
                onPress={() => setRemoving(link)}
              />
            </Row>
          ))}
          <MoreButton list={links} label={t('more')} />
        </FormSection>
      )}
      {removing && (
        <ConfirmDialog
          title={t('unlinkTitle')}
          text={t('unlinkText', { name: removing.employeeName })}
          confirmLabel={t('unlink')}
          onConfirm={() =>
            remove.mutateAsync({ params: { id: removing.id } }).then(() => notify(t('unlinked')))
          }
          onClose={() => setRemoving(undefined)}
        />
      )}
    </>
  );
}
