import { createHash } from 'node:crypto';

// Reads the tables itself and uses none of the product's rules, so that it cannot share their faults.

function* faultsInChain(ledger, otherNsrs) {
  const nsrs = [...ledger.map(({ nsr }) => nsr), ...otherNsrs].map(Number).sort((a, b) => a - b);
  if (nsrs.some((nsr, index) => nsr !== index + 1)) yield 'the NSRs have a gap or a repeat';
  let previous = '';
  for (const { id, employee_id, at, method, hash } of ledger) {
    const expected = createHash('sha256')
      .update(previous + employee_id + at.toISOString() + method)
      .digest('hex');
    if (hash !== expected) yield `${id} breaks the hash chain`;
    previous = hash;
  }
}

function* faultsOf(draft, item, ledger) {
  const rows = ledger.filter(({ id }) => id === draft.id);
  const hasRival = ledger.some(
    (row) =>
      row.id !== draft.id &&
      row.employee_id === draft.employeeId &&
      Math.abs(row.at - Date.parse(draft.at)) < 60_000,
  );
  if (item?.state === 'refused') {
    if (rows.length > 0) yield 'is shown as refused, but is in the ledger';
    if (!hasRival) yield `was refused for no good reason: ${item.last_error}`;
    return;
  }
  if (rows.length !== 1) return yield `is in the ledger ${rows.length} times`;
  const [row] = rows;
  if (hasRival) yield 'is within a minute of another';
  if (row.employee_id !== draft.employeeId) yield 'was recorded for somebody else';
  if (row.at.toISOString() !== draft.at) yield 'has lost its time';
  if (!row.has_photo) yield 'has lost its photo';
  if (JSON.parse(item?.answer ?? '{}').nsr !== Number(row.nsr))
    yield 'shows another NSR on the device';
}

/** Everything that is wrong, given the punches that a screen confirmed. */
export async function audit(server, companyId, devices, confirmed) {
  const ledger = await server.sql(
    `select p.*, f.id is not null as has_photo from punches p
     left join punch_evidence e on e.punch_id = p.id
     left join files f on f.id = e.photo_file_id and f.account_id is not distinct from p.account_id
     where p.company_id = $1 order by p.nsr`,
    [companyId],
  );
  const others = await server.sql('select nsr from ledger_records where company_id = $1', [
    companyId,
  ]);
  const items = (
    await Promise.all(devices.map(({ database }) => database.all('select * from outbox_items')))
  ).flat();
  const itemOf = (draft) => items.find(({ id }) => id === draft.id);

  return [
    ...faultsInChain(
      ledger,
      others.map(({ nsr }) => nsr),
    ),
    ...ledger
      .filter((row) => !confirmed.some(({ id }) => id === row.id))
      .map(({ id }) => `nobody made ${id}`),
    ...confirmed.flatMap((draft) =>
      [...faultsOf(draft, itemOf(draft), ledger)].map((fault) => `${draft.id} ${fault}`),
    ),
  ];
}
