import type { CallInput } from '@prumo/core/contracts/endpoint';
import {
  countDaysToTreat,
  keyOfDay,
  listDaysToTreat,
} from '@prumo/core/contracts/treatment/treatment';
import type { DayToTreat } from '@prumo/core/contracts/treatment/treatment';
import { call } from '../api/client';
import type { Sheet, SheetState } from './sheet';

export type Filters = CallInput<typeof listDaysToTreat>['query'];

const PAGE_SIZE = 500;
const MOST_ROWS = 5000;

/** The listed rows in order, with those of the old order that `stays` kept where they were. */
function mergeOrder(old: string[], listed: Set<string>, stays: (key: string) => boolean) {
  let kept: string[] = [];
  const keptAfter = new Map([['', kept]]);
  for (const key of old) {
    if (listed.has(key)) keptAfter.set(key, (kept = []));
    else if (stays(key)) kept.push(key);
  }
  return ['', ...listed].flatMap((key) => [key, ...(keptAfter.get(key) ?? [])]).slice(1);
}

function isTreatedHere({ outcomes, days }: SheetState, key: string) {
  const outcome = outcomes.get(key);
  return outcome !== undefined && (!('text' in outcome) || days.get(key)?.problems.length === 0);
}

/** The cursor stays on its row, or goes to the next one that is left. */
function withOrder(state: SheetState, order: string[]) {
  const present = new Set(order);
  const onwards = state.order.slice(Math.max(0, state.order.indexOf(state.cursor ?? '')));
  return {
    order,
    cursor: onwards.find((key) => present.has(key)) ?? order[0],
    ticked: new Set([...state.ticked].filter((key) => present.has(key))),
  };
}

/** A row that a step has touched since the page was asked for is fresher than the page. */
function withItems(state: SheetState, asked: SheetState, items: DayToTreat[]) {
  const days = new Map(state.days);
  for (const day of items) {
    const key = keyOfDay(day);
    const outcome = state.outcomes.get(key);
    if (outcome === asked.outcomes.get(key) && (!outcome || 'text' in outcome)) days.set(key, day);
  }
  return days;
}

/**
 * Shows each page as it comes. Loading the same list again moves nothing: treated rows stay, and only
 * those settled elsewhere go. `place` is where the cursor was when the list was last open.
 */
export async function loadSheet(
  sheet: Sheet,
  filters: Filters,
  { place, signal }: { place?: string; signal: AbortSignal },
) {
  const listKey = JSON.stringify(filters);
  const isNewList = sheet.getState().listKey !== listKey;
  const listed = new Set<string>();
  let cursor: string | undefined;
  const loadsMore = () => cursor !== undefined && listed.size < MOST_ROWS;
  do {
    const asked = sheet.getState();
    const query = { ...filters, cursor, limit: PAGE_SIZE };
    const page = await call(listDaysToTreat, { query }, { signal });
    const keys = page.items.map(keyOfDay);
    for (const key of keys) listed.add(key);
    cursor = page.nextCursor ?? undefined;

    sheet.setState((state) => {
      const old =
        state.listKey === listKey ? state : { ...state, order: [], ticked: new Set<string>() };
      const stays = (key: string) => loadsMore() || isTreatedHere(state, key);
      const next = withOrder(old, mergeOrder(old.order, listed, stays));
      if (isNewList && place && keys.includes(place) && next.cursor === next.order[0])
        next.cursor = place;
      return {
        ...next,
        listKey,
        typed: next.cursor === state.cursor ? state.typed : '',
        days: withItems(state, asked, page.items),
        unloaded: cursor ? null : 0,
      };
    });
  } while (loadsMore());

  if (cursor) {
    const { count } = await call(countDaysToTreat, { query: { ...filters, cursor } }, { signal });
    sheet.setState({ unloaded: count });
  }
  return listKey;
}
