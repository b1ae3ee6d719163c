import {
  attachPaperSignature,
  getSignatureScan,
  signPeriod,
} from '@prumo/core/contracts/closing/signatures';
import { findUnsignedMonth, signAtTerminal } from '@prumo/core/contracts/closing/terminal-signing';
import { route } from '../../http/route';
import { readUnsignedMonth, signWithPin } from '../../services/closing/signing/at-terminal';
import { linkToScan, signOnPaper } from '../../services/closing/signing/on-paper';
import { sign } from '../../services/closing/signing/sign';

export const signatureRoutes = [
  route(signPeriod, ({ context, actor, params, body }) => sign(context, actor, params.id, body)),
  route(attachPaperSignature, ({ context, actor, params, body }) =>
    signOnPaper(context, actor, params.id, body),
  ),
  route(getSignatureScan, ({ context, actor, params }) =>
    linkToScan(context, actor, params.id, params.employeeId),
  ),
  route(findUnsignedMonth, ({ context, actor, body }) => readUnsignedMonth(context, actor, body)),
  route(signAtTerminal, ({ context, actor, body }) => signWithPin(context, actor, body)),
];
