/**
 * Such a punch is recorded, but counts only once a manager accepts it. A terminal's drifted punch
 * counts at once, since a long outage is ordinary there.
 */
export const HELD_PUNCH = { source: 'app', event: 'clock_drift' } as const;

export const needsAcceptance = (punch: { source: string; events: readonly string[] }) =>
  punch.source === HELD_PUNCH.source && punch.events.includes(HELD_PUNCH.event);
