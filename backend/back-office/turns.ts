import type { Endpoint } from '@prumo/core/contracts/endpoint';
import pLimit from 'p-limit';
import { isPreview } from '../http/previews';
import { limitPerKey } from '../plumbing/limit-per-key';
import type { Order } from './messages';

/** One company can take only half of the places. */
function sharedQueue(places: number) {
  const [ofCompany, ofAll] = [limitPerKey(places / 2), pLimit(places)];
  return <Result>(companyId: string, work: () => Promise<Result>) =>
    ofCompany(companyId, () => ofAll(work));
}

/** A file is held whole once it is parsed, and the largest takes a quarter of the thread's memory. */
const imports = sharedQueue(2);

const reports = sharedQueue(8);

/** Heavy calls queue across all callers, so that together they fit in the thread's memory. */
export function inTurn<Result>(
  { upload, download, slow }: Endpoint,
  call: Order['call'],
  work: () => Promise<Result>,
) {
  const companyId = call.actor?.companyId ?? '';
  if (upload) return imports(companyId, work);
  return download || slow || isPreview(call) ? reports(companyId, work) : work();
}
