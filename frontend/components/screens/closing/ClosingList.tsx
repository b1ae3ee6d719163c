import accountSwitch from '@iconify-icons/mdi/account-switch-outline';
import checkAll from '@iconify-icons/mdi/check-all';
import calendarBlank from '@iconify-icons/mdi/calendar-blank-outline';
import {
  exceptionKinds,
  listClosablePeople,
  listPeriodExceptions,
  listSigners,
  signerStates,
} from '@prumo/core/contracts/closing/periods';
import type {
  ClosablePerson,
  ClosingScope,
  Period,
  PeriodException,
  Signer,
} from '@prumo/core/contracts/closing/periods';
import { useState, type ReactNode } from 'react';
import { useApiList } from '../../../hooks/api/useApi';
import type { ClosingProgress, ClosingView } from '../../../hooks/closing/useClosing';
import { useTexts } from '../../../hooks/useTexts';
import { closingTexts } from '../../../locales/closing/closing';
import { PageMessage, type Query } from '../../layouts/States';
import { PagedList } from '../../lists/PagedList';
import { PunchDialog } from '../oversight/events/PunchDialog';
import { ClosableRow, ExceptionRow, SignerRow, TeamRow } from './ClosingRows';

type Item = Period | PeriodException | Signer | ClosablePerson;

const keyOf = (item: Item) =>
  'id' in item ? `${item.id} ${'date' in item ? item.date : ''}` : item.employeeId;

const emptyLooks = {
  empty: { icon: calendarBlank },
  clear: { icon: checkAll, tone: 'success' },
  outOfReach: { icon: accountSwitch },
} as const;

interface Props {
  scope: ClosingScope;
  closing: Query<ClosingProgress>;
  view: ClosingView | undefined;
  header: ReactNode;
}

/** One list for every view, so that the head above it keeps its place and its focus. */
export function ClosingList({ scope, closing, view, header }: Props) {
  const t = useTexts(closingTexts);
  const [punchId, setPunchId] = useState<string>();
  const kind = exceptionKinds.find((known) => known === view) ?? 'pending_request';
  const state = signerStates.find((known) => known === view);
  const exceptions = useApiList(
    listPeriodExceptions,
    { query: { ...scope, kind } },
    { enabled: kind === view },
  );
  const signers = useApiList(
    listSigners,
    { query: { ...scope, state } },
    { enabled: Boolean(state) },
  );
  const closable = useApiList(
    listClosablePeople,
    { query: scope },
    { enabled: view === 'closable' },
  );
  const teams = {
    ...closing,
    data: closing.data && (view === 'teams' ? closing.data.periods : []),
  };
  const others = view === 'closable' ? closable : teams;
  const list = kind === view ? exceptions : state ? signers : others;

  function renderItem(item: Item) {
    if ('teamName' in item) return <TeamRow period={item} />;
    if ('terminatedOn' in item) return <ClosableRow person={item} month={scope.month} />;
    return 'state' in item ? (
      <SignerRow signer={item} month={scope.month} />
    ) : (
      <ExceptionRow kind={kind} exception={item} onOpenPunch={setPunchId} />
    );
  }

  const why = view ? 'outOfReach' : closing.data?.periods.length ? 'clear' : 'empty';
  return (
    <>
      <PagedList<Item>
        list={{ ...list, refetch: () => Promise.all([list.refetch(), closing.refetch()]) }}
        keyOf={keyOf}
        renderItem={renderItem}
        header={header}
        empty={<PageMessage {...emptyLooks[why]} title={t(`${why}Title`)} text={t(why)} />}
      />
      {punchId ? <PunchDialog punchId={punchId} onClose={() => setPunchId(undefined)} /> : null}
    </>
  );
}
