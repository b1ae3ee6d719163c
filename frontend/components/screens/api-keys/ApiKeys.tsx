import keyIcon from '@iconify-icons/mdi/key-outline';
import plus from '@iconify-icons/mdi/plus';
import { listApiKeys, revokeApiKey, type ApiKey } from '@prumo/core/contracts/api-keys/api-keys';
import { useState } from 'react';
import { useApiMutation, useApiQuery } from '../../../hooks/api/useApi';
import { useFormat } from '../../../hooks/useFormat';
import { useTexts } from '../../../hooks/useTexts';
import { apiKeyTexts } from '../../../locales/api-keys/api-keys';
import { commonTexts } from '../../../locales/common';
import { Button } from '../../common/Button';
import { Tag } from '../../common/Tag';
import { Explained } from '../../layouts/Explained';
import { FormSection } from '../../layouts/FormSection';
import { Loaded } from '../../layouts/States';
import { ConfirmDialog } from '../../modals/ConfirmDialog';
import { Entry } from '../company/Entry';
import { NewKeyDialog } from './NewKeyDialog';

function KeyEntry({ id, name, role, ending, createdByName, lastUsedAt, suspended }: ApiKey) {
  const t = useTexts(apiKeyTexts);
  const format = useFormat();
  const revoke = useApiMutation(revokeApiKey);
  const [confirming, setConfirming] = useState(false);
  const usage = lastUsedAt ? t('lastUsed', { at: format.dateTime(lastUsedAt) }) : t('neverUsed');
  const lines = [
    t('detail', { ending, name: createdByName }),
    suspended ? t('whySuspended') : usage,
  ];
  return (
    <Entry name={name} icon={keyIcon} detail={lines.join('\n')}>
      <Tag label={useTexts(commonTexts)(`role.${role}`)} />
      {suspended && <Tag tone="danger" label={t('suspended')} />}
      <Button
        mode="text"
        tone="danger"
        label={t('revoke')}
        accessibilityLabel={`${t('revoke')}: ${name}`}
        onPress={() => setConfirming(true)}
      />
      {confirming && (
        <ConfirmDialog
          title={t('revokeTitle', { name })}
          text={t('revokeText')}
          tone="danger"
          confirmLabel={t('revoke')}
          onConfirm={() => revoke.mutateAsync({ params: { id } })}
          onClose={() => setConfirming(false)}
        />
      )}
    </Entry>
  );
}

export function ApiKeys() {
  const t = useTexts(apiKeyTexts);
  const [adding, setAdding] = useState(false);
  return (
    <FormSection legend={t('keys')}>
      <Loaded query={useApiQuery(listApiKeys, { query: { limit: 500 } })}>
        {({ items }) => items.map((item) => <KeyEntry key={item.id} {...item} />)}
      </Loaded>
      <Explained text={t('hint')}>
        <Button mode="tonal" icon={plus} label={t('add')} onPress={() => setAdding(true)} />
      </Explained>
      {adding && <NewKeyDialog onClose={() => setAdding(false)} />}
    </FormSection>
  );
}
