import qrCode from '@iconify-icons/mdi/qrcode';
import { printBadges, reissueQrToken } from '@prumo/core/contracts/employees/badges';
import { employeeEndpoints, type Employee } from '@prumo/core/contracts/employees/employees';
import { useState } from 'react';
import type { Control, Path } from 'react-hook-form';
import { useApiMutation } from '../../../../hooks/api/useApi';
import { useDownload } from '../../../../hooks/api/useDownload';
import { useTexts } from '../../../../hooks/useTexts';
import { badgeTexts } from '../../../../locales/employees/badges';
import { notify } from '../../../../stores/notices';
import { Button } from '../../../common/Button';
import { PasswordField } from '../../../forms/fields';
import { FormSection } from '../../../layouts/FormSection';
import { Row } from '../../../layouts/Stack';
import { ConfirmDialog } from '../../../modals/ConfirmDialog';
import { PIN_INPUT } from './pin-input';
import { TagField } from './TagField';

function BadgeActions({ employee: { id, name, hasPin } }: { employee: Employee }) {
  const t = useTexts(badgeTexts);
  const download = useDownload(printBadges);
  const reissue = useApiMutation(reissueQrToken);
  const update = useApiMutation(employeeEndpoints.update);
  const actions = {
    reissue: () => reissue.mutateAsync({ params: { id } }),
    removePin: () => update.mutateAsync({ params: { id }, body: { pin: null } }),
  };
  const [asking, setAsking] = useState<keyof typeof actions>();

  return (
    <Row wrap>
      <Button
        mode="tonal"
        icon={qrCode}
        label={t('print')}
        busy={download.busy}
        onPress={() => download.start({ body: { employeeIds: [id] } })}
      />
      <Button mode="text" label={t('reissue')} onPress={() => setAsking('reissue')} />
      {hasPin && (
        <Button mode="text" label={t('removePin')} onPress={() => setAsking('removePin')} />
      )}
      {asking && (
        <ConfirmDialog
          tone="danger"
          title={t(`${asking}Title`)}
          text={t(`${asking}Text`, { name })}
          confirmLabel={t(asking)}
          onConfirm={() => actions[asking]().then(() => notify(t(`${asking}Done`)))}
          onClose={() => setAsking(undefined)}
        />
      )}
    </Row>
  );
}

type BadgeValues = Partial<Record<'pin' | 'nfcTagId', string | null>>;

interface Props<Values extends BadgeValues, Output> {
  /** The employee's own form: the PIN and the tag are saved with the rest. */
  form: { control: Control<Values, unknown, Output> };
  employee: Employee | undefined;
}

export function BadgeSection<Values extends BadgeValues, Output>({
  form,
  employee,
}: Props<Values, Output>) {
  const t = useTexts(badgeTexts);
  return (
    <FormSection legend={t('legend')}>
      <PasswordField
        {...PIN_INPUT}
        form={form}
        name={'pin' as Path<Values>}
        label={t('pin')}
        hint={t(employee?.hasPin ? 'newPinHint' : 'firstPinHint')}
      />
      <TagField
        optional
        form={form}
        name={'nfcTagId' as Path<Values>}
        label={t('tag')}
        hint={t('tagHint')}
      />
      {employee?.active && <BadgeActions employee={employee} />}
    </FormSection>
  );
}
