import {
  countPeople,
  countPeriodExceptions,
  exceptionKinds,
  listPeriods,
} from '@prumo/core/contracts/closing/periods';
import type { ClosingScope, ExceptionCounts, Period } from '@prumo/core/contracts/closing/periods';
import { useEffect } from 'react';
import { useApiList, useApiQuery } from '../api/useApi';

/** The lists of the closing screen, most urgent first. */
const views = [
  ...exceptionKinds,
  'closable',
  'objected',
  'unsigned',
  'left',
  'signed',
  'teams',
] as const;
export type ClosingView = (typeof views)[number];

function closingOf(scope: ClosingScope, listed: Period[], exceptions: ExceptionCounts) {
  const periods = listed.filter(({ people }) => people);
  const objected = countPeople(periods, 'objected');
  const open = periods.filter(({ status }) => status === 'open');
  const closable = countPeople(open, 'closable');
  const [signed, unsigned] = [countPeople(periods, 'signed'), countPeople(periods, 'unsigned')];
  const counts: Record<ClosingView, number> = {
    ...exceptions,
    objected,
    // Worth a list only when they are not simply everyone.
    closable: closable < countPeople(open, 'total') ? closable : 0,
    unsigned,
    left: countPeople(periods, 'closed') - signed - unsigned,
    signed: signed - objected,
    teams: periods.length > 1 ? periods.length : 0,
  };
  return {
    scope,
    periods,
    open,
    counts,
    views: views.filter((view) => counts[view] > 0),
  };
}

export type ClosingProgress = ReturnType<typeof closingOf>;

/** Where a month stands, for one team or for all that the caller leads. */
export function useClosing(scope: ClosingScope) {
  const list = useApiList(listPeriods, { query: { ...scope, limit: 500 } });
  const exceptions = useApiQuery(countPeriodExceptions, { query: scope });

  // The totals are over every team.
  const { hasNextPage, isFetching, isError, fetchNextPage } = list;
  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) void fetchNextPage();
  }, [hasNextPage, isFetching, isError, fetchNextPage]);

  return {
    data:
      list.data && exceptions.data && !hasNextPage
        ? closingOf(scope, list.data, exceptions.data)
        : undefined,
    error: list.error ?? exceptions.error,
    refetch: () => Promise.all([list.refetch(), exceptions.refetch()]),
  };
}
