/** Part-timers (CLT art. 58-A) and apprentices (art. 432) have no time bank. */
export const regimes = ['standard', 'part_time', 'apprentice'] as const;
export type Regime = (typeof regimes)[number];

export const sexes = ['female', 'male'] as const;
export type Sex = (typeof sexes)[number];
