import { randomUUID } from 'node:crypto';
import { afterEach, beforeEach, vi } from 'vitest';
import { openTestDatabase } from '../storage/database.fixtures';
import { createOutbox } from './outbox';

export const JPEG = { base64: '/9j/4AAQ', contentType: 'image/jpeg' };

export const accepted = () => ({ outcome: 'accepted', answer: { nsr: 7 } });
export const failed = (failure = 'unreachable') => ({
  outcome: 'failed',
  failure,
  detail: failure,
});
export const refused = (code) => ({ outcome: 'refused', refusal: { code, message: code } });

export const punchAt = (time, details = {}) => ({
  id: randomUUID(),
  at: `2027-03-01T${time}-03:00`,
  method: 'qr',
  employeeId: 'ana',
  ...details,
});

export function runOnFakeTime() {
  beforeEach(() => void vi.useFakeTimers({ now: Date.parse('2027-03-01T18:00:00-03:00') }));
  afterEach(() => void vi.useRealTimers());
}

export const wait = (seconds) => vi.advanceTimersByTimeAsync(seconds * 1000);

/** An outbox whose server answers what `line.answer` returns. `line.tries` lists what was sent. */
export async function outboxOn(answer, { database = undefined, owner = 'ana@bakery' } = {}) {
  database ??= await openTestDatabase();
  const line = { answer, tries: [] };
  const outbox = createOutbox({
    database,
    owner,
    clock: Date,
    async transport(item, content) {
      line.tries.push({ id: item.id, kind: item.kind, content, sentAt: Date.now() });
      return line.answer(item);
    },
  });
  await wait(0);
  return { outbox, line, database };
}
