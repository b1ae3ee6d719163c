import messageText from '@iconify-icons/mdi/message-text-outline';
import { listRequests, requestStatuses } from '@prumo/core/contracts/requests/requests';
import { useApiList } from '../../../hooks/api/useApi';
import { useUnsentItems } from '../../../hooks/sync/useOutboxItems';
import { useMember } from '../../../hooks/useMember';
import { useParams, useScreens } from '../../../hooks/useScreens';
import { useTexts } from '../../../hooks/useTexts';
import { commonTexts } from '../../../locales/common';
import { requestTexts } from '../../../locales/requests/requests';
import { Select } from '../../choices/Select';
import { PageHead } from '../../layouts/Page';
import { PageMessage } from '../../layouts/States';
import { AddButton } from '../../lists/AddButton';
import { PagedList } from '../../lists/PagedList';
import { SmallFirmLink } from '../../navigation/PageLink';
import { RequestCard } from '../../requests/RequestCard';
import { UnsentRequestCard } from './UnsentRequestCard';

export function RequestsScreen() {
  const t = useTexts(requestTexts);
  const common = useTexts(commonTexts);
  const screens = useScreens();
  const params = useParams<'Requests'>();
  const status = requestStatuses.find((known) => known === params.status);
  const list = useApiList(listRequests, {
    query: { employeeId: useMember().employeeId ?? undefined, status, limit: 30 },
  });
  // After a lost reply, a request is on the server and still in the outbox.
  const unsent = useUnsentItems('request').filter(
    (item) => !list.data?.some(({ id }) => id === item.id),
  );

  const statusFilter = (
    <Select
      chip
      label={common('status')}
      options={[
        { value: '', label: t('allStatuses') },
        ...requestStatuses.map((value) => ({ value, label: t(`status.${value}`) })),
      ]}
      value={status}
      onChange={(value) => screens.setParams({ status: value || undefined })}
    />
  );
  const emptyText = status ? common('noMatchesHint') : t('empty');
  return (
    <>
      <PagedList
        list={list}
        gap={12}
        renderItem={(request) => <RequestCard request={request} />}
        header={
          <>
            <PageHead
              intro={t('intro')}
              actions={
                <>
                  {statusFilter}
                  <SmallFirmLink to="MyVacations" />
                </>
              }
            />
            {unsent.map((item) => (
              <UnsentRequestCard key={item.id} item={item} />
            ))}
          </>
        }
        empty={
          unsent.length > 0 ? (
            <></>
          ) : (
            <PageMessage icon={messageText} title={t('emptyTitle')} text={emptyText} />
          )
        }
      />
      <AddButton label={t('new')} onPress={() => screens.navigate('NewRequest')} />
    </>
  );
}
