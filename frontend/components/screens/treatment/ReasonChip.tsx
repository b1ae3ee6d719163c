import { stepReason } from '@prumo/core/contracts/treatment/treatment';
import { reasonNameOf } from '@prumo/core/rules/requests/reason-names';
import { useState } from 'react';
import { useRememberedReason } from '../../../hooks/treatment/useRememberedReason';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useTexts } from '../../../hooks/useTexts';
import { treatmentTexts } from '../../../locales/treatment/treatment';
import { useLanguage } from '../../../stores/preferences';
import { FilterChip } from '../../choices/FilterChip';
import { Text } from '../../common/Text';
import { FreeTextField } from '../../forms/FreeTextField';
import { Dialog } from '../../modals/Dialog';
import { ReasonField } from '../../requests/ReasonField';

function CorrectionReasonDialog({ onClose }: { onClose: () => void }) {
  const t = useTexts(treatmentTexts);
  const { reason, keep } = useRememberedReason('correct');
  const form = useSchemaForm({
    schema: stepReason,
    defaultValues: reason,
    onSubmit: (chosen) => Promise.resolve(keep(chosen)).then(onClose),
  });
  return (
    <Dialog
      title={t('correctionsReason')}
      onClose={onClose}
      action={{ label: t('confirm'), onPress: form.submit }}
    >
      <Text>{t('correctionsReasonText')}</Text>
      <ReasonField form={form} name="reasonCode" label={t('reason')} type="correction" />
      <FreeTextField form={form} name="text" label={t('text')} readers="eachPerson" />
    </Dialog>
  );
}

/** The reason that every accepted correction takes, always in view. */
export function ReasonChip() {
  const t = useTexts(treatmentTexts);
  const { reasonCode } = useRememberedReason('correct').reason;
  const name = reasonNameOf(reasonCode, reasonCode, useLanguage());
  const [open, setOpen] = useState(false);
  return (
    <>
      <FilterChip
        opens
        selected={false}
        label={t('reasonChip', { name })}
        onPress={() => setOpen(true)}
      />
      {open && <CorrectionReasonDialog onClose={() => setOpen(false)} />}
    </>
  );
}
