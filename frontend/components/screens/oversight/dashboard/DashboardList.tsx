import check from '@iconify-icons/mdi/check-circle-outline';
import type { CallInput, Endpoint } from '@prumo/core/contracts/endpoint';
import {
  bankGroups,
  listBanks,
  listPresence,
  listRefusedPunches,
  listSilentTerminals,
  presenceGroups,
  type PresenceGroup,
} from '@prumo/core/contracts/oversight/oversight';
import { useLayoutEffect, useState, type ReactElement } from 'react';
import type { ItemOf } from '../../../../hooks/api/useApi';
import { useTeamList } from '../../../../hooks/oversight/useTeamList';
import { isAmong, useTopics, type Topic } from '../../../../hooks/oversight/useTopics';
import { useParams, useScreens } from '../../../../hooks/useScreens';
import { useTexts } from '../../../../hooks/useTexts';
import { commonTexts } from '../../../../locales/common';
import { dashboardTexts } from '../../../../locales/oversight/dashboard';
import { TeamFilter } from '../../../choices/TeamFilter';
import { SearchBox } from '../../../inputs/SearchBox';
import { PageHead } from '../../../layouts/Page';
import { PageMessage } from '../../../layouts/States';
import { PagedList } from '../../../lists/PagedList';
import { PunchDialog } from '../events/PunchDialog';
import { BankCard, PresenceCard, RefusedPunchCard, SilentTerminalCard } from './ListCards';

interface Props<E extends Endpoint> {
  topic: Topic;
  endpoint: E;
  filters?: Partial<CallInput<E>['query']>;
  keyOf?: (item: ItemOf<E>) => string;
  renderItem: (item: ItemOf<E>) => ReactElement;
}

function TopicList<E extends Endpoint>({ topic, endpoint, filters, ...items }: Props<E>) {
  const t = useTexts(dashboardTexts);
  const tCommon = useTexts(commonTexts);
  const screens = useScreens();
  const { label, about } = useTopics()(topic);
  const { list, search, setSearch } = useTeamList(endpoint, filters);
  useLayoutEffect(() => screens.setOptions({ title: label }), [screens, label]);
  const ofPeople = topic !== 'terminals';
  return (
    <PagedList
      {...items}
      list={list}
      empty={
        <PageMessage
          icon={check}
          tone="neutral"
          title={search ? tCommon('noMatches') : t('nobody')}
        />
      }
      header={
        <>
          <PageHead intro={about} actions={ofPeople && <TeamFilter />} />
          {ofPeople && <SearchBox label={t('searchPeople')} value={search} onChange={setSearch} />}
        </>
      }
    />
  );
}

const byEmployee = ({ employeeId }: { employeeId: string }) => employeeId;

function PresenceList({ group }: { group?: PresenceGroup }) {
  const [punchId, setPunchId] = useState<string>();
  return (
    <>
      <TopicList
        topic={group ?? 'everyone'}
        endpoint={listPresence}
        filters={{ group }}
        keyOf={byEmployee}
        renderItem={(member) => (
          <PresenceCard
            member={member}
            punchId={group === 'late' ? member.latePunchId : member.lastPunchId}
            onOpenPunch={setPunchId}
          />
        )}
      />
      {punchId ? <PunchDialog punchId={punchId} onClose={() => setPunchId(undefined)} /> : null}
    </>
  );
}

/** The list behind one of the dashboard's numbers. */
export function DashboardList() {
  const { list } = useParams<'DashboardList'>();
  if (isAmong(bankGroups, list)) {
    return (
      <TopicList
        key={list}
        topic={list}
        endpoint={listBanks}
        filters={{ group: list }}
        keyOf={byEmployee}
        renderItem={(member) => <BankCard member={member} group={list} />}
      />
    );
  }
  if (list === 'refused') {
    return (
      <TopicList
        key={list}
        topic={list}
        endpoint={listRefusedPunches}
        renderItem={(punch) => <RefusedPunchCard punch={punch} />}
      />
    );
  }
  if (list === 'terminals') {
    return (
      <TopicList
        key={list}
        topic={list}
        endpoint={listSilentTerminals}
        renderItem={(terminal) => <SilentTerminalCard terminal={terminal} />}
      />
    );
  }
  return <PresenceList group={isAmong(presenceGroups, list) ? list : undefined} />;
}
