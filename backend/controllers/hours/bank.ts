import { getBank, postBankEntry } from '@prumo/core/contracts/hours/bank';
import { route } from '../../http/route';
import { addBankEntry } from '../../services/hours/bank/add-entry';
import { readBank } from '../../services/hours/bank/statement';

export const bankRoutes = [
  route(getBank, ({ context, actor, params, query }) => readBank(context, actor, params.id, query)),
  route(postBankEntry, ({ context, actor, params, body }) =>
    addBankEntry(context, actor, params.id, body),
  ),
];
