import type { Employer } from '@prumo/core/contracts/company/employer';
import { fiscalDateTime } from '@prumo/core/rules/punches/chains';
import { taxIdOf } from '@prumo/core/rules/tax-ids';
import type { Zone } from '@prumo/core/time/units';
import { crc16kermit } from 'crc';
import type { ledgerRecords } from '../../../models/ledger';
import { blank, changeLetters, digits, padded, SIGNATURE_LINE, taxIdKind } from './fields';
import type { FileFacts } from './fields';

export type RecordedChange = Omit<typeof ledgerRecords.$inferSelect, 'companyId'>;

export type RecordedPunch = {
  nsr: number;
  fiscalRecord: string;
  fiscalHash: string;
};

export type RecordCounts = Record<'employer' | 'employee' | 'service' | 'punch', number>;

export interface AfdLayout {
  filename(facts: FileFacts): string;
  header(facts: FileFacts): string;
  /** Null where the layout has no such record. */
  change(change: RecordedChange, zone: Zone): string | null;
  punch(punch: RecordedPunch, pis: string | null): string;
  ending(counts: RecordCounts): string[];
}

export const crcOf = (text: string): string =>
  digits(crc16kermit(Buffer.from(text, 'latin1')).toString(16).toUpperCase(), 4);

const withCrc = (...fields: string[]) => fields.join('') + crcOf(fields.join(''));

const employerFields = (employer: Employer) =>
  taxIdKind(taxIdOf(employer)) +
  padded(taxIdOf(employer), 14) +
  padded(employer.caepf ?? employer.cno ?? '', 14) +
  padded(employer.name, 150);

/** Layout 004 of Portaria 671, as a REP-P writes it. */
export const afd: AfdLayout = {
  filename: ({ inpiNumber, employer }) => `AFD${inpiNumber}${taxIdOf(employer)}REP_P.txt`,

  header: ({ employer, inpiNumber, from, to, madeAt, zone, developer }) =>
    withCrc(
      '0000000001',
      employerFields(employer),
      padded(inpiNumber, 17),
      from,
      to,
      fiscalDateTime(madeAt, zone),
      '004',
      taxIdKind(developer.taxId),
      padded(developer.taxId, 14),
      blank(30), // A hardware clock's model
    ),

  change({ nsr, recordedAt, authorCpf, content }, zone) {
    const start = (type: string) =>
      digits(nsr, 9) + type + fiscalDateTime(recordedAt.getTime(), zone);
    if (content.type === 'service') return start('6') + (content.available ? '07' : '08');
    if (content.type === 'employer') {
      return withCrc(
        start('2'),
        padded(authorCpf, 14),
        employerFields(content),
        padded(content.address, 100),
      );
    }
    return withCrc(
      start('5'),
      changeLetters[content.change],
      digits(content.cpf, 12),
      padded(content.name, 52),
      blank(4), // Other identifying data
      authorCpf,
    );
  },

  punch: ({ fiscalRecord, fiscalHash }) => fiscalRecord + fiscalHash,

  ending({ employer, employee, service, punch }) {
    const types2To7 = [employer, 0, 0, employee, service, punch];
    return [trailerOf(types2To7), SIGNATURE_LINE];
  },
};

export const trailerOf = (counts: number[]): string =>
  `999999999${counts.map((count) => digits(count, 9)).join('')}9`;

/** Leaving people out breaks the NSR run and the chain, so it must not pass for the real file. */
export const afdExtract: AfdLayout = {
  ...afd,
  filename: ({ employer, from, to }) => `EXTRATO_AFD_${taxIdOf(employer)}_${from}_${to}.txt`,
};
