import { unlinkEmployeeLogin, type Employee } from '@prumo/core/contracts/employees/employees';
import { useState } from 'react';
import { useApiMutation } from '../../../../hooks/api/useApi';
import { useMember } from '../../../../hooks/useMember';
import { useTexts } from '../../../../hooks/useTexts';
import { personPageTexts } from '../../../../locales/employees/page';
import { notify } from '../../../../stores/notices';
import { Button } from '../../../common/Button';
import { Text } from '../../../common/Text';
import { Row, Stack } from '../../../layouts/Stack';
import { ConfirmDialog } from '../../../modals/ConfirmDialog';

type Login = NonNullable<Employee['login']>;

/** The account that signs in as this person, which may have been given to the wrong one. */
export function LinkedLogin({ person: { id, name, email, login } }: { person: Employee }) {
  const t = useTexts(personPageTexts);
  const whose = useMember().employeeId === id ? 'own' : 'other';
  const unlink = useApiMutation(unlinkEmployeeLogin);
  const [asked, setAsked] = useState<Login>();
  const nameOf = (account: Login) => account.email ?? t('loginByCpf', { name: account.name });
  return (
    <>
      {login && (
        <Row wrap>
          <Stack gap={0} style={{ flexGrow: 1, flexShrink: 1, flexBasis: 160 }}>
            <Text tone="neutral">{t('login')}</Text>
            <Text bold>{nameOf(login)}</Text>
          </Stack>
          <Button mode="text" tone="danger" label={t('unlink')} onPress={() => setAsked(login)} />
        </Row>
      )}
      {asked && (
        <ConfirmDialog
          tone="danger"
          title={t('unlinkTitle')}
          text={t(`unlinkText.${whose}`, { name, account: nameOf(asked) })}
          confirmLabel={t('unlink')}
          onConfirm={() => unlink.mutateAsync({ params: { id } }).then(() => notify(t('unlinked')))}
          onClose={() => setAsked(undefined)}
        >
          {email && email === asked.email ? <Text>{t('unlinkClearsEmail')}</Text> : null}
        </ConfirmDialog>
      )}
    </>
  );
}
