import type { ChosenFix, DayToTreat } from '@prumo/core/contracts/treatment/treatment';
import { clamp } from 'es-toolkit/math/clamp';
import { createStore, type StoreApi } from 'zustand';
import { createSerialQueue } from '../serial-queue';

/** Only the server's answer makes a day `saved`. */
export type Outcome =
  { state: 'saving' | 'undoing' } | { state: 'saved' | 'refused'; text: string };

export interface Choice {
  day: DayToTreat;
  fix: ChosenFix['fix'];
  /** What the row says once it is saved. */
  doneText: string;
}

/** As much of a step as goes in one call. */
export interface StepPart {
  id: string;
  choices: Choice[];
  /** The rows that it changes, as they were. */
  before: DayToTreat[];
  tookEffect: boolean;
}

/** Rows are named by `keyOfDay`. */
export interface SheetState {
  /** The filters that `order` belongs to. */
  listKey: string | null;
  order: string[];
  days: ReadonlyMap<string, DayToTreat>;
  /** Days that match the filters, beyond those loaded. Null while there are some, not yet counted. */
  unloaded: number | null;
  outcomes: ReadonlyMap<string, Outcome>;
  cursor: string | undefined;
  typed: string;
  isMistyped: boolean;
  ticked: ReadonlySet<string>;
  /** The steps that can be undone, oldest first. */
  history: StepPart[][];
  /** Days that the server has yet to answer for. */
  waiting: number;
  isStalled: boolean;
}

export type Sheet = StoreApi<SheetState> & {
  sessionId: string | undefined;
  inTurn: ReturnType<typeof createSerialQueue>;
};

const NOTHING_TYPED = { typed: '', isMistyped: false };

let current: Sheet | undefined;

/** A session's grid. It outlives the screen, so that steps are still sent after it is left. */
export function sheetOf(sessionId: string | undefined): Sheet {
  if (current && current.sessionId === sessionId) return current;
  const store = createStore<SheetState>(() => ({
    ...NOTHING_TYPED,
    listKey: null,
    order: [],
    days: new Map(),
    unloaded: 0,
    outcomes: new Map(),
    cursor: undefined,
    ticked: new Set(),
    history: [],
    waiting: 0,
    isStalled: false,
  }));
  current = { ...store, sessionId, inTurn: createSerialQueue() };
  return current;
}

export type SheetRows = Pick<SheetState, 'days' | 'outcomes'>;

export const isRefused = ({ outcomes }: SheetRows, key: string) =>
  outcomes.get(key)?.state === 'refused';

/** It has a problem, and no step on its way. */
export const isToTreat = ({ days, outcomes }: SheetRows, key: string) =>
  Boolean(days.get(key)?.problems.length) && outcomes.get(key)?.state !== 'saving';

/** The ticked days, or else the one under the cursor. */
export function chosenDays(state: SheetState): DayToTreat[] {
  const { order, ticked, cursor, days } = state;
  return order
    .filter((key) => (ticked.size > 0 ? ticked.has(key) : key === cursor) && isToTreat(state, key))
    .flatMap((key) => days.get(key) ?? []);
}

export const placeCursor = (sheet: Sheet, cursor: string | undefined) =>
  sheet.setState({ ...NOTHING_TYPED, cursor });

export function moveCursor(sheet: Sheet, rows: number) {
  const { order, cursor = '' } = sheet.getState();
  placeCursor(sheet, order[clamp(order.indexOf(cursor) + rows, 0, order.length - 1)]);
}

export function moveToNextProblem(sheet: Sheet) {
  const state = sheet.getState();
  const later = state.order.slice(state.order.indexOf(state.cursor ?? '') + 1);
  placeCursor(sheet, later.find((key) => isToTreat(state, key)) ?? state.cursor);
}

const isTickable = (state: SheetState, key: string) =>
  isToTreat(state, key) && !state.days.get(key)?.heldBy;

export const areAllTicked = (state: SheetState) =>
  state.ticked.size > 0 &&
  state.order.every((key) => state.ticked.has(key) || !isTickable(state, key));

export function setTicked(sheet: Sheet, keys: readonly string[], isTicked: boolean) {
  const state = sheet.getState();
  const ticked = new Set(state.ticked);
  for (const key of keys) {
    if (isTicked && isTickable(state, key)) ticked.add(key);
    else ticked.delete(key);
  }
  sheet.setState({ ticked });
}

export const tickAll = (sheet: Sheet, isTicked: boolean) =>
  setTicked(sheet, sheet.getState().order, isTicked);

export function tickUpTo(sheet: Sheet, key: string) {
  const { order, cursor = key } = sheet.getState();
  const ends = [order.indexOf(cursor), order.indexOf(key)];
  setTicked(sheet, order.slice(Math.min(...ends), Math.max(...ends) + 1), true);
}
