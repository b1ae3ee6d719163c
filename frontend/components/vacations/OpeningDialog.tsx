import {
  getVacationBalance,
  putVacationOpening,
  type PersonsBalance,
} from '@prumo/core/contracts/vacations/balances';
import { useApiMutation } from '../../hooks/api/useApi';
import { useOpened, type Opened } from '../../hooks/api/useOpened';
import { useEditForm } from '../../hooks/forms/useEditForm';
import { useCurrentDate } from '../../hooks/time/useCurrentDate';
import { useTexts } from '../../hooks/useTexts';
import { commonTexts } from '../../locales/common';
import { vacationBalanceTexts } from '../../locales/vacations/balances';
import { notify } from '../../stores/notices';
import { Text } from '../common/Text';
import { DateField, NumberField } from '../forms/fields';
import { Loaded } from '../layouts/States';
import { Dialog } from '../modals/Dialog';

function OpeningForm({ opened, onClose }: { opened: Opened<PersonsBalance>; onClose: () => void }) {
  const t = useTexts(vacationBalanceTexts);
  const common = useTexts(commonTexts);
  const today = useCurrentDate();
  const { employeeId: id, employeeName: name } = opened.record;
  const { mutateAsync } = useApiMutation(putVacationOpening);
  const form = useEditForm({
    schema: putVacationOpening.body,
    opened,
    valuesOf: ({ opening }) => opening ?? { date: today },
    async onSave(_, body) {
      await mutateAsync({ params: { id }, body });
      notify(common('saved'));
      onClose();
    },
  });
  return (
    <Dialog
      title={t('openingTitle')}
      onClose={onClose}
      failure={form.failure}
      action={{ label: common('save'), busy: form.busy, onPress: form.submit }}
    >
      <Text variant="bodyLarge">{t('openingText', { name })}</Text>
      <NumberField
        form={form}
        name="days"
        label={t('openingDays')}
        autoFocus
        onSubmitEditing={form.submit}
      />
      <DateField form={form} name="date" label={t('openingDate')} />
    </Dialog>
  );
}

export function OpeningDialog({
  employeeId: id,
  onClose,
}: {
  employeeId: string;
  onClose: () => void;
}) {
  const t = useTexts(vacationBalanceTexts);
  const query = useOpened(getVacationBalance, { params: { id } });
  if (query.data) return <OpeningForm opened={query.data} onClose={onClose} />;
  return (
    <Dialog title={t('openingTitle')} onClose={onClose}>
      <Loaded query={query}>{() => null}</Loaded>
    </Dialog>
  );
}
