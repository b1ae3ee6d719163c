import type { AuditCheck, LedgerBreak } from '@prumo/core/contracts/inspection/compliance';
import { chainInput, fiscalChainInput, fiscalRecordOf } from '@prumo/core/rules/punches/chains';
import type { Instant, Zone } from '@prumo/core/time/units';
import { partsOfFiscalRecord } from '../layouts/fiscal-record';
import type { LedgerHead } from '../../ledger/chain';
import { sha256 } from '../../secrets';

export interface AuditedPunch {
  id: string;
  sequence: number;
  nsr: number | null;
  employeeId: string;
  at: Instant;
  receivedAt: Instant;
  source: string;
  method: string;
  offline: boolean;
  hash: string;
  fiscalRecord: string | null;
  fiscalHash: string | null;
}

export interface Finding extends Pick<LedgerBreak, 'check' | 'fault' | 'nsr' | 'sequence'> {
  punch?: AuditedPunch;
  /** The NSR at or just after it, which puts findings in ledger order. */
  place: number;
}

/** Whether a CPF is, or once was, an employee's. */
export type HeldCpf = (employeeId: string, cpf: string) => boolean;

function matchesItsRecord(punch: AuditedPunch, zone: Zone, heldCpf: HeldCpf): boolean {
  const { nsr, fiscalRecord, source, at, receivedAt, offline } = punch;
  if (punch.method === 'correction') return source === 'manual' && nsr === null && !fiscalRecord;
  if (source === 'manual' || nsr === null || fiscalRecord === null) return false;
  const { cpf, fromBrowser } = partsOfFiscalRecord(fiscalRecord);
  const personalDevice = fromBrowser ? 'browser' : 'app';
  const collector = source === 'terminal' ? source : personalDevice;
  return (
    heldCpf(punch.employeeId, cpf) &&
    fiscalRecord === fiscalRecordOf({ nsr, at, receivedAt, offline, cpf, collector }, zone)
  );
}

/** Follows a company's punches in order, and keeps the first break of each check. */
export function startChainWalk(zone: Zone, heldCpf: HeldCpf) {
  const findings = new Map<AuditCheck, Finding>();
  const reached: LedgerHead = { sequence: 0, nsr: 0, hash: '', fiscalHash: '' };
  let last: AuditedPunch | undefined;

  function note(check: AuditCheck, fault: Finding['fault'], place: number, punch?: AuditedPunch) {
    const { nsr = null, sequence = reached.sequence + 1 } = punch ?? {};
    if (!findings.has(check)) findings.set(check, { check, fault, place, punch, nsr, sequence });
  }

  return {
    visit(punch: AuditedPunch) {
      const place = punch.nsr ?? reached.nsr + 1;
      const followsGap = punch.sequence !== reached.sequence + 1;
      // The punch after a gap cannot link up, through no fault of its own.
      const noteBadLink = (check: AuditCheck) =>
        followsGap ? note(check, 'missing', place) : note(check, 'altered', place, punch);

      if (followsGap || punch.hash !== sha256(chainInput(reached.hash, punch)))
        noteBadLink('hash_chain');
      if (!matchesItsRecord(punch, zone, heldCpf)) note('fiscal_records', 'altered', place, punch);
      if (punch.fiscalRecord !== null) {
        const fiscalHash = sha256(fiscalChainInput(reached.fiscalHash, punch.fiscalRecord));
        if (punch.fiscalHash !== fiscalHash) noteBadLink('fiscal_chain');
        reached.fiscalHash = fiscalHash;
      }
      reached.sequence = punch.sequence;
      reached.nsr = punch.nsr ?? reached.nsr;
      reached.hash = punch.hash;
      last = punch;
    },

    /** A chain that was cut short, or rewritten to its end, no longer arrives at the head. */
    finish(head: LedgerHead): Finding[] {
      const noteBadEnd = (check: AuditCheck) =>
        reached.sequence < head.sequence
          ? note(check, 'tail_cut', head.nsr + 1)
          : note(check, 'altered', head.nsr + 1, last);
      if (reached.hash !== head.hash) noteBadEnd('hash_chain');
      if (reached.fiscalHash !== head.fiscalHash) noteBadEnd('fiscal_chain');
      return [...findings.values()];
    },
  };
}
