import { IDEMPOTENCY_HEADER, withdrawCall } from '@prumo/core/contracts/repeats/repeats';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { randomUUID } from 'expo-crypto';
import { call } from './client';
import { ApiRefusal, LostReply, Unreachable } from './errors';

export type KeyedWork<Input, Result> = (
  input: Input,
  config: { headers: Record<string, string> },
) => Promise<Result>;

/** The key has no answer to give, now or later. */
const endsKey = (error: unknown) =>
  error instanceof ApiRefusal &&
  ['outcome_unknown', 'key_reused', 'not_signed_in'].includes(error.code);

/** One control's sender. Until it succeeds, the same input goes out under the same key. */
export function createRepeatable() {
  let open: { input: unknown; key: string } | undefined;

  function close(key: string) {
    if (open?.key === key) open = undefined;
  }

  async function withdraw(key: string) {
    if (open?.key !== key) return false;
    try {
      const { tookEffect } = await call(withdrawCall, { body: { key } });
      if (!tookEffect) close(key);
      return tookEffect;
    } catch (error) {
      throw failureOf(key, error);
    }
  }

  function failureOf(key: string, error: unknown): unknown {
    if (endsKey(error)) close(key);
    return error instanceof Unreachable ? new LostReply(() => withdraw(key)) : error;
  }

  return async <Input, Result>(work: KeyedWork<Input, Result>, input: Input): Promise<Result> => {
    if (!open || !isEqual(open.input, input)) open = { input, key: randomUUID() };
    const { key } = open;
    try {
      const result = await work(input, { headers: { [IDEMPOTENCY_HEADER]: key } });
      close(key);
      return result;
    } catch (error) {
      throw failureOf(key, error);
    }
  };
}
