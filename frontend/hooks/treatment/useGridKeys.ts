import { readTypedTimes } from '@prumo/core/rules/treatment/typed-times';
import { treatmentTexts } from '../../locales/treatment/treatment';
import {
  chosenDays,
  moveCursor,
  moveToNextProblem,
  setTicked,
  tickAll,
} from '../../services/treatment/sheet';
import { undoLastStep } from '../../services/treatment/steps';
import { useTexts } from '../useTexts';
import { useSheet } from './useSheet';
import type { TreatmentActions } from './useTreatmentActions';

export const letteredCommands = ['excuse', 'deduct', 'bank', 'check', 'ask'] as const;

const rowsMovedBy: Partial<Record<string, number>> = {
  ArrowUp: -1,
  ArrowDown: 1,
  PageUp: -15,
  PageDown: 15,
  Home: -Infinity,
  End: Infinity,
};

const LONGEST_TYPED = 24;

/** The grid's keyboard. Every key changes only what is in memory, so none waits for the server. */
export function useGridKeys(actions: TreatmentActions) {
  const t = useTexts(treatmentTexts);
  const sheet = useSheet();
  const type = (text: string) =>
    sheet.setState({ typed: text.slice(0, LONGEST_TYPED), isMistyped: false });

  /** It takes only the cursor's row, whatever is ticked. */
  function enter() {
    const state = sheet.getState();
    const days = chosenDays({ ...state, ticked: new Set() });
    const times = readTypedTimes(state.typed);
    if (times && days.length > 0) actions.addTimes(days, times);
    else if (state.typed) sheet.setState({ isMistyped: true });
    else if (days[0]?.suggestion) actions.run('accept', days);
    else moveToNextProblem(sheet);
  }

  function move(rows: number, ticks: boolean | undefined) {
    if (ticks !== undefined) setTicked(sheet, [sheet.getState().cursor ?? ''], ticks);
    moveCursor(sheet, rows);
  }

  function responseTo({ key, shiftKey, ctrlKey, metaKey, altKey, repeat }: KeyboardEvent) {
    const state = sheet.getState();
    const { typed, ticked, cursor = '' } = state;
    const letter = key.toUpperCase();
    const rows = rowsMovedBy[key];
    if (altKey) return undefined;
    if (rows) return () => move(rows, shiftKey || undefined);
    if (key === 'Backspace') return () => type(typed.slice(0, -1));
    // A key that is held down chooses nothing.
    if (repeat) return undefined;
    if (ctrlKey || metaKey)
      return { Z: () => undoLastStep(sheet), A: () => tickAll(sheet, true) }[letter];
    if (key === 'Enter') return enter;
    if (key === 'Escape') return () => (typed ? type('') : tickAll(sheet, false));
    if ((typed ? /^[\d\s:h.,+]$/ : /^\d$/).test(key)) return () => type(typed + key);
    if (key === ' ') return () => move(1, !ticked.has(cursor));
    if (letter === t('key.open')) return () => actions.openDay(cursor);
    const command = letteredCommands.find((name) => t(`key.${name}`) === letter);
    return command && (() => actions.run(command, chosenDays(state)));
  }

  return (event: KeyboardEvent) => {
    const respond = responseTo(event);
    if (!respond) return;
    event.preventDefault();
    respond();
  };
}
