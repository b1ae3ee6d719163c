import { isoOf } from '@prumo/core/time/zone';
import { isSignUpOpen } from '../auth/sign-up-open';
import type { Context } from '../context';

export const describeServer = async (context: Context) => ({
  signUpOpen: await isSignUpOpen(context),
  now: isoOf(context.clock.now()),
  mapboxToken: context.settings.MAPBOX_TOKEN ?? null,
});
