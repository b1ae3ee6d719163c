import { withdrawVacationRequest } from '@prumo/core/contracts/vacations/requests';
import { vacationEndpoints, type Vacation } from '@prumo/core/contracts/vacations/vacations';
import { useApiList, useApiMutation } from '../../../hooks/api/useApi';
import { useMember } from '../../../hooks/useMember';
import { useParams, useScreens } from '../../../hooks/useScreens';
import { useTexts } from '../../../hooks/useTexts';
import { useVacationFacts } from '../../../hooks/vacations/useVacationFacts';
import { requestTexts } from '../../../locales/requests/requests';
import { vacationTexts } from '../../../locales/vacations/vacations';
import { Callout } from '../../common/Callout';
import { Card } from '../../common/Card';
import { Tag } from '../../common/Tag';
import { Heading, Text } from '../../common/Text';
import { NotAnEmployee } from '../../hours/NotAnEmployee';
import { Row, Stack } from '../../layouts/Stack';
import { AddButton } from '../../lists/AddButton';
import { PagedList } from '../../lists/PagedList';
import { CancelRequestButton } from '../../requests/CancelRequestButton';
import { VacationSummary } from '../../vacations/VacationSummary';

function PeriodCard({ vacation }: { vacation: Vacation }) {
  const requests = useTexts(requestTexts);
  const screens = useScreens();
  const member = useMember();
  const withdraw = useApiMutation(withdrawVacationRequest);
  const { id, employeeId, requestStatus, reviewerName, comment } = vacation;
  const { dates, length, tag } = useVacationFacts(vacation);
  const isOwn = employeeId === member.employeeId;
  const mayEdit = !isOwn && member.can('setup:write');
  return (
    <Card
      stripe={tag.tone}
      onPress={mayEdit ? () => screens.navigate('VacationEditor', { id }) : undefined}
    >
      <Row wrap justify="space-between" align="flex-start">
        <Stack gap={0} style={{ flexShrink: 1 }}>
          <Text variant="titleMedium">{dates}</Text>
          <Text tone="neutral">{length}</Text>
        </Stack>
        <Tag {...tag} />
      </Row>
      <Callout
        tone="neutral"
        title={requests('commentOf', { name: reviewerName ?? '' })}
        text={comment}
      />
      {isOwn && requestStatus === 'pending' && (
        <Row justify="flex-end">
          <CancelRequestButton onCancel={() => withdraw.mutateAsync({ params: { id } })} />
        </Row>
      )}
    </Card>
  );
}

function PersonVacations({ employeeId }: { employeeId: string }) {
  const t = useTexts(vacationTexts);
  const screens = useScreens();
  const member = useMember();
  const isOwn = employeeId === member.employeeId;
  const list = useApiList(vacationEndpoints.list, { query: { employeeId } });
  return (
    <>
      <PagedList
        list={list}
        renderItem={(vacation) => <PeriodCard vacation={vacation} />}
        header={
          list.data && (
            <>
              <VacationSummary employeeId={employeeId} />
              <Heading style={{ paddingTop: 8 }}>{t('requestsAndPeriods')}</Heading>
            </>
          )
        }
        empty={<Text tone="neutral">{t('nonePersonal')}</Text>}
      />
      {isOwn && <AddButton label={t('ask')} onPress={() => screens.navigate('VacationRequest')} />}
      {!isOwn && member.can('setup:write') && (
        <AddButton
          label={t('add')}
          onPress={() => screens.navigate('VacationEditor', { employeeId })}
        />
      )}
    </>
  );
}

/** Those of the person in the address, or else one's own. */
export function PersonVacationsScreen() {
  const { employeeId: own } = useMember();
  const { employeeId = own } = useParams<'VacationEditor'>();
  return employeeId ? <PersonVacations employeeId={employeeId} /> : <NotAnEmployee />;
}
