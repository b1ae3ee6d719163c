import type { Instant, Zone } from '../../time/units';
import { fixedOffsetAt, isoOf, localDateOf, localTimeOf } from '../../time/zone';

/** What is hashed for a punch's `hash`. A company's chain starts from the empty string. */
export const chainInput = (
  previousHash: string,
  punch: { employeeId: string; at: Instant; method: string },
): string => previousHash + punch.employeeId + isoOf(punch.at) + punch.method;

/** The inspection files' `DH`: local time, seconds always zero, no colon in the offset. */
export const fiscalDateTime = (instant: Instant, zone: Zone): string =>
  `${localDateOf(instant, zone)}T${localTimeOf(instant, zone)}:00` +
  fixedOffsetAt(instant, zone).replace(':', '');

export const formatNsr = (nsr: number): string => String(nsr).padStart(9, '0');

const collectorCodes = { app: '01', browser: '02', terminal: '04' };

export interface FiscalPunch {
  nsr: number;
  at: Instant;
  receivedAt: Instant;
  cpf: string;
  collector: keyof typeof collectorCodes;
  offline: boolean;
}

/** Positions 1–73 of the AFD's type 7 record (Portaria 671). */
export const fiscalRecordOf = (punch: FiscalPunch, zone: Zone): string =>
  formatNsr(punch.nsr) +
  '7' +
  fiscalDateTime(punch.at, zone) +
  punch.cpf.padStart(12, '0') +
  fiscalDateTime(punch.receivedAt, zone) +
  collectorCodes[punch.collector] +
  (punch.offline ? '1' : '0');

/** Reads back the fields of a stored type 7 record that its row does not hold as such. */
export const partsOfFiscalRecord = (record: string) => ({
  date: record.slice(10, 20),
  time: record.slice(21, 26),
  cpf: record.slice(35, 46),
  fromBrowser: record.slice(70, 72) === collectorCodes.browser,
});

/** What is hashed for a punch's `fiscalHash`. Corrections are not in this chain. */
export const fiscalChainInput = (previousHash: string, fiscalRecord: string): string =>
  fiscalRecord + previousHash;
