import { getVacationBalance, putVacationOpening } from '@prumo/core/contracts/vacations/balances';
import { useApiMutation } from '../../hooks/api/useApi';
import { useOpened } from '../../hooks/api/useOpened';
import { useCurrentDate } from '../../hooks/time/useCurrentDate';
import { useTexts } from '../../hooks/useTexts';
import { vacationBalanceTexts } from '../../locales/vacations/balances';
import { Text } from '../common/Text';
import { DateField, NumberField } from '../forms/fields';
import { EditDialog } from '../modals/EditDialog';

interface Props {
  employeeId: string;
  onClose: () => void;
}

export function OpeningDialog({ employeeId: id, onClose }: Props) {
  const t = useTexts(vacationBalanceTexts);
  const today = useCurrentDate();
  const query = useOpened(getVacationBalance, { params: { id } });
  const { mutateAsync } = useApiMutation(putVacationOpening);
  return (
    <EditDialog
      title={t('openingTitle')}
      query={query}
      schema={putVacationOpening.body}
      valuesOf={({ opening }) => opening ?? { date: today, days: undefined }}
      onSave={(_, body) => mutateAsync({ params: { id }, body })}
      onClose={onClose}
    >
      {(form) => (
        <>
          <Text variant="bodyLarge">
            {t('openingText', { name: query.data?.record.employeeName ?? '' })}
          </Text>
          <NumberField
            form={form}
            name="days"
            label={t('openingDays')}
            autoFocus
            onSubmitEditing={form.submit}
          />
          <DateField form={form} name="date" label={t('openingDate')} />
        </>
      )}
    </EditDialog>
  );
}
