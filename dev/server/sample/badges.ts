import { cast } from './cast';

export const sampleBadges = Object.values(cast).map(({ name }, index) => ({
  name,
  ...badgeOfCastMember(index),
}));

export function badgeOfCastMember(index: number) {
  return { registration: String(101 + index), nfcTagId: `04A1B2C3${101 + index}0` };
}
