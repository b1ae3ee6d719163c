import type { Employee } from '@prumo/core/contracts/employees/employees';
import { downloadEmployeeData } from '@prumo/core/contracts/privacy/privacy';
import type { ReactNode } from 'react';
import { useDownload } from '../../../../hooks/api/useDownload';
import { useTexts } from '../../../../hooks/useTexts';
import { badgeTexts } from '../../../../locales/employees/badges';
import { employeeTexts } from '../../../../locales/employees/employees';
import { personPageTexts } from '../../../../locales/employees/page';
import { Button } from '../../../common/Button';
import { LabelledValue } from '../../../common/Fact';
import { Explained } from '../../../layouts/Explained';
import { FormSection } from '../../../layouts/FormSection';
import { BadgeActions } from '../badges/BadgeActions';
import { Employment } from './Employment';
import { LinkedLogin } from './LinkedLogin';
import { SignInStatus } from './SignInStatus';

function Badges({ person }: { person: Employee }) {
  const t = useTexts(badgeTexts);
  const page = useTexts(personPageTexts);
  return (
    <FormSection legend={t('legend')}>
      <LabelledValue label={t('pin')} value={page(person.hasPin ? 'set' : 'notSet')} />
      <LabelledValue label={t('tag')} value={person.nfcTagId ?? page('notSet')} />
      <BadgeActions employee={person} />
    </FormSection>
  );
}

function PersonalData({ person }: { person: Employee }) {
  const t = useTexts(employeeTexts);
  const data = useDownload(downloadEmployeeData);
  return (
    <FormSection legend={t('personalData')}>
      <Explained text={t('personalDataHint')}>
        <Button
          mode="outlined"
          label={t('downloadData')}
          busy={data.busy}
          onPress={() => data.start({ params: { id: person.id } })}
        />
      </Explained>
    </FormSection>
  );
}

/** What only an admin sees and does on a person's page. `children` come before the parts that are seldom needed. */
export function AdminSections({ person, children }: { person: Employee; children: ReactNode }) {
  const t = useTexts(employeeTexts);
  const { employed, login } = person;
  return (
    <>
      {(employed || login) && (
        <FormSection legend={t('access')}>
          {employed && <SignInStatus person={person} />}
          <LinkedLogin person={person} />
        </FormSection>
      )}
      {employed && <Badges person={person} />}
      {children}
      <PersonalData person={person} />
      <Employment person={person} />
    </>
  );
}
