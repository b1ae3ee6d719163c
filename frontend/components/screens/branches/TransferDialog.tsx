import { getBranchChoices, transferEmployee } from '@prumo/core/contracts/branches/branches';
import type { Employee } from '@prumo/core/contracts/employees/employees';
import { branchNameOf } from '@prumo/core/rules/company/branch-name';
import { describeIdsOf } from '@prumo/core/rules/tax-ids';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useApiMutation, useApiQuery } from '../../../hooks/api/useApi';
import { usePreview } from '../../../hooks/previews/usePreview';
import { useCurrentDate } from '../../../hooks/time/useCurrentDate';
import { useDebounced } from '../../../hooks/useDebounced';
import { useMember } from '../../../hooks/useMember';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useTexts } from '../../../hooks/useTexts';
import { branchTexts } from '../../../locales/branches/branches';
import { commonTexts } from '../../../locales/common';
import { employeeTexts } from '../../../locales/employees/employees';
import { notify } from '../../../stores/notices';
import { Callout } from '../../common/Callout';
import { DateField, SelectField, TextField } from '../../forms/fields';
import { Grid } from '../../layouts/Grid';
import { Loaded } from '../../layouts/States';
import { Dialog } from '../../modals/Dialog';
import { EffectPreview } from '../../previews/EffectPreview';
import { TransferEffect } from './TransferEffect';

const asOption = ({ id, name }: { id: string; name: string }) => ({ value: id, label: name });

export function TransferDialog({ person, onClose }: { person: Employee; onClose: () => void }) {
  const t = useTexts(branchTexts);
  const common = useTexts(commonTexts);
  const words = useTexts(employeeTexts);
  const branches = useMember()
    .profile.companies.filter(({ id }) => id !== person.companyId)
    .map((branch) => ({
      value: branch.id,
      label: branchNameOf(branch),
      description: describeIdsOf(branch),
    }));
  const nameOf = (id: string) => branches.find(({ value }) => value === id)?.label ?? '';
  const params = { id: person.id };
  const transfer = useApiMutation(transferEmployee);
  const form = useSchemaForm({
    schema: transferEmployee.body,
    defaultValues: {
      companyId: branches[0]?.value,
      teamId: '',
      shiftId: '',
      date: useCurrentDate(),
      registration: person.registration,
    },
    async onSubmit(body) {
      await transfer.mutateAsync({ params, body });
      notify(t('transferred', { name: nameOf(body.companyId) }));
      onClose();
    },
  });

  const { control, setValue } = form;
  const typed = useWatch({ control });
  const { companyId = '' } = typed;
  const choices = useApiQuery(getBranchChoices, { params: { id: companyId } });
  const teamId = choices.data?.teams.find(({ name }) => name === person.teamName)?.id ?? '';
  const shiftId = choices.data?.shifts.find(({ name }) => name === person.shiftName)?.id ?? '';
  useEffect(() => {
    setValue('teamId', teamId);
    setValue('shiftId', shiftId);
  }, [companyId, teamId, shiftId, setValue]);

  const registration = useDebounced(typed.registration ?? '');
  const body = transferEmployee.body.safeParse({ ...typed, registration }).data;
  const preview = usePreview(transferEmployee, body && !form.busy ? { params, body } : undefined);

  return (
    <Dialog
      title={t('transferTitle', { name: person.name })}
      onClose={onClose}
      failure={form.failure}
      action={{ label: t('confirm'), busy: form.busy, onPress: form.submit }}
    >
      <SelectField form={form} name="companyId" label={t('branch')} options={branches} />
      <Loaded query={choices}>
        {({ teams, shifts }) =>
          teams.length === 0 ? (
            <Callout tone="warning" text={t('noTeams')} />
          ) : (
            <Grid minColumnWidth={170}>
              <SelectField
                form={form}
                name="teamId"
                label={common('team')}
                options={teams.map(asOption)}
              />
              <SelectField
                form={form}
                name="shiftId"
                label={common('shift')}
                options={[{ value: '', label: words('noShift') }, ...shifts.map(asOption)]}
              />
              <DateField form={form} name="date" label={t('date')} />
              <TextField
                form={form}
                name="registration"
                label={words('registration')}
                autoCorrect={false}
              />
            </Grid>
          )
        }
      </Loaded>
      {body && preview.isSuccess && (
        <TransferEffect
          person={person}
          destination={nameOf(companyId)}
          date={body.date}
          preview={preview.data}
        />
      )}
      {body && !preview.isSuccess && <EffectPreview preview={preview} />}
    </Dialog>
  );
}
