import { MOST_BREAKS, type AuditCheck } from '@prumo/core/contracts/inspection/compliance';
import { chainInput, fiscalChainInput } from '@prumo/core/rules/punches/chains';
import type { Zone } from '@prumo/core/time/units';
import type { LedgerHead } from '../../ledger/chain';
import { matchesItsRecord, type HashedPunch, type HeldCpf } from '../../ledger/verify';
import { sha256 } from '../../secrets';
import type { Finding, PlacedFinding } from './findings';

/**
 * After a bad link there is no telling whether the record or its hash was changed. The next link may
 * follow from either, so that one altered punch does not accuse all those after it.
 */
function startChain() {
  let ends = [''];
  return {
    endsIn: (hash: string) => ends.includes(hash),
    extend(stored: string | null, inputAfter: (previous: string) => string) {
      const expected = ends.map((end) => sha256(inputAfter(end)));
      const holds = stored !== null && expected.includes(stored);
      ends = holds ? [stored] : [stored ?? '', ...expected.slice(0, 1)];
      return holds;
    },
  };
}

/** Follows a company's punches in order. */
export function startChainWalk(zone: Zone, heldCpf: HeldCpf) {
  const findings: PlacedFinding[] = [];
  const [chain, fiscalChain] = [startChain(), startChain()];
  const reached = { sequence: 0, nsr: 0 };
  let last: HashedPunch | undefined;

  function note(check: AuditCheck, fault: Finding['fault'], place: number, punch?: HashedPunch) {
    if (findings.length > MOST_BREAKS) return;
    const { id = null, nsr = null, sequence = reached.sequence + 1, employeeId, at } = punch ?? {};
    findings.push({ check, fault, place, punchId: id, nsr, sequence, employeeId, at });
  }

  return {
    visit(punch: HashedPunch) {
      const { fiscalRecord } = punch;
      const place = punch.nsr ?? reached.nsr + 1;
      const followsGap = punch.sequence !== reached.sequence + 1;
      // The punch after a gap cannot link up, through no fault of its own.
      const noteBadLink = (check: AuditCheck) =>
        followsGap ? note(check, 'missing', place) : note(check, 'altered', place, punch);

      if (!chain.extend(punch.hash, (previous) => chainInput(previous, punch)) || followsGap)
        noteBadLink('hash_chain');
      if (!matchesItsRecord(punch, zone, heldCpf)) note('fiscal_records', 'altered', place, punch);
      if (
        fiscalRecord !== null &&
        !fiscalChain.extend(punch.fiscalHash, (previous) =>
          fiscalChainInput(previous, fiscalRecord),
        )
      )
        noteBadLink('fiscal_chain');
      reached.sequence = punch.sequence;
      reached.nsr = punch.nsr ?? reached.nsr;
      last = punch;
    },

    /** A chain that was cut short, or rewritten to its end, no longer arrives at the head. */
    finish(head: LedgerHead): PlacedFinding[] {
      const noteBadEnd = (check: AuditCheck) =>
        reached.sequence < head.sequence
          ? note(check, 'tail_cut', head.nsr + 1)
          : note(check, 'altered', head.nsr + 1, last);
      if (!chain.endsIn(head.hash)) noteBadEnd('hash_chain');
      if (!fiscalChain.endsIn(head.fiscalHash)) noteBadEnd('fiscal_chain');
      return findings;
    },
  };
}
