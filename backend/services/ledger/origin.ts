/** Where a punch came from, with what only punches from there have. */
export type PunchOrigin =
  | { source: 'app'; accountId: string }
  | { source: 'terminal'; terminalId: string; nsrCounter: number | null }
  | { source: 'manual'; accountId: string; reason: string; requestId: string }
  | { source: 'clock'; clockId: string; clockSerial: string; clockNsr: number };

/** The origins whose punches take an NSR of ours. */
export type DeviceOrigin = Extract<PunchOrigin, { source: 'app' | 'terminal' }>;

/** With every key of an origin, since adding one to a spread object is slow. */
const UNUSED = {
  source: null,
  accountId: null,
  terminalId: null,
  nsrCounter: null,
  clockId: null,
  clockSerial: null,
  clockNsr: null,
  reason: null,
  requestId: null,
};

export const originColumns = (origin: PunchOrigin) => ({ ...UNUSED, ...origin });
