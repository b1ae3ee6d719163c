import type { DayToTreat } from '@prumo/core/contracts/treatment/treatment';
import type { Suggestion } from '@prumo/core/rules/treatment/suggestion';
import type { LocalTime } from '@prumo/core/time/units';
import { useState } from 'react';
import { treat } from '../../services/treatment/steps';
import { useScreens } from '../useScreens';
import { useDayWords } from './useDayWords';
import { useRememberedReason } from './useRememberedReason';
import { useSheet } from './useSheet';

export const commands = ['accept', 'type', 'excuse', 'deduct', 'bank', 'check', 'ask'] as const;
export type Command = (typeof commands)[number];

export interface OpenQuestion {
  command: Exclude<Command, 'accept' | 'check'>;
  days: DayToTreat[];
}

/** What the grid's keys and buttons do. A command that needs more opens `question`. */
export function useTreatmentActions() {
  const sheet = useSheet();
  const screens = useScreens();
  const words = useDayWords();
  const { reason } = useRememberedReason('correct');
  const [question, setQuestion] = useState<OpenQuestion>();

  function apply(days: DayToTreat[], fixOf: (day: DayToTreat) => Suggestion | null) {
    const choices = days.flatMap((day) => {
      const fix = fixOf(day);
      return fix ? { day, fix, doneText: words.fix('done', day, fix) } : [];
    });
    treat(sheet, choices, reason);
  }

  function run(command: Command, days: DayToTreat[]) {
    if (command === 'accept') apply(days, ({ suggestion }) => suggestion);
    else if (command === 'check') apply(days, () => ({ kind: 'check' }));
    else if (days.length > 0) setQuestion({ command, days });
  }

  return {
    question,
    run,
    closeQuestion: () => setQuestion(undefined),
    addTimes: (days: DayToTreat[], times: LocalTime[]) =>
      apply(days, () => ({ kind: 'add', times })),
    openDay: (key = '') => {
      const day = sheet.getState().days.get(key);
      if (day) screens.navigate('Day', { employeeId: day.employeeId, date: day.date });
    },
  };
}

export type TreatmentActions = ReturnType<typeof useTreatmentActions>;
