import {
  listEmployeeCodes,
  setEmployeeCode,
  type EmployeeCode,
} from '@prumo/core/contracts/payroll/payroll';
import { useState } from 'react';
import { screenIcons } from '../../../constants/screen-icons';
import { useApiMutation } from '../../../hooks/api/useApi';
import { useRecordSearch } from '../../../hooks/api/useRecordSearch';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useTexts } from '../../../hooks/useTexts';
import { commonTexts } from '../../../locales/common';
import { payrollTexts } from '../../../locales/payroll/payroll';
import { Avatar } from '../../common/Avatar';
import { Tag } from '../../common/Tag';
import { Text } from '../../common/Text';
import { TextField } from '../../forms/fields';
import { RecordCard } from '../../lists/RecordCard';
import { RecordList } from '../../lists/RecordList';
import { Dialog } from '../../modals/Dialog';

function CodeDialog({ employee, onClose }: { employee: EmployeeCode; onClose: () => void }) {
  const t = useTexts(payrollTexts);
  const { id, name, registration, code } = employee;
  const save = useApiMutation(setEmployeeCode);
  const form = useSchemaForm({
    schema: setEmployeeCode.body,
    defaultValues: { code },
    onSubmit: (body) => save.mutateAsync({ params: { id }, body }).then(onClose),
  });
  return (
    <Dialog
      title={name}
      action={{ label: useTexts(commonTexts)('save'), busy: form.busy, onPress: form.submit }}
      failure={form.formState.errors.code ? undefined : form.failure}
      onClose={onClose}
    >
      <TextField
        autoFocus
        form={form}
        name="code"
        label={t('employeeCode')}
        hint={t('employeeCodeHint', { registration })}
        autoCorrect={false}
        onSubmitEditing={form.submit}
      />
    </Dialog>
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
