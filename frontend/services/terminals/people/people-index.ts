import type { TerminalPerson, TerminalMethod } from '@prumo/core/contracts/terminals/device';

/** People type registration 00042 as 42, and A-17 as a17. */
const looseForm = (registration: string) =>
  registration
    .toUpperCase()
    .replace(/[\s./-]/g, '')
    .replace(/^0+(?=.)/, '');

function keysOf({ id, nfcHash, qrHash, registration }: TerminalPerson) {
  const keys = [`id:${id}`, `qr:${qrHash}`, `registration:${registration}`];
  return nfcHash ? [...keys, `nfc:${nfcHash}`] : keys;
}

/** The people list in memory: a look-up costs the same at any size, and never queues behind a write. */
export class PeopleIndex {
  private readonly byKey = new Map<string, TerminalPerson>();
  private readonly byLooseForm = new Map<string, TerminalPerson[]>();

  constructor(people: readonly TerminalPerson[] = []) {
    for (const person of people) this.put(person);
  }

  /** `key` is a badge's hash, or a registration as typed. */
  find(method: TerminalMethod, key: string): TerminalPerson | undefined {
    const exact = this.byKey.get(`${method}:${key}`);
    if (exact || method !== 'registration') return exact;
    const alike = this.alike(key);
    return alike.length === 1 ? alike[0] : undefined;
  }

  /** The person's earlier badges stop working. */
  put(person: TerminalPerson): void {
    const earlier = this.byKey.get(`id:${person.id}`);
    if (earlier) this.remove(earlier);
    for (const key of keysOf(person)) this.byKey.set(key, person);
    const { registration } = person;
    this.byLooseForm.set(looseForm(registration), [...this.alike(registration), person]);
  }

  private alike(registration: string) {
    return this.byLooseForm.get(looseForm(registration)) ?? [];
  }

  private remove(person: TerminalPerson) {
    for (const key of keysOf(person)) if (this.byKey.get(key) === person) this.byKey.delete(key);
    const others = this.alike(person.registration).filter((other) => other !== person);
    this.byLooseForm.set(looseForm(person.registration), others);
  }
}
