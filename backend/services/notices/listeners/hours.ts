import { listener } from '../../events';
import { postNotices } from '../post';

export const tellOfIncompleteDays = listener('tell-of-incomplete-days', (context, { all }) =>
  postNotices(
    context,
    all.map(({ employeeId, ...facts }) => ({ employeeId, kind: 'day_incomplete', facts })),
  ),
);

export const tellOfQuestions = listener('tell-of-questions', (context, { all }) =>
  postNotices(
    context,
    all.map(({ employeeId, ...facts }) => ({ employeeId, kind: 'day_questioned', facts })),
  ),
);

export const tellOfMonthsToSign = listener('tell-of-months-to-sign', (context, { all }) =>
  postNotices(
    context,
    all.map(({ employeeId, ...facts }) => ({ employeeId, kind: 'month_to_sign', facts })),
  ),
);

export const tellOfVoidedSignatures = listener('tell-of-voided-signatures', (context, { all }) =>
  postNotices(
    context,
    all.map(({ employeeId, ...facts }) => ({ employeeId, kind: 'signature_voided', facts })),
  ),
);
