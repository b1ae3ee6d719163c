import pencil from '@iconify-icons/mdi/pencil-outline';
import swap from '@iconify-icons/mdi/swap-horizontal';
import { employeeEndpoints, type Employee } from '@prumo/core/contracts/employees/employees';
import { useState } from 'react';
import { useApiQuery } from '../../../../hooks/api/useApi';
import { useEmployeeStory } from '../../../../hooks/employees/useEmployeeStory';
import { useLayout } from '../../../../hooks/useLayout';
import { useMember } from '../../../../hooks/useMember';
import { useParams, useScreens } from '../../../../hooks/useScreens';
import { useTexts } from '../../../../hooks/useTexts';
import { changeFieldTexts } from '../../../../locales/change-log/change-fields';
import { batchTexts } from '../../../../locales/employees/batches';
import { employeeTexts } from '../../../../locales/employees/employees';
import { personPageTexts } from '../../../../locales/employees/page';
import { timelineTexts } from '../../../../locales/timelines/timelines';
import { Avatar } from '../../../common/Avatar';
import { Button, IconButton } from '../../../common/Button';
import { Card } from '../../../common/Card';
import { LabelledValue } from '../../../common/Fact';
import { Heading, Text } from '../../../common/Text';
import { FormSection } from '../../../layouts/FormSection';
import { Grid } from '../../../layouts/Grid';
import { Page } from '../../../layouts/Page';
import { Row, Stack } from '../../../layouts/Stack';
import { Loaded } from '../../../layouts/States';
import { VacationSummary } from '../../../vacations/VacationSummary';
import { StandingTags } from '../EmployeeCard';
import { HoursLinks } from '../HoursLinks';
import { MoveDialog } from '../MoveDialog';
import { AdminSections } from './AdminSections';
import { Dossier } from './Dossier';
import { Story } from './Story';

interface Props {
  person: Employee;
  mayEdit: boolean;
}

function Summary({ person, mayEdit }: Props) {
  const t = useTexts(personPageTexts);
  const screens = useScreens();
  const { id, name, positionTitle, registration: number } = person;
  const { wide } = useLayout();
  const edit = {
    icon: pencil,
    label: t('edit'),
    onPress: () => screens.navigate('EmployeeEditor', { id }),
  };
  return (
    <Row wrap gap={12}>
      <Row gap={12} style={{ flexGrow: 1, flexShrink: 1, flexBasis: 260 }}>
        <Avatar name={name} size={56} />
        <Stack fill gap={2}>
          <Heading variant="titleLarge">{name}</Heading>
          <Row wrap gap={6}>
            <Text tone="neutral">
              {[positionTitle, t('registration', { number })].filter(Boolean).join(' · ')}
            </Text>
            <StandingTags person={person} />
          </Row>
        </Stack>
        {mayEdit && !wide && <IconButton tone="primary" {...edit} />}
      </Row>
      <Row wrap gap={4} style={{ flexShrink: 1 }}>
        <HoursLinks employeeId={id} />
        {mayEdit && wide && <Button {...edit} />}
      </Row>
    </Row>
  );
}

function Present({ person, mayEdit }: Props) {
  const t = useTexts(personPageTexts);
  const words = useTexts(employeeTexts);
  const batch = useTexts(batchTexts);
  const nameOf = useTexts(changeFieldTexts);
  const [moving, setMoving] = useState(false);
  const close = () => setMoving(false);
  const { id, teamName, shiftName, agreementName, regime } = person;
  return (
    <Card>
      <Row wrap justify="space-between">
        <Heading>{t('today')}</Heading>
        {mayEdit && (
          <Button mode="tonal" icon={swap} label={batch('move')} onPress={() => setMoving(true)} />
        )}
      </Row>
      <LabelledValue label={nameOf('field.teamName')} value={teamName} />
      <LabelledValue label={nameOf('field.shiftName')} value={shiftName ?? words('noShift')} />
      {agreementName ? (
        <LabelledValue label={nameOf('field.agreementName')} value={agreementName} />
      ) : null}
      {regime !== 'standard' && (
        <LabelledValue label={nameOf('field.regime')} value={nameOf(`regime.${regime}`)} />
      )}
      {moving && <MoveDialog employeeIds={[id]} onClose={close} onMoved={close} />}
    </Card>
  );
}

/** One person's whole story. A manager reads it, and an admin puts it right. */
export function EmployeePage() {
  const t = useTexts(personPageTexts);
  const timeline = useTexts(timelineTexts);
  const { id } = useParams<'Employee'>();
  const mayEdit = useMember().can(employeeEndpoints.update.access);
  const query = useApiQuery(employeeEndpoints.get, { params: { id } });
  const story = useEmployeeStory(id);
  const shared = query.data && (
    <>
      <FormSection legend={t('vacation')}>
        <VacationSummary employeeId={id} />
      </FormSection>
      <Dossier person={query.data} />
    </>
  );
  return (
    <Loaded query={query}>
      {(person) => (
        <Page key={id} width="full">
          <Summary person={person} mayEdit={mayEdit} />
          <Grid minColumnWidth={380} gap={16}>
            <Stack gap={16}>
              <Present person={person} mayEdit={mayEdit} />
              <Card style={{ gap: 16 }}>
                <Heading>{timeline('title')}</Heading>
                <Loaded query={story}>{(told) => <Story person={person} story={told} />}</Loaded>
              </Card>
            </Stack>
            <Stack gap={16}>
              {mayEdit ? <AdminSections person={person}>{shared}</AdminSections> : shared}
            </Stack>
          </Grid>
        </Page>
      )}
    </Loaded>
  );
}
