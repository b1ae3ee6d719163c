import { getBank, postBankEntry } from '@prumo/core/contracts/hours/bank';
import {
  getBankStandings,
  listBankSettlements,
  settleBanks,
  undoBankSettlement,
} from '@prumo/core/contracts/hours/bank-settlements';
import { route } from '../../http/route';
import { addBankEntry } from '../../services/hours/bank/add-entry';
import { findSettlements } from '../../services/hours/bank/settlements/posted';
import { settleMonth } from '../../services/hours/bank/settlements/settle';
import { readStandings } from '../../services/hours/bank/settlements/standings';
import { undoSettlement } from '../../services/hours/bank/settlements/undo';
import { readBank } from '../../services/hours/bank/statement';

export const bankRoutes = [
  route(getBank, ({ context, actor, params, query }) => readBank(context, actor, params.id, query)),
  route(postBankEntry, ({ context, actor, params, body }) =>
    addBankEntry(context, actor, params.id, body),
  ),
  route(getBankStandings, ({ context, actor, query }) => readStandings(context, actor, query)),
  route(listBankSettlements, ({ context, actor, query }) =>
    findSettlements(context, actor, query.month),
  ),
  route(settleBanks, ({ context, actor, body }) => settleMonth(context, actor, body)),
  route(undoBankSettlement, ({ context, actor, params, body }) =>
    undoSettlement(context, actor, params.id, body.reason),
  ),
];
