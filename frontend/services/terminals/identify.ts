import {
  lookUpPerson,
  type TerminalPerson,
  type TerminalMethod,
} from '@prumo/core/contracts/terminals/device';
import { badgeHashInput, spellingsOfTag } from '@prumo/core/rules/employees/badges';
import { orNullAfter } from '../timeout';
import { checkPin, type PinVerdict } from './pin-guard';
import type { PeopleCache } from './people/people-cache';
import type { TerminalDependencies } from './dependencies';

export type PinClaim = { method: 'registration'; value: string; pin: string };

/** How somebody says who they are. */
export type Claim = { method: 'nfc' | 'qr'; value: string } | PinClaim;

export type Identification = PinVerdict<TerminalPerson>;

export const LOOK_UP_TIMEOUT_MS = 3000;

/** Answers from the cache, and asks the server only before saying no or guessing. */
export function createIdentifier(dependencies: TerminalDependencies, cache: PeopleCache) {
  async function askServer(method: TerminalMethod, value: string) {
    const asking = dependencies.call(lookUpPerson, { body: { method, value } });
    const person = (await orNullAfter(LOOK_UP_TIMEOUT_MS, asking))?.person ?? null;
    if (person) cache.index.put(person);
    return person;
  }

  function findEmployed(method: TerminalMethod, key: string) {
    const person = cache.index.find(method, key);
    const hasLeft = person?.endsAt && Date.parse(person.endsAt) <= dependencies.clock.now();
    return hasLeft ? undefined : person;
  }

  async function byBadge(method: 'nfc' | 'qr', value: string): Promise<Identification> {
    const spellings = method === 'nfc' ? spellingsOfTag(value) : [value];
    const hashes = await Promise.all(spellings.map(badgeHashInput[method]).map(cache.hash));
    const cached = hashes.map((hash) => findEmployed(method, hash)).find(Boolean);
    const holder = cached ?? (await askServer(method, value));
    return holder ? { verdict: 'right', holder } : { verdict: 'wrong' };
  }

  /** 777 is short for 00777 only while nobody has been hired as 777. */
  const mayMeanAnother = async (typed: string, { registration }: TerminalPerson) =>
    typed !== registration && (await orNullAfter(LOOK_UP_TIMEOUT_MS, cache.isOutdated()));

  async function byPin(typed: string, pin: string): Promise<Identification> {
    const cached = findEmployed('registration', typed);
    const inDoubt = !cached || (await mayMeanAnother(typed, cached));
    const holder = (inDoubt ? await askServer('registration', typed) : null) ?? cached;
    if (!holder) return { verdict: 'wrong' };
    const latest =
      holder === cached ? () => askServer('registration', holder.registration) : undefined;
    return checkPin(dependencies, { pin, holder, hash: cache.hash, latest });
  }

  return (claim: Claim) =>
    claim.method === 'registration'
      ? byPin(claim.value.trim(), claim.pin)
      : byBadge(claim.method, claim.value);
}
