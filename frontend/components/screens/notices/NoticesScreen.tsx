import bell from '@iconify-icons/mdi/bell-outline';
import checkAll from '@iconify-icons/mdi/check-all';
import { listNotices, markNoticesRead, type Notice } from '@prumo/core/contracts/notices/notices';
import { useLinkTo } from '@react-navigation/native';
import { useApiList, useApiMutation } from '../../../hooks/api/useApi';
import { useAction } from '../../../hooks/useAction';
import { useTexts } from '../../../hooks/useTexts';
import { noticeTexts } from '../../../locales/notices/notices';
import { Button } from '../../common/Button';
import { PageHead } from '../../layouts/Page';
import { PageMessage } from '../../layouts/States';
import { PagedList } from '../../lists/PagedList';
import { NoticeCard } from './NoticeCard';

export function NoticesScreen() {
  const t = useTexts(noticeTexts);
  const linkTo = useLinkTo();
  const list = useApiList(listNotices, { query: { limit: 30 } }, { staleTime: 0 });
  const reading = useApiMutation(markNoticesRead);
  // One that arrived after the list was loaded stays unread.
  const readAll = useAction(() =>
    reading.mutateAsync({ body: { upTo: list.data?.[0]?.createdAt } }),
  );

  function open({ id, readAt, link }: Notice) {
    if (!readAt) reading.mutate({ body: { ids: [id] } });
    linkTo(link.path);
  }

  const markAll = list.data?.some(({ readAt }) => !readAt) && (
    <Button
      mode="text"
      icon={checkAll}
      label={t('markAllRead')}
      busy={readAll.busy}
      onPress={readAll.run}
    />
  );
  return (
    <PagedList
      list={list}
      renderItem={(notice) => <NoticeCard notice={notice} onPress={() => open(notice)} />}
      header={<PageHead intro={t('intro')} actions={markAll} />}
      empty={<PageMessage icon={bell} title={t('emptyTitle')} text={t('empty')} />}
    />
  );
}
