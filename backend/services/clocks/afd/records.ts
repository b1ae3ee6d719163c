import { isUtf8 } from 'node:buffer';
import { SERIAL_DIGITS } from '@prumo/core/contracts/clocks/clocks';
import { addDays } from '@prumo/core/time/calendar';
import type { Instant, Zone } from '@prumo/core/time/units';
import { instantOf } from '@prumo/core/time/zone';
import { crc16ccitt, crc16kermit, crc16modbus } from 'crc';
import * as z from 'zod';

// Each line is told by its own shape, since real files lack their header or are several joined.
// Of each pair of shapes, the first is Portaria 671's. The second is 1510's, to which INMETRO 595 adds a checksum.

export type AfdRecord =
  | { type: 'header'; serial: string; employerId: string; reachesTo: Instant | null }
  /** `at` is null for a date or time that does not exist. */
  | { type: 'punch'; nsr: number; at: Instant | null; workerId: string; fromSoftware: boolean }
  | { type: 'worker'; workerId: string; name: string }
  | { type: 'trailer' | 'other' | 'damaged' };

const DATE_671 = String.raw`(?<year>\d{4})-(?<month>\d\d)-(?<day>\d\d)`;
const TIME_671 = String.raw`${DATE_671}T(?<hour>\d\d):(?<minute>\d\d):\d\d(?<offset>[+-]\d{4})`;
const TIME_1510 = String.raw`(?<day>\d\d)(?<month>\d\d)(?<year>\d{4})(?<hour>\d\d)(?<minute>\d\d)`;
/** Eleven digits are followed by a space, which an editor trims from the end of a line. */
const WORKER = String.raw`(?<worker>[\d ]\d{11}|\d{11}(?: |$))`;
const CHECKSUM = String.raw`(?<checksum>[\da-f]{4})?`;

const shapes = (...sources: string[]) => sources.map((source) => new RegExp(`^${source}$`, 'is'));

const PUNCH = shapes(
  String.raw`\d{9}3${TIME_671}${WORKER}${CHECKSUM}`,
  String.raw`\d{9}3${TIME_1510}${WORKER}${CHECKSUM}`,
  String.raw`\d{9}7${TIME_671}${WORKER}.{27}[\da-f]{64}`,
);

/** Saved as UTF-8, each accent of the employer's name moves the later columns, so they count from the end. */
const HEADER = shapes(
  String.raw`0{9}1[12](?<employer>.{14}).{160,320}?(?<serial>[\d ]{17})\d{4}-\d\d-\d\d(?<lastYear>\d{4})-(?<lastMonth>\d\d)-(?<lastDay>\d\d)${TIME_671}.*`,
  String.raw`0{9}1[12](?<employer>.{14}).{160,320}?(?<serial>\d[\d ]{16})\d{8}(?<lastDay>\d\d)(?<lastMonth>\d\d)(?<lastYear>\d{4})${TIME_1510}${CHECKSUM}`,
);

const WORKER_CHANGE = shapes(
  String.raw`\d{9}5${TIME_671}[IAE]${WORKER}(?<name>.{0,52}).*`,
  String.raw`\d{9}5${TIME_1510}[IAE]${WORKER}(?<name>.{0,52}).*`,
);

/** Records that tell nothing of hours, the signature, and the file's name, which some clocks append. */
const OTHER = shapes(
  String.raw`\d{9}[2456]\d{4}.{8,}`,
  String.raw`(?!\d{20})[\w+/=]{90,200}`,
  'ASSINATURA_DIGITAL.*',
  String.raw`AFD\w*\.txt`,
);

type Fields = Partial<Record<string, string>>;

function fieldsOf(text: string, kinds: RegExp[]): Fields | undefined {
  for (const shape of kinds) {
    const match = shape.exec(text);
    if (match) return match.groups ?? {};
  }
  return undefined;
}

function dateOf(year = '', month = '', day = '') {
  const date = `${year}-${month}-${day}`;
  return year >= '1900' && year < '3000' && z.regexes.date.test(date) ? date : null;
}

function instantIn({ year, month, day, hour = '', minute = '', offset }: Fields, zone: Zone) {
  const date = dateOf(year, month, day);
  if (!date || hour > '23' || minute > '59' || Math.abs(Number(offset)) > 1400) return null;
  const ownZone = offset && `${offset.slice(0, 3)}:${offset.slice(3)}`;
  return instantOf(date, `${hour}:${minute}`, ownZone ?? zone);
}

/** A file holds nothing from after it was made, nor from after the last date that was asked for. */
function reachOf(header: Fields, zone: Zone) {
  const madeAt = instantIn(header, zone);
  const lastDate = dateOf(header.lastYear, header.lastMonth, header.lastDay);
  if (madeAt === null || lastDate === null) return null;
  return Math.min(madeAt, instantOf(addDays(lastDate, 1), '00:00', zone));
}

export const paddedSerial = (serial: string) => serial.trim().padStart(SERIAL_DIGITS, '0');

const workerIdOf = ({ worker = '' }: Fields) => worker.trim().padStart(12, '0');

function nameOf({ name = '' }: Fields) {
  const bytes = Buffer.from(name, 'latin1');
  return bytes.toString(isUtf8(bytes) ? 'utf8' : 'latin1').trim();
}

/** `text` has one character for each byte. Times without an offset are the company's. */
export function parseRecord(text: string, zone: Zone): AfdRecord {
  const punch = fieldsOf(text, PUNCH);
  if (punch) {
    const [nsr, at] = [Number(text.slice(0, 9)), instantIn(punch, zone)];
    return { type: 'punch', nsr, at, workerId: workerIdOf(punch), fromSoftware: text[9] === '7' };
  }
  const worker = fieldsOf(text, WORKER_CHANGE);
  if (worker) return { type: 'worker', workerId: workerIdOf(worker), name: nameOf(worker) };
  const header = fieldsOf(text, HEADER);
  if (header) {
    const { serial = '', employer = '' } = header;
    const reachesTo = reachOf(header, zone);
    return { type: 'header', serial: paddedSerial(serial), employerId: employer.trim(), reachesTo };
  }
  if (/^9{9}\d+$/.test(text)) return { type: 'trailer' };
  return { type: fieldsOf(text, OTHER) ? 'other' : 'damaged' };
}

/** The rules name CRC-16 but not which one, and makers differ. */
const checksums = [crc16ccitt, crc16modbus, crc16kermit];

/** Of a punch's line. One with no checksum has no wrong one. */
export function hasWrongChecksum(text: string) {
  const checksum = fieldsOf(text, PUNCH)?.checksum;
  if (!checksum) return false;
  const bytes = Buffer.from(text.slice(0, -checksum.length), 'latin1');
  return !checksums.some((crc) => crc(bytes) === parseInt(checksum, 16));
}
