import { createHash } from 'node:crypto';
import { createPunch, findMissing, getPunch } from '@prumo/core/contracts/punches/punches';
import { getReceipt } from '@prumo/core/contracts/receipts/receipts';
import { Refusal } from '@prumo/core/contracts/refusal';
import { admitPunch } from '@prumo/core/rules/punches/admission';
import { chainInput, fiscalChainInput, fiscalRecordOf } from '@prumo/core/rules/punches/chains';
import { areDuplicates } from '@prumo/core/rules/punches/timing';
import { isoOf, localDateOf, localTimeWithSecondsOf } from '@prumo/core/time/zone';
import { ZONE } from './state';

const sha256 = (text) => createHash('sha256').update(text).digest('hex');

const BLANK = Object.fromEntries(
  [
    'terminalId',
    'reason',
    'annulmentReason',
    'accuracyM',
    'address',
    'photoFileId',
    'photoUrl',
    'thumbnailUrl',
  ].map((name) => [name, null]),
);

export const punchesOf = (state, person) =>
  state.punches.filter(({ employeeId }) => employeeId === person.id);

function append(state, person, draft) {
  const [at, receivedAt] = [Date.parse(draft.at), state.clock.now()];
  const admission = admitPunch(draft, {
    source: 'app',
    receivedAt,
    hasNeighbour: punchesOf(state, person).some((other) => areDuplicates(Date.parse(other.at), at)),
    employmentEndsAt: null,
    sites: [state.site],
    parameters: state.parameters,
  });
  if (admission instanceof Refusal) throw admission;

  const last = state.punches.at(-1) ?? { nsr: 0, hash: '', fiscalHash: '' };
  const nsr = last.nsr + 1;
  const offline = admission.events.includes('offline');
  const record = fiscalRecordOf(
    { nsr, at, receivedAt, cpf: person.cpf, collector: 'app', offline },
    ZONE,
  );
  state.punches.push({
    ...BLANK,
    ...draft,
    ...admission,
    companyId: state.company.id,
    employeeId: person.id,
    employeeName: person.name,
    nsr,
    at: isoOf(at),
    receivedAt: isoOf(receivedAt),
    source: 'app',
    hash: sha256(chainInput(last.hash, { employeeId: person.id, at, method: draft.method })),
    fiscalHash: sha256(fiscalChainInput(last.fiscalHash, record)),
    status: 'valid',
    counted: !admission.events.includes('clock_drift'),
  });
}

function ownPunch(state, person, id) {
  const punch = punchesOf(state, person).find((one) => one.id === id);
  if (!punch) throw new Refusal('access_denied');
  const awaitsPhoto = punch.photoFileId && !state.files.has(punch.photoFileId);
  return awaitsPhoto ? { ...punch, events: [...punch.events, 'no_photo'] } : punch;
}

export const punchRoutes = new Map()
  .set(createPunch, (state, { person, body }) => {
    if ((body.employeeId ?? person.id) !== person.id) throw new Refusal('access_denied');
    const known = state.punches.find(({ id }) => id === body.id);
    if (!known) append(state, person, body);
    else if (known.employeeId !== person.id) throw new Refusal('id_reused');
    return { ...ownPunch(state, person, body.id), proof: sha256(body.id) };
  })
  .set(findMissing, (state, { body }) => ({
    missingIds: body.ids.filter(
      (id) => !state.files.has(id) && !state.punches.some((punch) => punch.id === id),
    ),
  }))
  .set(getPunch, (state, { person, params }) => ownPunch(state, person, params.id))
  .set(getReceipt, (state, { person, params }) => {
    const punch = ownPunch(state, person, params.id);
    return {
      ...punch,
      punchId: punch.id,
      employer: state.company,
      employee: person,
      date: localDateOf(Date.parse(punch.at), ZONE),
      time: localTimeWithSecondsOf(Date.parse(punch.at), ZONE),
      utcOffset: ZONE,
      lostNsrs: [],
      inpiNumber: null,
      signed: false,
      checkUrl: `https://prumo.example/check/${punch.id}`,
      canMail: true,
    };
  });
