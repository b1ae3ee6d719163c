import {
  workOutDifferences,
  type LateRules,
  type PersonDifferences,
} from '@prumo/core/contracts/agreements/differences';
import type { Answer, CallInput, Endpoint } from '@prumo/core/contracts/endpoint';
import type { HoursEffect } from '@prumo/core/contracts/previews/effect';
import { addDays } from '@prumo/core/time/calendar';
import type { LocalDate } from '@prumo/core/time/units';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { useRef, useState } from 'react';
import { call } from '../../services/api/client';
import { LostReply } from '../../services/api/errors';
import { useApiMutation } from '../api/useApi';
import { useCurrentDate } from '../time/useCurrentDate';
import { fetchPreview, PREVIEW_TIMEOUT_MS } from './usePreview';

interface Findings {
  effect: HoursEffect;
  /** The change is dated in a closed month, so it can be saved only from `savedFrom`. */
  late?: Answer<typeof workOutDifferences> & { rules: LateRules; savedFrom: LocalDate };
  /** The change reaches no day that is over, so this is what it would have done to the latest. */
  rehearsal?: PersonDifferences[];
}

export type EffectQuestion = Findings & { answer: (agreed: boolean) => void };

export const fetchDifferences = (body: LateRules) =>
  call(workOutDifferences, { body }, { timeout: PREVIEW_TIMEOUT_MS });

async function workOutClosedMonths(rules: LateRules): Promise<Findings['late']> {
  const closed = await fetchDifferences(rules);
  if (!closed.through || closed.through < rules.from) return undefined;
  return { ...closed, rules, savedFrom: addDays(closed.through, 1) };
}

export const REHEARSED_DAYS = 30;

async function rehearse(rules: LateRules, today: LocalDate) {
  const body = {
    ...rules,
    from: addDays(today, -REHEARSED_DAYS),
    to: addDays(today, -1),
    withNewcomers: true,
  };
  const { people } = await fetchDifferences(body);
  return people.length > 0 ? people : undefined;
}

async function examine<E extends Endpoint>(
  endpoint: E,
  typed: CallInput<E>,
  rules: LateRules | undefined,
  today: LocalDate,
): Promise<Findings & { input: CallInput<E> }> {
  const effectOf = async (input: CallInput<E>) => (await fetchPreview(endpoint, input)).effect;
  if (rules && rules.from >= today) {
    // Rules are dated, so a draft that starts today changes no day that is over.
    const effect = rules.rules ? { people: [], days: [] } : await effectOf(typed);
    return { input: typed, effect, rehearsal: await rehearse(rules, today) };
  }
  const late = rules && (await workOutClosedMonths(rules));
  const input = late
    ? { ...typed, body: { ...(typed.body as object), effectiveFrom: late.savedFrom } }
    : typed;
  return { input, late, effect: await effectOf(input) };
}

/**
 * Saves a change to hours, after showing who gains or loses by it, if anyone does. Render
 * `<EffectDialog question={question} />` beside the form.
 */
export function useCheckedMutation<E extends Endpoint>(endpoint: E) {
  const { mutateAsync } = useApiMutation(endpoint, { timeout: PREVIEW_TIMEOUT_MS });
  const today = useCurrentDate();
  const [question, setQuestion] = useState<EffectQuestion>();
  const lost = useRef<{ typed: CallInput<E>; sent: CallInput<E> }>(null);

  async function agreeOn(typed: CallInput<E>, lateRules: LateRules | undefined) {
    if (lost.current && isEqual(lost.current.typed, typed)) return lost.current.sent;
    const { input, ...findings } = await examine(endpoint, typed, lateRules, today);
    if (findings.effect.people.length === 0 && !findings.late && !findings.rehearsal) return input;
    const agreed = await new Promise<boolean>((answer) => setQuestion({ ...findings, answer }));
    setQuestion(undefined);
    return agreed ? input : undefined;
  }

  /** Answers nothing if the person backs out. `lateRules` are tried on days that it cannot reach. */
  async function save(typed: CallInput<E>, lateRules?: LateRules) {
    const sent = await agreeOn(typed, lateRules);
    if (!sent) return undefined;
    lost.current = null;
    return mutateAsync(sent).catch((error: unknown) => {
      if (error instanceof LostReply) lost.current = { typed, sent };
      throw error;
    });
  }

  return { save, saveUnchecked: mutateAsync, question };
}
