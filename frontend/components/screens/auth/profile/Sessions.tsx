import cellphone from '@iconify-icons/mdi/cellphone';
import monitor from '@iconify-icons/mdi/monitor';
import {
  endOtherSessions,
  endOwnSession,
  listOwnSessions,
  type OwnSession,
} from '@prumo/core/contracts/auth/sessions';
import { useState } from 'react';
import { useApiMutation, useApiQuery } from '../../../../hooks/api/useApi';
import { useFormat } from '../../../../hooks/useFormat';
import { useTexts } from '../../../../hooks/useTexts';
import { sessionTexts } from '../../../../locales/auth/account-security';
import { Button } from '../../../common/Button';
import { Tag } from '../../../common/Tag';
import { Explained } from '../../../layouts/Explained';
import { ConfirmDialog } from '../../../modals/ConfirmDialog';
import { Entry } from '../../company/Entry';
import { LoadedSection } from './LoadedSection';

interface SignOutPrompt {
  title: string;
  onConfirm: () => Promise<unknown>;
}

function SessionEntry({
  session,
  ask,
}: {
  session: OwnSession;
  ask: (prompt: SignOutPrompt) => void;
}) {
  const t = useTexts(sessionTexts);
  const { dateTime } = useFormat();
  const end = useApiMutation(endOwnSession);
  const { id, current } = session;
  const name = session.device ?? t('unknown');
  const signedIn = t('signedIn', { when: dateTime(session.signedInAt) });
  const lastUsed = t('lastUsed', { when: dateTime(session.lastUsedAt) });
  const onConfirm = () => end.mutateAsync({ params: { id } });
  return (
    <Entry
      name={name}
      icon={/Android|iOS/.test(name) ? cellphone : monitor}
      detail={current ? signedIn : `${signedIn}\n${lastUsed}`}
    >
      {current ? (
        <Tag tone="primary" label={t('current')} />
      ) : (
        <Button
          mode="text"
          tone="danger"
          label={t('end')}
          accessibilityLabel={`${t('end')}: ${name}`}
          onPress={() => ask({ title: t('endTitle', { name }), onConfirm })}
        />
      )}
    </Entry>
  );
}

export function Sessions() {
  const t = useTexts(sessionTexts);
  const [prompt, setPrompt] = useState<SignOutPrompt>();
  const endOthers = useApiMutation(endOtherSessions);
  const allOthers = { title: t('endOthersTitle'), onConfirm: () => endOthers.mutateAsync({}) };
  return (
    <>
      <LoadedSection legend={t('title')} query={useApiQuery(listOwnSessions, {})}>
        {({ items }) => (
          <>
            {items.map((session) => (
              <SessionEntry key={session.id} session={session} ask={setPrompt} />
            ))}
            {items.length > 1 && (
              <Explained text={t('hint')}>
                <Button
                  mode="outlined"
                  label={t('endOthers')}
                  onPress={() => setPrompt(allOthers)}
                />
              </Explained>
            )}
          </>
        )}
      </LoadedSection>
      {prompt && (
        <ConfirmDialog
          {...prompt}
          text={t('endText')}
          tone="danger"
          confirmLabel={t('end')}
          onClose={() => setPrompt(undefined)}
        />
      )}
    </>
  );
}
