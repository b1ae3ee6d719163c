import type { PunchDraft } from '@prumo/core/contracts/punches/punches';
import { Refusal } from '@prumo/core/contracts/refusal';
import { withChanges } from '@prumo/core/rules/hours/settle-days';
import type { Timesheet } from '@prumo/core/rules/hours/timesheet';
import { admitPunch, sawClockJump, type Admission } from '@prumo/core/rules/punches/admission';
import { areDuplicates } from '@prumo/core/rules/punches/timing';
import { workdayRulesAt, type WorkdayRules } from '@prumo/core/rules/punches/workday-rules';
import { needsAcceptance } from '@prumo/core/rules/punches/counting';
import type { PunchRow } from '../hours/punch-view';
import type { Arrival } from './arrival';
import type { PunchFacts } from './batch-statements';
import { linkPunch, numberPunch, type LedgerHead } from './chain';
import type { Findings } from './findings';
import { originColumns } from './origin';

export type NewPunch = PunchRow & { hasEmail: boolean };

export type Outcome = NewPunch | Refusal | 'known';

function evidenceOf(draft: PunchDraft, { site, distanceM }: Admission) {
  const { lat = null, lng = null, accuracyM = null, address = null, photoFileId = null } = draft;
  if (lat === null && photoFileId === null) return null;
  return { punchId: draft.id, lat, lng, accuracyM, address, photoFileId, site, distanceM };
}

function appendToChain(
  head: LedgerHead,
  arrival: Arrival,
  facts: PunchFacts,
  admission: Admission,
): NewPunch {
  const { actor, origin, draft, employeeId, at } = arrival;
  const { events } = admission;
  const { source } = origin;
  const collector = source === 'app' && draft.fromBrowser ? 'browser' : source;
  const offline = events.includes('offline');
  return {
    punch: {
      id: draft.id,
      companyId: actor.companyId,
      employeeId,
      at: new Date(at),
      receivedAt: new Date(actor.now),
      method: draft.method,
      events,
      clockJumped: sawClockJump(draft),
      lostReceipts: arrival.lostReceipts.length > 0 ? arrival.lostReceipts : null,
      ...originColumns(origin),
      ...linkPunch(head, { employeeId, at, method: draft.method }),
      ...numberPunch(
        head,
        { at, receivedAt: actor.now, cpf: facts.cpf, collector, offline },
        actor.zone,
      ),
    },
    evidence: evidenceOf(draft, admission),
    employeeName: facts.employeeName,
    annulmentReason: null,
    counted: !needsAcceptance({ source, events }),
    hasPhoto: facts.hasPhoto,
    hasEmail: facts.hasEmail,
    events: draft.photoFileId && !facts.hasPhoto ? [...events, 'no_photo'] : events,
  };
}

/** `earlier` are the person's punches that this batch has entered. */
function rulesFor(
  { at }: Arrival,
  { sites, parameters }: PunchFacts,
  timesheet: Timesheet | undefined,
  earlier: Arrival[],
): WorkdayRules {
  if (!timesheet) return { employmentEndsAt: null, sites, parameters };
  const addPunches = earlier.map((other) => ({ id: other.draft.id, at: other.at }));
  return workdayRulesAt(withChanges(timesheet, { addPunches }), at);
}

/** Answers each arrival in turn, so that the rules also hold between punches of one batch. */
export function decideBatch(head: LedgerHead, arrivals: Arrival[], findings: Findings): Outcome[] {
  const entered: Arrival[] = [];

  return arrivals.map((arrival, index) => {
    const { actor, origin, draft, employeeId, at } = arrival;
    const facts = findings.facts.get(index);
    if (!facts) return new Refusal('access_denied');
    // Before any rule, or a retry after a lost reply would be refused as its own duplicate.
    if (facts.known || entered.some((other) => other.draft.id === draft.id)) return 'known';

    const [lost] = arrival.lostReceipts;
    const earlier = entered.filter((other) => other.employeeId === employeeId);
    const admission = admitPunch(draft, {
      source: origin.source,
      // The server's loss must not make a punch late, nor fence out one that it once let in.
      receivedAt: lost?.receivedAt ?? actor.now,
      fenceIsNewer: lost !== undefined || findings.olderThanFence.has(draft.id),
      hasOutdatedIdentification: facts.hasOutdatedIdentification,
      hasNeighbour: facts.hasNeighbour || earlier.some((other) => areDuplicates(other.at, at)),
      ...rulesFor(arrival, facts, findings.timesheets.get(employeeId), earlier),
    });
    if (admission instanceof Refusal) return admission;
    entered.push(arrival);
    return appendToChain(head, arrival, facts, admission);
  });
}
