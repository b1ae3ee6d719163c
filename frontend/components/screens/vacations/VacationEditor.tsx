import {
  vacationDraft,
  vacationEndpoints,
  vacationStatuses,
} from '@prumo/core/contracts/vacations/vacations';
import { useParams } from '../../../hooks/useScreens';
import { useTexts } from '../../../hooks/useTexts';
import { commonTexts } from '../../../locales/common';
import { vacationTexts } from '../../../locales/vacations/vacations';
import { OptionCardsField, RecordField } from '../../forms/fields';
import { RecordEditor } from '../../forms/RecordEditor';
import { blankVacation, VacationDates } from './VacationDates';

export function VacationEditor() {
  const t = useTexts(vacationTexts);
  const common = useTexts(commonTexts);
  const { employeeId } = useParams<'VacationEditor'>();
  return (
    <RecordEditor
      endpoints={vacationEndpoints}
      schema={vacationDraft}
      newTitle={t('add')}
      valuesOf={(vacation) => vacation ?? blankVacation(employeeId)}
      deactivation={{
        action: common('deactivate'),
        title: t('deactivateTitle'),
        text: t('deactivateText'),
      }}
    >
      {(form, vacation) => (
        <>
          <RecordField
            form={form}
            name="employeeId"
            kind="employee"
            label={common('employee')}
            disabled={vacation !== undefined}
          />
          <VacationDates form={form} vacationId={vacation?.id} />
          <OptionCardsField
            form={form}
            name="status"
            label={common('status')}
            options={vacationStatuses.map((value) => ({
              value,
              label: t(value),
              description: t(`hint.${value}`),
            }))}
          />
        </>
      )}
    </RecordEditor>
  );
}
