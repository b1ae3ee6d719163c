import { Refusal } from '@prumo/core/contracts/refusal';
import { isoOf } from '@prumo/core/time/zone';
import { sql } from 'drizzle-orm';
import type { Context } from '../context';

export async function checkHealth({ punchDb }: Context) {
  await punchDb.execute(sql`select`).catch(() => {
    throw new Refusal('not_ready');
  });
  return { status: 'ready' } as const;
}

export const describeServer = ({ clock, settings }: Context) => ({
  now: isoOf(clock.now()),
  signUpOpen: settings.SIGN_UP,
  mapboxToken: settings.MAPBOX_TOKEN ?? null,
});
