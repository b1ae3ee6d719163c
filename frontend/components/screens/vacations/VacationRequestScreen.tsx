import { askForVacation } from '@prumo/core/contracts/vacations/requests';
import { vacationDraft } from '@prumo/core/contracts/vacations/vacations';
import { useApiMutation } from '../../../hooks/api/useApi';
import { useMember } from '../../../hooks/useMember';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useGoBack } from '../../../hooks/useScreens';
import { useTexts } from '../../../hooks/useTexts';
import { vacationTexts } from '../../../locales/vacations/vacations';
import { notify } from '../../../stores/notices';
import { FormPage } from '../../forms/FormPage';
import { NotAnEmployee } from '../../hours/NotAnEmployee';
import { DaysLeft } from '../../vacations/DaysLeft';
import { blankVacation, VacationDates } from './VacationDates';

function VacationRequestForm({ employeeId }: { employeeId: string }) {
  const t = useTexts(vacationTexts);
  const goBack = useGoBack();
  const { mutateAsync } = useApiMutation(askForVacation);
  const form = useSchemaForm({
    schema: vacationDraft,
    defaultValues: blankVacation(employeeId),
    async onSubmit({ start, end, soldDays }) {
      await mutateAsync({ body: { start, end, soldDays } });
      notify(t('sent'));
      goBack();
    },
  });
  return (
    <FormPage form={form} submitLabel={t('send')} intro={t('requestIntro')}>
      <DaysLeft employeeId={employeeId} />
      <VacationDates form={form} />
    </FormPage>
  );
}

export function VacationRequestScreen() {
  const { employeeId } = useMember();
  return employeeId ? <VacationRequestForm employeeId={employeeId} /> : <NotAnEmployee />;
}
