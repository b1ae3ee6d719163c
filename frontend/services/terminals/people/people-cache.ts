import {
  getBadgeKey,
  getPeopleVersion,
  listTerminalPeople,
} from '@prumo/core/contracts/terminals/device';
import type { TerminalPerson, TerminalConfig } from '@prumo/core/contracts/terminals/device';
import { MINUTE_MS, type Instant } from '@prumo/core/time/units';
import { createStore } from 'zustand/vanilla';
import { readSnapshot, writeSnapshot } from '../../storage/snapshots';
import type { TerminalDependencies } from '../dependencies';
import type { Hasher } from './badge-key';
import { PeopleIndex } from './people-index';

const REFRESH_EVERY_MS = 15 * MINUTE_MS;

const PEOPLE_SNAPSHOT = 'terminal-people';
const CONFIG_SNAPSHOT = 'terminal-config';

interface PeopleList {
  version: string;
  fetchedAt: Instant;
  people: TerminalPerson[];
}

interface CacheStatus {
  config: TerminalConfig | null;
  peopleList: (Omit<PeopleList, 'people'> & { size: number; hasLetters: boolean }) | null;
}

/** What a terminal must know to work for days with no network. */
export class PeopleCache {
  readonly status = createStore<CacheStatus>(() => ({ config: null, peopleList: null }));
  index = new PeopleIndex();

  private readonly dependencies: TerminalDependencies;
  private hasher: Hasher | null = null;
  private closed = false;

  constructor(dependencies: TerminalDependencies) {
    this.dependencies = dependencies;
  }

  async restore(): Promise<void> {
    const { database, owner, keyVault } = this.dependencies;
    this.hasher = await keyVault.load();
    if (!this.hasher) return;
    const peopleList = await readSnapshot<PeopleList>(database, owner, PEOPLE_SNAPSHOT);
    if (peopleList) this.adopt(peopleList);
    this.status.setState({
      config: await readSnapshot<TerminalConfig>(database, owner, CONFIG_SNAPSHOT),
    });
  }

  readonly hash: Hasher = (input) => {
    if (!this.hasher) throw new Error('The terminal has not received its badge key');
    return this.hasher(input);
  };

  /** Takes the server's latest word, and fetches the people list if it has changed or grown old. */
  async update(config: TerminalConfig): Promise<void> {
    const { peopleList } = this.status.getState();
    await this.keep(CONFIG_SNAPSHOT, config);
    this.status.setState({ config });
    const ageMs = Math.abs(this.dependencies.clock.now() - (peopleList?.fetchedAt ?? 0));
    if (peopleList?.version !== config.rosterVersion || ageMs >= REFRESH_EVERY_MS) {
      await this.download(config.rosterVersion);
    }
  }

  async isOutdated(): Promise<boolean> {
    const { version } = await this.dependencies.call(getPeopleVersion, {});
    return version !== this.status.getState().peopleList?.version;
  }

  /** An answer that arrives after sign-out must not put the people list or its key back on the device. */
  close(): void {
    this.closed = true;
  }

  /** The old people list serves until the whole of the new one has arrived. */
  private async download(version: string) {
    const { call, clock, keyVault } = this.dependencies;
    const { key } = await call(getBadgeKey, {});
    const peopleList: PeopleList = { version, fetchedAt: clock.now(), people: [] };
    let cursor: string | undefined;
    do {
      const page = await call(listTerminalPeople, { query: { limit: 500, cursor } });
      peopleList.people.push(...page.items);
      cursor = page.nextCursor ?? undefined;
    } while (cursor);

    if (this.closed) return;
    this.hasher = await keyVault.save(key);
    await this.keep(PEOPLE_SNAPSHOT, peopleList);
    this.adopt(peopleList);
  }

  private async keep(name: string, value: unknown) {
    const { database, owner } = this.dependencies;
    if (!this.closed) await writeSnapshot(database, owner, name, value);
  }

  private adopt({ people, ...details }: PeopleList) {
    this.index = new PeopleIndex(people);
    const hasLetters = people.some(({ registration }) => /[^\d\s./-]/.test(registration));
    this.status.setState({ peopleList: { ...details, size: people.length, hasLetters } });
  }
}
