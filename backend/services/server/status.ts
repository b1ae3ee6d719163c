import { isoOf } from '@prumo/core/time/zone';
import type { Context } from '../context';

export const describeServer = ({ clock, settings }: Context) => ({
  now: isoOf(clock.now()),
  signUpOpen: settings.SIGN_UP,
  mapboxToken: settings.MAPBOX_TOKEN ?? null,
});
