import { createApiKey } from '@prumo/core/contracts/api-keys/api-keys';
import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { useApiMutation } from '../../../hooks/api/useApi';
import { useAction } from '../../../hooks/useAction';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useTexts } from '../../../hooks/useTexts';
import { apiKeyTexts } from '../../../locales/api-keys/api-keys';
import { commonTexts } from '../../../locales/common';
import { Callout } from '../../common/Callout';
import { Card } from '../../common/Card';
import { Text } from '../../common/Text';
import { TextField } from '../../forms/fields';
import { Dialog } from '../../modals/Dialog';
import { RoleField } from '../company/RoleField';

interface Props {
  onClose: () => void;
}

function IssuedKey({ name, secret, onClose }: Props & { name: string; secret: string }) {
  const t = useTexts(apiKeyTexts);
  const [copied, setCopied] = useState(false);
  const copy = useAction(() => setStringAsync(secret).then(setCopied));
  return (
    <Dialog
      title={name}
      closeLabel={useTexts(commonTexts)('close')}
      onClose={onClose}
      action={{ label: t(copied ? 'copied' : 'copy'), onPress: copy.run }}
    >
      <Callout tone="warning" text={t('shownOnce')} />
      <Card>
        <Text selectable center variant="titleMedium">
          {secret}
        </Text>
      </Card>
    </Dialog>
  );
}

export function NewKeyDialog({ onClose }: Props) {
  const t = useTexts(apiKeyTexts);
  const { data: issued, mutateAsync } = useApiMutation(createApiKey);
  const form = useSchemaForm({
    schema: createApiKey.body,
    defaultValues: { name: '', role: 'accountant' },
    onSubmit: (body) => mutateAsync({ body }),
  });
  if (issued) return <IssuedKey name={issued.name} secret={issued.key} onClose={onClose} />;
  return (
    <Dialog
      title={t('add')}
      onClose={onClose}
      failure={form.failure}
      action={{ label: t('create'), busy: form.busy, onPress: form.submit }}
    >
      <TextField form={form} name="name" label={t('name')} hint={t('nameHint')} />
      <RoleField form={form} name="role" label={t('role')} />
    </Dialog>
  );
}
