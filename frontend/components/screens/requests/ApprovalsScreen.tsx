import accountSwitch from '@iconify-icons/mdi/account-switch-outline';
import checkAll from '@iconify-icons/mdi/check-all';
import close from '@iconify-icons/mdi/close';
import messagePlus from '@iconify-icons/mdi/message-plus-outline';
import tag from '@iconify-icons/mdi/tag-outline';
import { listReviewQueue, MOST_REVIEWS_AT_ONCE } from '@prumo/core/contracts/requests/requests';
import { listPlanRequestQueue } from '@prumo/core/contracts/rosters/requests';
import { listVacationQueue } from '@prumo/core/contracts/vacations/requests';
import { MINUTE_MS } from '@prumo/core/time/units';
import { useIsFocused } from '@react-navigation/native';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { useApiList } from '../../../hooks/api/useApi';
import { usePendingReviews } from '../../../hooks/requests/usePendingReviews';
import { useReview } from '../../../hooks/requests/useReview';
import { useLayout } from '../../../hooks/useLayout';
import { useMember } from '../../../hooks/useMember';
import { useParams, useScreens } from '../../../hooks/useScreens';
import { useTexts } from '../../../hooks/useTexts';
import { commonTexts } from '../../../locales/common';
import { approvalTexts } from '../../../locales/requests/approvals';
import { FilterChip } from '../../choices/FilterChip';
import { FilterRow } from '../../choices/FilterRow';
import { RecordSelect } from '../../choices/RecordSelect';
import { TeamFilter } from '../../choices/TeamFilter';
import { Button, IconButton } from '../../common/Button';
import { ActionBar } from '../../layouts/ActionBar';
import { PageHead } from '../../layouts/Page';
import { Row } from '../../layouts/Stack';
import { Loaded, PageMessage } from '../../layouts/States';
import { PagedList } from '../../lists/PagedList';
import { PageLink, SmallFirmLink } from '../../navigation/PageLink';
import { ApprovalCard } from '../../requests/ApprovalCard';
import { ReviewButtons } from '../../requests/ReviewButtons';
import { PlanRequestQueue } from '../../rosters/PlanRequestQueue';
import { VacationQueue } from '../../vacations/VacationQueue';

interface Props {
  vacations: ComponentProps<typeof VacationQueue>['queue'];
  plans: ComponentProps<typeof PlanRequestQueue>['queue'];
}

function CaughtUp({ vacations, plans }: Props) {
  const t = useTexts(approvalTexts);
  const { teamId, employeeId } = useParams<'Approvals'>();
  const text = t(teamId || employeeId ? 'emptyFilter' : 'empty');
  return (
    <Loaded query={vacations}>
      {({ length }) =>
        length === 0 &&
        !plans.data?.length && (
          <PageMessage icon={checkAll} tone="success" title={t('emptyTitle')} text={text} />
        )
      }
    </Loaded>
  );
}

/** Not a floating button, which would cover a card's Approve. */
function FileForSomeone() {
  const screens = useScreens();
  const button = {
    icon: messagePlus,
    label: useTexts(approvalTexts)('fileForSomeone'),
    onPress: () => screens.navigate('NewRequest', { employeeId: '' }),
  };
  return useLayout().wide ? (
    <Button mode="tonal" {...button} />
  ) : (
    <IconButton tone="primary" {...button} />
  );
}

function QueueHead({ vacations, plans, children }: Props & { children: ReactNode }) {
  const t = useTexts(approvalTexts);
  const common = useTexts(commonTexts);
  const screens = useScreens();
  const { can } = useMember();
  const { employeeId } = useParams<'Approvals'>();
  const count = usePendingReviews();
  return (
    <>
      <PageHead
        intro={count > 0 ? t('waiting', { count }) : t('intro')}
        actions={
          <>
            {can('setup:write') && <PageLink to="Reasons" icon={tag} label={t('reasons')} />}
            <SmallFirmLink to="Vacations" />
            <PageLink to="Deputies" icon={accountSwitch} />
            <FileForSomeone />
          </>
        }
      />
      <FilterRow>
        <TeamFilter />
        <RecordSelect
          chip
          kind="employee"
          label={common('employee')}
          noneLabel={t('everyone')}
          value={employeeId}
          onChange={(id) => screens.setParams({ employeeId: id || undefined })}
        />
        {children}
      </FilterRow>
      <PlanRequestQueue queue={plans} />
      <VacationQueue queue={vacations} />
    </>
  );
}

export function ApprovalsScreen() {
  const t = useTexts(approvalTexts);
  const { teamId, employeeId } = useParams<'Approvals'>();
  const query = { teamId, employeeId };
  const live = { refetchInterval: useIsFocused() ? MINUTE_MS : undefined };
  const list = useApiList(listReviewQueue, { query }, live);
  const vacations = useApiList(listVacationQueue, { query: { ...query, limit: 5 } }, live);
  const plans = useApiList(listPlanRequestQueue, { query: { ...query, limit: 5 } }, live);
  const reviewing = useReview();
  const [ticked, setTicked] = useState<string[]>([]);
  const ids = list.data?.map(({ id }) => id) ?? [];
  const selected = ticked.filter((id) => ids.includes(id)).slice(0, MOST_REVIEWS_AT_ONCE);
  const isFull = selected.length === Math.min(ids.length, MOST_REVIEWS_AT_ONCE);
  const hasMore = list.hasNextPage || ids.length > MOST_REVIEWS_AT_ONCE;
  const tick = (id: string, on: boolean) =>
    setTicked(on ? [...selected, id] : selected.filter((other) => other !== id));

  return (
    <>
      <PagedList
        tall
        list={list}
        gap={12}
        renderItem={(request) => (
          <ApprovalCard
            request={request}
            reviewing={reviewing}
            selected={selected.includes(request.id)}
            onSelect={(on) => tick(request.id, on)}
          />
        )}
        header={
          <QueueHead vacations={vacations} plans={plans}>
            {ids.length > 1 && (
              <FilterChip
                icon={checkAll}
                label={hasMore ? t('selectFirst', { count: MOST_REVIEWS_AT_ONCE }) : t('selectAll')}
                selected={isFull}
                onPress={() => setTicked(isFull ? [] : ids)}
              />
            )}
          </QueueHead>
        }
        empty={<CaughtUp vacations={vacations} plans={plans} />}
      />
      {selected.length > 0 && (
        <ActionBar>
          <Row wrap justify="space-between">
            <IconButton icon={close} label={t('clearSelection')} onPress={() => setTicked([])} />
            <ReviewButtons ids={selected} reviewing={reviewing} />
          </Row>
        </ActionBar>
      )}
    </>
  );
}
