import { MINUTE_MS, SECOND_MS, type Clock, type Instant } from '@prumo/core/time/units';
import type { OutboxItem } from './items';
import type { SendFailure } from './transport';

const FIRST_RETRIES_MS = [30 * SECOND_MS, 2 * MINUTE_MS, 10 * MINUTE_MS];
const LATER_RETRIES_MS = 30 * MINUTE_MS;

/** This many tries in a row without a verdict mean that the rest would fail too. */
const FAILURES_THAT_END_A_PASS = 3;

interface LaneOptions {
  clock: Clock;
  concurrency: number;
  /** The next few waiting items, oldest first. */
  waitingAfter(seq: number): Promise<OutboxItem[]>;
  /** Null once the server has given its verdict. */
  send(item: OutboxItem): Promise<SendFailure | null>;
  onChange(): void;
}

/** One person's punches go one after another, so that their NSRs follow their times. */
function runsOf(items: OutboxItem[]) {
  const runs = new Map<string, OutboxItem[]>();
  for (const item of items) {
    const key = item.kind === 'punch' ? item.payload.employeeId : item.id;
    runs.set(key, [...(runs.get(key) ?? []), item]);
  }
  return runs.values();
}

/**
 * Sends one kind of item. A pass walks the queue from its head, a page at a time, and steps over
 * what fails, so that no item can block those behind it. A pass that leaves any is repeated later.
 */
export class Lane {
  sending = false;
  failure: SendFailure | null = null;
  nextTryAt: Instant | null = null;

  private stopped = false;
  private wokenMeanwhile = false;
  private failedPasses = 0;
  private failuresInARow = 0;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private readonly options: LaneOptions;

  constructor(options: LaneOptions) {
    this.options = options;
  }

  /** Tries at once, and starts the schedule of retries again. */
  wake(): void {
    this.failedPasses = 0;
    if (this.sending) this.wokenMeanwhile = true;
    else if (!this.stopped) void this.drain();
  }

  stop(): void {
    this.stopped = true;
    clearTimeout(this.timer);
  }

  private get halted() {
    return this.stopped || this.failuresInARow >= FAILURES_THAT_END_A_PASS;
  }

  private async drain() {
    clearTimeout(this.timer);
    this.nextTryAt = null;
    this.sending = true;
    this.options.onChange();
    do {
      this.wokenMeanwhile = false;
      this.failure = await this.pass().catch(asFailure);
    } while (this.wokenMeanwhile && !this.stopped);
    this.sending = false;
    if (this.stopped) return;
    if (this.failure) this.retryLater();
    this.options.onChange();
  }

  private retryLater() {
    const delay = FIRST_RETRIES_MS[this.failedPasses++] ?? LATER_RETRIES_MS;
    this.nextTryAt = this.options.clock.now() + delay;
    this.timer = setTimeout(() => void this.drain(), delay);
  }

  private async pass(): Promise<SendFailure | null> {
    let failure: SendFailure | null = null;
    this.failuresInARow = 0;
    for (let seq = 0; !this.halted;) {
      const page = await this.options.waitingAfter(seq);
      const last = page.at(-1);
      if (!last) break;
      seq = last.seq;
      const runs = runsOf(page);
      const sendRuns = async () => {
        for (const run of runs) failure = (await this.sendInOrder(run)) ?? failure;
      };
      await Promise.all(Array.from({ length: this.options.concurrency }, sendRuns));
    }
    return failure;
  }

  private async sendInOrder(run: OutboxItem[]): Promise<SendFailure | null> {
    let lastFailure: SendFailure | null = null;
    for (const item of run) {
      if (this.halted) break;
      const failure = await this.options.send(item).catch(asFailure);
      this.failure = failure;
      if (failure === null) this.failuresInARow = this.failedPasses = 0;
      else if (failure !== 'server_error') this.failuresInARow += 1;
      lastFailure = failure ?? lastFailure;
    }
    return lastFailure;
  }
}

/** A full disk, say. The item is still queued, and sending it again is harmless. */
function asFailure(error: unknown): SendFailure {
  console.error('The outbox could not use its storage', error);
  return 'device_error';
}
