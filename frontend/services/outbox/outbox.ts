import { Refusal } from '@prumo/core/contracts/refusal';
import type { Clock } from '@prumo/core/time/units';
import { createStore } from 'zustand/vanilla';
import type { DeviceDatabase } from '../storage/database';
import type { FileContent } from '../storage/file-content';
import { insertPunch, insertRequest, type Attachment } from './add-items';
import type { ItemKind, ItemState, OutboxItem, QueuedPunch, QueuedRequest } from './items';
import { Lane } from './lane';
import { countItems, findItem, listItems, readContent } from './read-items';
import { forgetSentPhotos } from './sent-items';
import { dismissItem, recordDelivery } from './settle-items';
import { activityOf, EMPTY_STATUS } from './status';
import type { Transport } from './transport';

interface OutboxOptions {
  database: DeviceDatabase;
  /** An outbox sees and sends only the items of this owner. */
  owner: string;
  clock: Clock;
  transport: Transport;
}

const PAGE_SIZE = 100;

/** While thousands drain, screens hear about it this often at most. */
const REPORT_EVERY_MS = 100;

const releasedBy: Partial<Record<ItemKind, ItemKind>> = { punch: 'photo', document: 'request' };

/** Keeps punches, requests and their files on the device until the server has answered for each. */
export class Outbox {
  readonly status = createStore(() => EMPTY_STATUS);

  private readonly options: OutboxOptions;
  private readonly lanes: Record<ItemKind, Lane>;
  private readonly afterTry = new Set<(item: OutboxItem) => void>();
  private reportTimer: ReturnType<typeof setTimeout> | undefined;
  private delivered = 0;
  private stopped = false;

  constructor(options: OutboxOptions) {
    this.options = options;
    // Browsers open six connections to a server, and uploads never take more than three of them.
    this.lanes = {
      punch: this.laneFor('punch', 4),
      photo: this.laneFor('photo', 2),
      request: this.laneFor('request', 1),
      document: this.laneFor('document', 1),
    };
  }

  /** Resolves once the punch is stored. Throws a `Refusal` for a repeat or a full outbox. */
  async addPunch(draft: QueuedPunch, photo?: FileContent | null): Promise<void> {
    const { database, owner } = this.options;
    const store = () => database.transaction((tx) => insertPunch(tx, owner, draft, photo));
    await store().catch(async (error: unknown) => {
      if (error instanceof Refusal) throw error;
      // On a full disk, copies of what the server has must not cost a punch that it has not.
      await forgetSentPhotos(database, 0);
      await store();
    });
    await this.report();
    this.lanes.punch.wake();
  }

  async addRequest(body: QueuedRequest, document?: Attachment | null): Promise<void> {
    const { database, owner, clock } = this.options;
    await database.transaction((tx) => insertRequest(tx, owner, clock.now(), body, document));
    await this.report();
    this.lanes[document ? 'document' : 'request'].wake();
  }

  find(id: string) {
    return findItem(this.options.database, this.options.owner, id);
  }

  list<Kind extends ItemKind>(kind: Kind, states: readonly ItemState[], limit = PAGE_SIZE) {
    return listItems(this.options.database, this.options.owner, kind, states, limit);
  }

  /** The item after its first try, or as it stands when `waitMs` have passed. */
  async outcomeOf(id: string, waitMs: number): Promise<OutboxItem | null> {
    await new Promise<void>((resolve) => {
      const finish = () => {
        clearTimeout(timer);
        this.afterTry.delete(listener);
        resolve();
      };
      const listener = (item: OutboxItem) => [item.id, item.recordId].includes(id) && finish();
      const timer = setTimeout(finish, waitMs);
      this.afterTry.add(listener);
      this.find(id).then((item) => item?.attempts !== 0 && finish(), finish);
    });
    return this.find(id);
  }

  /** Takes a refused item out of view. Nothing else can be removed. */
  async dismiss(id: string): Promise<void> {
    await dismissItem(this.options.database, this.options.owner, id);
    await this.report();
  }

  retryNow(): void {
    for (const lane of Object.values(this.lanes)) lane.wake();
  }

  /** For when the server answers some other call. What it found too busy keeps to its schedule. */
  retryUnreachable(): void {
    for (const lane of Object.values(this.lanes)) {
      if (!lane.sending && lane.failure === 'unreachable') lane.wake();
    }
  }

  /** Sends nothing more. What is queued stays for this owner's next session. */
  stop(): void {
    this.stopped = true;
    clearTimeout(this.reportTimer);
    for (const lane of Object.values(this.lanes)) lane.stop();
  }

  private laneFor(kind: ItemKind, concurrency: number) {
    const { database, owner, clock } = this.options;
    return new Lane({
      clock,
      concurrency,
      waitingAfter: (seq) => listItems(database, owner, kind, ['waiting'], PAGE_SIZE, seq),
      send: (item) => this.send(item),
      onChange: () => this.reportSoon(),
    });
  }

  private async send(item: OutboxItem) {
    const { database, clock, transport } = this.options;
    const content = item.recordId ? await readContent(database, item.id) : null;
    const delivery = await transport(item, content);
    // The next outbox of this owner may be running by now. It repeats the try and keeps the answer.
    if (this.stopped) return 'signed_out';
    await database.transaction((tx) => recordDelivery(tx, item, delivery, clock.now()));
    if (delivery.outcome === 'accepted') this.delivered += 1;
    this.reportSoon();

    const released = delivery.outcome === 'accepted' ? releasedBy[item.kind] : undefined;
    if (released) this.lanes[released].wake();
    if (released !== 'request') this.afterTry.forEach((listener) => listener(item));
    return delivery.outcome === 'failed' ? delivery.failure : null;
  }

  private reportSoon() {
    this.reportTimer ??= setTimeout(() => {
      this.reportTimer = undefined;
      void this.report();
    }, REPORT_EVERY_MS);
  }

  /** Never fails, since it runs after a punch is safely stored. */
  private async report() {
    const counts = await countItems(this.options.database, this.options.owner).catch(() => null);
    this.status.setState(({ revision, counted }) => ({
      ...counts,
      counted: counted || counts !== null,
      ...activityOf(Object.values(this.lanes)),
      delivered: this.delivered,
      revision: revision + 1,
    }));
  }
}

/** Starts with whatever this owner left unsent. */
export function createOutbox(options: OutboxOptions): Outbox {
  const outbox = new Outbox(options);
  outbox.retryNow();
  return outbox;
}
