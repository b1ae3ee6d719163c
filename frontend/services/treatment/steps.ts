import {
  keyOfDay,
  MOST_DAYS_AT_ONCE,
  takeStep,
  undoStep,
} from '@prumo/core/contracts/treatment/treatment';
import type { StepOutcome, StepReason } from '@prumo/core/contracts/treatment/treatment';
import { MINUTE_MS, SECOND_MS } from '@prumo/core/time/units';
import { chunk } from 'es-toolkit/array/chunk';
import { randomUUID } from 'expo-crypto';
import { treatmentTexts } from '../../locales/treatment/treatment';
import { notify } from '../../stores/notices';
import { call } from '../api/client';
import { ApiRefusal, Unreachable } from '../api/errors';
import { explainError } from '../api/explain-error';
import { currentSessionId } from '../api/session-keeper';
import { guardClosing } from './guard-closing';
import { moveToNextProblem, placeCursor, setTicked } from './sheet';
import type { Choice, Outcome, Sheet, StepPart } from './sheet';

const RETRY_MS = 3 * SECOND_MS;
const patiently = { timeout: 2 * MINUTE_MS };

export const chosenFixOf = ({ day, fix }: Omit<Choice, 'doneText'>) => ({
  employeeId: day.employeeId,
  date: day.date,
  version: day.version,
  fix,
});

const isPassing = (error: unknown) =>
  error instanceof Unreachable ||
  (error instanceof ApiRefusal &&
    ([429, 503].includes(error.status) || error.code === 'still_working'));

/** A step's id makes it safe to send again. It never goes out in another person's session. */
async function untilAnswered(sheet: Sheet, send: () => Promise<StepOutcome>) {
  while (sheet.sessionId === currentSessionId()) {
    try {
      return await send();
    } catch (error) {
      if (!isPassing(error)) throw error;
      sheet.setState({ isStalled: true });
      await new Promise((resume) => setTimeout(resume, RETRY_MS));
    }
  }
  throw new Unreachable('The session has ended');
}

/** A row that a later step or undo is waiting on is left to that one's answer. */
function takeAnswer(sheet: Sheet, part: StepPart, waited: Outcome, answer: StepOutcome) {
  const state = sheet.getState();
  const [days, outcomes] = [new Map(state.days), new Map(state.outcomes)];
  for (const key of part.before.map(keyOfDay)) {
    if (outcomes.get(key) !== waited) continue;
    const refusal = answer.refused.find((day) => keyOfDay(day) === key);
    const choice = part.choices.find(({ day }) => keyOfDay(day) === key);
    if (refusal) outcomes.set(key, { state: 'refused', text: refusal.message });
    else if (waited.state === 'undoing' || !choice) outcomes.delete(key);
    else outcomes.set(key, { state: 'saved', text: choice.doneText });
  }
  for (const day of answer.days) {
    const outcome = outcomes.get(keyOfDay(day));
    if (!outcome || 'text' in outcome) days.set(keyOfDay(day), day);
  }
  const waiting = state.waiting - part.choices.length;
  sheet.setState({ days, outcomes, waiting, isStalled: false });
  guardClosing(waiting > 0);
}

/** Marks the rows at once, and sends in the order of the keys pressed. */
function enqueue(sheet: Sheet, part: StepPart, waited: Outcome, send: () => Promise<StepOutcome>) {
  const shown = part.before.flatMap((day) => sheet.getState().days.get(keyOfDay(day)) ?? []);
  sheet.setState((state) => {
    const [days, outcomes] = [new Map(state.days), new Map(state.outcomes)];
    for (const day of part.before) {
      days.set(keyOfDay(day), day);
      outcomes.set(keyOfDay(day), waited);
    }
    return { days, outcomes, waiting: state.waiting + part.choices.length };
  });
  guardClosing(true);
  void sheet.inTurn(async () => {
    const answer = await untilAnswered(sheet, send).catch((error: unknown) => ({
      days: shown,
      refused: part.choices.map(({ day }) => ({ ...day, code: '', message: explainError(error) })),
    }));
    takeAnswer(sheet, part, waited, answer);
    // The row may be far out of view by now.
    const [first] = answer.refused;
    const values = { count: answer.refused.length, message: first?.message ?? '' };
    if (first) notify(treatmentTexts.t('refused', values), 'danger');
  });
}

/** A moved punch changes the day beside it too. */
function rowsChangedBy(sheet: Sheet, { day, fix }: Choice) {
  const { employeeId, suggestion } = day;
  if (fix.kind !== 'move' || suggestion?.kind !== 'move') return [day];
  const date = suggestion.from === day.date ? suggestion.to : suggestion.from;
  const other = sheet.getState().days.get(keyOfDay({ employeeId, date }));
  return other ? [day, other] : [day];
}

export function treat(sheet: Sheet, choices: Choice[], reason: StepReason) {
  if (choices.length === 0) return;
  const step = chunk(choices, MOST_DAYS_AT_ONCE).map((some): StepPart => ({
    id: randomUUID(),
    choices: some,
    before: some.flatMap((choice) => rowsChangedBy(sheet, choice)),
    tookEffect: false,
  }));
  for (const part of step) {
    const body = { ...reason, id: part.id, days: part.choices.map(chosenFixOf) };
    enqueue(sheet, part, { state: 'saving' }, async () => {
      const answer = await call(takeStep, { body }, patiently);
      part.tookEffect = answer.refused.length < part.choices.length;
      return answer;
    });
  }
  const keys = choices.map(({ day }) => keyOfDay(day));
  sheet.setState(({ history }) => ({ history: [...history, step] }));
  setTicked(sheet, keys, false);
  if (keys.includes(sheet.getState().cursor ?? '')) moveToNextProblem(sheet);
}

/** An undo that fails has changed nothing, so its step can be undone again. */
const sendUndo = (sheet: Sheet, part: StepPart) =>
  call(undoStep, { params: { id: part.id } }, patiently).catch((error: unknown) => {
    if (!isPassing(error)) sheet.setState(({ history }) => ({ history: [...history, [part]] }));
    throw error;
  });

/** It may follow a step that is still on its way. */
export function undoLastStep(sheet: Sheet) {
  const { history, order } = sheet.getState();
  const step = history.at(-1) ?? [];
  sheet.setState({ history: history.slice(0, -1) });
  for (const part of [...step].reverse()) {
    enqueue(sheet, part, { state: 'undoing' }, () =>
      part.tookEffect ? sendUndo(sheet, part) : Promise.resolve({ days: [], refused: [] }),
    );
  }
  const first = step[0]?.before[0];
  if (first && order.includes(keyOfDay(first))) placeCursor(sheet, keyOfDay(first));
}
