import {
  listEmployeeCodes,
  setEmployeeCode,
  type EmployeeCode,
} from '@prumo/core/contracts/payroll/payroll';
import { useState } from 'react';
import { screenIcons } from '../../../constants/screen-icons';
import { useApiMutation } from '../../../hooks/api/useApi';
import { useOpened } from '../../../hooks/api/useOpened';
import { useRecordSearch } from '../../../hooks/api/useRecordSearch';
import { useTexts } from '../../../hooks/useTexts';
import { employeeTexts } from '../../../locales/employees/employees';
import { payrollTexts } from '../../../locales/payroll/payroll';
import { Avatar } from '../../common/Avatar';
import { Tag } from '../../common/Tag';
import { Text } from '../../common/Text';
import { TextField } from '../../forms/fields';
import { RecordCard } from '../../lists/RecordCard';
import { RecordList } from '../../lists/RecordList';
import { EditDialog } from '../../modals/EditDialog';

export function CodeDialog({
  employee,
  onClose,
}: {
  employee: Omit<EmployeeCode, 'active'>;
  onClose: () => void;
}) {
  const t = useTexts(payrollTexts);
  const { id, name, registration } = employee;
  const save = useApiMutation(setEmployeeCode);
  return (
    <EditDialog
      title={name}
      query={useOpened(listEmployeeCodes, { query: { search: registration } })}
      schema={setEmployeeCode.body}
      valuesOf={({ items }) => items.find((item) => item.id === id) ?? employee}
      onSave={(_, body) => save.mutateAsync({ params: { id }, body })}
      onClose={onClose}
    >
      {(form) => (
        <TextField
          autoFocus
          form={form}
          name="code"
          label={t('employeeCode')}
          hint={t('employeeCodeHint', { registration })}
          autoCorrect={false}
          onSubmitEditing={form.submit}
        />
      )}
    </EditDialog>
  );
}

export function EmployeeCodesScreen() {
  const t = useTexts(payrollTexts);
  const [edited, setEdited] = useState<EmployeeCode>();
  return (
    <>
      <RecordList
        records={useRecordSearch(listEmployeeCodes)}
        icon={screenIcons.Employees}
        texts={{
          intro: t('employeeCodesHint'),
          add: '',
          empty: t('noEmployees'),
          search: t('searchEmployees'),
          inactive: useTexts(employeeTexts)('leavers'),
        }}
        renderItem={(employee) => {
          const { name, registration, code } = employee;
          return (
            <RecordCard
              title={name}
              leading={<Avatar name={name} />}
              onPress={() => setEdited(employee)}
            >
              <Text tone="neutral">{t('registration', { registration })}</Text>
              {code !== null && <Tag tone="primary" label={t('code', { code })} />}
            </RecordCard>
          );
        }}
      />
      {edited && <CodeDialog employee={edited} onClose={() => setEdited(undefined)} />}
    </>
  );
}
