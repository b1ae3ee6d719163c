import type { Context } from '../context';
import { signFor } from '../secrets';

/** Of base64url: a UUID, or 132 bits of the seal. */
const PART_LENGTH = 22;

interface SealedPunch {
  punchId: string;
  employeeId: string;
  nsr: number;
  at: Date;
  fiscalHash: string;
}

/**
 * The punch's id, which its device chose and so is no secret, then a seal that only this server
 * can make. The seal covers what the receipt attests, so a row altered later no longer matches.
 */
export function checkCodeOf(context: Context, punch: SealedPunch): string {
  const { punchId, employeeId, nsr, at, fiscalHash } = punch;
  const attested = [punchId, employeeId, nsr, at.getTime(), fiscalHash].join(' ');
  const id = Buffer.from(punchId.replaceAll('-', ''), 'hex').toString('base64url');
  return id + signFor(context, 'receipt check', attested).slice(0, PART_LENGTH);
}

export const punchIdIn = (code: string): string | undefined =>
  code.length === 2 * PART_LENGTH && /^[\w-]+$/.test(code)
    ? Buffer.from(code.slice(0, PART_LENGTH), 'base64url').toString('hex')
    : undefined;
