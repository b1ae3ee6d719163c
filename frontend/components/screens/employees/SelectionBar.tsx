import badge from '@iconify-icons/mdi/badge-account-horizontal-outline';
import close from '@iconify-icons/mdi/close';
import email from '@iconify-icons/mdi/email-outline';
import key from '@iconify-icons/mdi/key-outline';
import swap from '@iconify-icons/mdi/swap-horizontal';
import { MOST_BADGES_PER_FILE, printBadges } from '@prumo/core/contracts/employees/badges';
import { inviteManyEmployees } from '@prumo/core/contracts/employees/batches';
import { useState } from 'react';
import { useApiMutation } from '../../../hooks/api/useApi';
import { useDownload } from '../../../hooks/api/useDownload';
import { usePrintCodes } from '../../../hooks/employees/usePrintCodes';
import { useFormat } from '../../../hooks/useFormat';
import { useLayout } from '../../../hooks/useLayout';
import { useTexts } from '../../../hooks/useTexts';
import { batchTexts } from '../../../locales/employees/batches';
import { notify } from '../../../stores/notices';
import { Button, IconButton } from '../../common/Button';
import { Text } from '../../common/Text';
import { ActionBar } from '../../layouts/ActionBar';
import { Row } from '../../layouts/Stack';
import { ConfirmDialog } from '../../modals/ConfirmDialog';
import { MoveDialog } from './MoveDialog';

interface Props {
  employeeIds: string[];
  onClear: () => void;
}

/**
 * What can be done to everyone who is ticked. The ticks stay, since one action often follows
 * another, except after a move, which can take people out of the list in view.
 */
export function SelectionBar({ employeeIds, onClear }: Props) {
  const t = useTexts(batchTexts);
  const format = useFormat();
  const { roomy } = useLayout();
  const [dialog, setDialog] = useState<'move' | 'invite' | 'codes'>();
  const invite = useApiMutation(inviteManyEmployees);
  const codes = usePrintCodes();
  const badges = useDownload(printBadges);
  const body = { employeeIds };
  const count = employeeIds.length;
  const onClose = () => setDialog(undefined);
  const ifPrintable = (print: () => void) => () =>
    count > MOST_BADGES_PER_FILE
      ? notify(t('tooManyToPrint', { limit: format.number(MOST_BADGES_PER_FILE) }), 'danger')
      : print();

  const actions = [
    { icon: swap, label: t('move'), onPress: () => setDialog('move') },
    { icon: email, label: t('invite'), onPress: () => setDialog('invite') },
    {
      icon: key,
      label: t('codes'),
      busy: codes.busy,
      onPress: ifPrintable(() => setDialog('codes')),
    },
    {
      icon: badge,
      label: t('badges'),
      busy: badges.busy,
      onPress: ifPrintable(() => badges.start({ body })),
    },
  ];
  return (
    <ActionBar width="full">
      <Row wrap justify="space-between" gap={4}>
        <Row gap={0}>
          <IconButton icon={close} label={t('clear')} onPress={onClear} />
          <Text variant="titleMedium" aria-live="polite">
            {t('selected', { count, number: format.number(count) })}
          </Text>
        </Row>
        <Row wrap gap={roomy ? 8 : 4} style={!roomy && { width: '100%' }}>
          {actions.map(({ icon, ...action }) => (
            <Button
              key={action.label}
              {...action}
              mode="tonal"
              icon={roomy ? icon : undefined}
              style={!roomy && { flexGrow: 1, paddingHorizontal: 0 }}
            />
          ))}
        </Row>
      </Row>
      {dialog === 'move' && (
        <MoveDialog employeeIds={employeeIds} onClose={onClose} onMoved={onClear} />
      )}
      {dialog === 'invite' && (
        <ConfirmDialog
          title={t('inviteTitle')}
          text={t('inviteText')}
          confirmLabel={t('sendInvites')}
          onClose={onClose}
          onConfirm={async () =>
            notify(t('invited', { count: (await invite.mutateAsync({ body })).invited }))
          }
        />
      )}
      {dialog === 'codes' && (
        <ConfirmDialog
          title={t('codesTitle')}
          text={t('codesText')}
          confirmLabel={t('makeCodes')}
          onClose={onClose}
          onConfirm={() => codes.start({ body })}
        />
      )}
    </ActionBar>
  );
}
