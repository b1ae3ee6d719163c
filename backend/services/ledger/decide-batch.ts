import type { PunchDraft } from '@prumo/core/contracts/punches/punches';
import { Refusal } from '@prumo/core/contracts/refusal';
import { admitPunch, type Admission } from '@prumo/core/rules/punches/admission';
import { siteOf } from '@prumo/core/rules/punches/geofence';
import { areDuplicates, endOfLastDay } from '@prumo/core/rules/punches/timing';
import type { Instant } from '@prumo/core/time/units';
import type { Caller } from '../actor';
import type { PunchRow } from '../hours/punch-view';
import type { PunchFacts } from './batch-statements';
import { linkPunch, numberPunch, type LedgerHead } from './chain';
import { originColumns, type DeviceOrigin } from './origin';

export interface Arrival {
  actor: Caller;
  origin: DeviceOrigin;
  draft: PunchDraft;
  employeeId: string;
  at: Instant;
}

export type NewPunch = PunchRow & { hasEmail: boolean };

export type Outcome = NewPunch | Refusal | 'known';

function evidenceOf(draft: PunchDraft, facts: PunchFacts, { distanceM }: Admission) {
  const { lat = null, lng = null, accuracyM = null, address = null, photoFileId = null } = draft;
  if (lat === null && photoFileId === null) return null;
  const site = distanceM === null ? null : siteOf(facts.shift);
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
      ...originColumns(origin),
      ...linkPunch(head, { employeeId, at, method: draft.method }),
      ...numberPunch(
        head,
        { at, receivedAt: actor.now, cpf: facts.cpf, collector, offline },
        actor.zone,
      ),
    },
    evidence: evidenceOf(draft, facts, admission),
    employeeName: facts.employeeName,
    annulmentReason: null,
    counted: source === 'terminal' || !events.includes('clock_drift'),
    hasPhoto: facts.hasPhoto,
    hasEmail: facts.hasEmail,
    events: draft.photoFileId && !facts.hasPhoto ? [...events, 'no_photo'] : events,
  };
}

/** Answers each arrival in turn, so that the rules also hold between punches of one batch. */
export function decideBatch(head: LedgerHead, arrivals: Arrival[], found: PunchFacts[]): Outcome[] {
  const factsByIndex = new Map(found.map((facts) => [facts.index, facts]));
  const entered: Arrival[] = [];

  return arrivals.map((arrival, index) => {
    const { actor, origin, draft, employeeId, at } = arrival;
    const facts = factsByIndex.get(index);
    if (!facts) return new Refusal('access_denied');
    // Before any rule, or a retry after a lost reply would be refused as its own duplicate.
    if (facts.known || entered.some((other) => other.draft.id === draft.id)) return 'known';

    const { terminatedOn, shift, parameters } = facts;
    const admission = admitPunch(draft, {
      source: origin.source,
      receivedAt: actor.now,
      hasNeighbour:
        facts.hasNeighbour ||
        entered.some((other) => other.employeeId === employeeId && areDuplicates(other.at, at)),
      employmentEndsAt: terminatedOn ? endOfLastDay(terminatedOn, shift, actor.zone) : null,
      site: siteOf(shift),
      parameters,
    });
    if (admission instanceof Refusal) return admission;
    entered.push(arrival);
    return appendToChain(head, arrival, facts, admission);
  });
}
