import { getBadgeKey, listRoster } from '@prumo/core/contracts/clock/station';
import type { RosterEntry, Station } from '@prumo/core/contracts/clock/station';
import { MINUTE_MS, type Instant } from '@prumo/core/time/units';
import { createStore } from 'zustand/vanilla';
import { readSnapshot, writeSnapshot } from '../../storage/snapshots';
import type { Surroundings } from '../surroundings';
import type { Hasher } from './badge-key';
import { RosterIndex } from './roster-index';

const REFRESH_EVERY_MS = 15 * MINUTE_MS;

interface Roster {
  version: string;
  fetchedAt: Instant;
  people: RosterEntry[];
}

interface CacheStatus {
  station: Station | null;
  roster: (Omit<Roster, 'people'> & { size: number; hasLetters: boolean }) | null;
}

/** What a terminal must know to work for days with no network. */
export class RosterCache {
  readonly status = createStore<CacheStatus>(() => ({ station: null, roster: null }));
  index = new RosterIndex();

  private readonly surroundings: Surroundings;
  private hasher: Hasher | null = null;
  private closed = false;

  constructor(surroundings: Surroundings) {
    this.surroundings = surroundings;
  }

  async restore(): Promise<void> {
    const { database, owner, keyVault } = this.surroundings;
    this.hasher = await keyVault.load();
    if (!this.hasher) return;
    const roster = await readSnapshot<Roster>(database, owner, 'roster');
    if (roster) this.adopt(roster);
    this.status.setState({ station: await readSnapshot<Station>(database, owner, 'station') });
  }

  hash(input: string): Promise<string> {
    if (!this.hasher) throw new Error('The terminal has not received its badge key');
    return this.hasher(input);
  }

  /** Takes the server's latest word, and fetches the roster if it has changed or grown old. */
  async update(station: Station): Promise<void> {
    const { roster } = this.status.getState();
    await this.keep('station', station);
    this.status.setState({ station });
    const ageMs = Math.abs(this.surroundings.clock.now() - (roster?.fetchedAt ?? 0));
    if (roster?.version !== station.rosterVersion || ageMs >= REFRESH_EVERY_MS) {
      await this.download(station.rosterVersion);
    }
  }

  /** An answer that arrives after sign-out must not put the roster or its key back on the device. */
  close(): void {
    this.closed = true;
  }

  /** The old roster serves until the whole of the new one has arrived. */
  private async download(version: string) {
    const { call, clock, keyVault } = this.surroundings;
    const { key } = await call(getBadgeKey, {});
    const roster: Roster = { version, fetchedAt: clock.now(), people: [] };
    let cursor: string | undefined;
    do {
      const page = await call(listRoster, { query: { limit: 500, cursor } });
      roster.people.push(...page.items);
      cursor = page.nextCursor ?? undefined;
    } while (cursor);

    if (this.closed) return;
    this.hasher = await keyVault.save(key);
    await this.keep('roster', roster);
    this.adopt(roster);
  }

  private async keep(name: string, value: unknown) {
    const { database, owner } = this.surroundings;
    if (!this.closed) await writeSnapshot(database, owner, name, value);
  }

  private adopt({ people, ...details }: Roster) {
    this.index = new RosterIndex(people);
    const hasLetters = people.some(({ registration }) => /[^\d\s./-]/.test(registration));
    this.status.setState({ roster: { ...details, size: people.length, hasLetters } });
  }
}
