import type { Employer } from '@prumo/core/contracts/company/employer';
import { partsOfFiscalRecord } from '@prumo/core/rules/punches/chains';
import { taxIdOf } from '@prumo/core/rules/tax-ids';
import { dayFirst } from '@prumo/core/time/calendar';
import type { Instant, LocalDate, Zone } from '@prumo/core/time/units';
import { localDateOf, localTimeOf } from '@prumo/core/time/zone';
import { deburr } from 'es-toolkit/string/deburr';
import { trailerOf, type AfdLayout } from './afd';
import { changeLetters, digits, hhmm, latin1Text, padded, taxIdKind } from './fields';

/** Software has no serial number. */
const NO_SERIAL = '9'.repeat(17);

const ddmmyyyy = (date: LocalDate) => dayFirst(date).replaceAll('/', '');

const dateAndTime = (instant: Instant, zone: Zone) =>
  ddmmyyyy(localDateOf(instant, zone)) + hhmm(localTimeOf(instant, zone));

/** Readers of this layout guess its encoding, and some fail on any byte outside ASCII. */
const plain = (text: string, width: number) =>
  padded(deburr(latin1Text(text).normalize('NFKD')).replace(/[^ -~]/g, '?'), width);

/** The CNO took the place of the CEI, and has its length. A CAEPF does not fit. */
const employerFields = ({ name, ...ids }: Employer) =>
  taxIdKind(taxIdOf(ids)) + digits(taxIdOf(ids), 14) + digits(ids.cno ?? 0, 12) + plain(name, 150);

/** Portaria 671, art. 96 §2: a worker with no PIS is written as 9 and the CPF. */
const workerId = (pis: string | null, cpf: string) => (pis ? `0${pis}` : `9${cpf}`);

/** The AFD of Portaria 1510, which older payroll software still reads. */
export const afd1510: AfdLayout = {
  filename: ({ employer, from, to }) => `AFD1510_${taxIdOf(employer)}_${from}_${to}.txt`,

  header: ({ employer, from, to, madeAt, zone }) =>
    [
      '0000000001',
      employerFields(employer),
      NO_SERIAL,
      ddmmyyyy(from),
      ddmmyyyy(to),
      dateAndTime(madeAt, zone),
    ].join(''),

  change({ nsr, recordedAt, content }, zone) {
    if (content.type === 'service') return null;
    const start = (type: string) => digits(nsr, 9) + type + dateAndTime(recordedAt.getTime(), zone);
    if (content.type === 'employer') {
      return start('2') + employerFields(content) + plain(content.address, 100);
    }
    const { change, pis, cpf, name } = content;
    return start('5') + changeLetters[change] + workerId(pis, cpf) + plain(name, 52);
  },

  punch({ nsr, fiscalRecord }, pis) {
    const { date, time, cpf } = partsOfFiscalRecord(fiscalRecord);
    return `${digits(nsr, 9)}3${ddmmyyyy(date)}${hhmm(time)}${workerId(pis, cpf)}`;
  },

  ending({ employer, employee, punch }) {
    const types2To5 = [employer, punch, 0, employee];
    return [trailerOf(types2To5)];
  },
};
