import type { FinalStatement } from '@prumo/core/contracts/employees/leavers';
import { Refusal } from '@prumo/core/contracts/refusal';
import { payFor } from '@prumo/core/rules/hours/bank/movements';
import { summarizeBank } from '@prumo/core/rules/hours/bank/summary';
import { setAsideIn, totalsOf } from '@prumo/core/rules/hours/totals';
import { addDays, laterOf } from '@prumo/core/time/calendar';
import { payMonthOf, payPeriod } from '@prumo/core/time/pay-period';
import { and, eq } from 'drizzle-orm';
import { loadPayCalendar } from '../../../data/closed-periods';
import { requests } from '../../../models/requests';
import type { Actor } from '../../actor';
import { readCompany } from '../../company/companies';
import type { Context } from '../../context';
import type { Download } from '../../../plumbing/download';
import { bankBalanceOn, bankPayItems, bankPosition } from '../../hours/bank/balances';
import { readDays } from '../../hours/stored-days';
import { renderPdf } from '../../../plumbing/pdf/render';
import { loadPayOfPeople } from '../pay';
import { reachEmployee } from '../../reach';
import { ensureSettled } from '../../hours/settlement/ensure-settled';
import type { drawFinalStatement } from './draw-final-statement';

export async function readFinalStatement(
  { db }: Context,
  actor: Actor,
  id: string,
): Promise<FinalStatement> {
  const { name, cpf, registration, hiredOn, terminatedOn } = await reachEmployee(db, actor, id);
  if (!terminatedOn) throw new Refusal('not_a_leaver');
  const calendar = await loadPayCalendar(db, actor.companyId);
  const month = payMonthOf(terminatedOn, calendar);
  const period = payPeriod(month, calendar);
  const range = { from: laterOf(period.from, hiredOn), to: terminatedOn };
  const settled = await ensureSettled(db, actor, [id]);
  const days = (await readDays(settled, actor, [id], range)).get(id) ?? [];

  const position = await bankPosition(settled, id, actor.today);
  const { balanceMin, debtMin } = summarizeBank(position, actor.today);
  const openingMin = await bankBalanceOn(settled, id, addDays(period.from, -1));
  const payOf = await loadPayOfPeople(settled, [id], period);
  const fromBank = await bankPayItems(db, [id], { ...period, to: laterOf(period.to, actor.today) });
  return {
    employee: { id, name, cpf, registration, hiredOn },
    month,
    ...range,
    provisional: days.some((day) => day.provisional),
    hours: totalsOf(days),
    setAside: setAsideIn(days),
    pay: { ...payOf(id).totals, ...fromBank.get(id) },
    pendingRequests: await db.$count(
      requests,
      and(eq(requests.employeeId, id), eq(requests.status, 'pending')),
    ),
    bank: {
      openingMin,
      balanceMin,
      debtMin,
      payable: payFor([...position.due, ...position.credits]),
    },
  };
}

const FILE_NAME = { pt: 'demonstrativo-final', en: 'final-statement' };

export async function printFinalStatement(
  context: Context,
  actor: Actor,
  id: string,
): Promise<Download> {
  const { language, today } = actor;
  const statement = await readFinalStatement(context, actor, id);
  const company = await readCompany(context.db, actor.companyId);
  return {
    filename: `${FILE_NAME[language]}-${statement.employee.registration.replace(/\W/g, '')}.pdf`,
    contentType: 'application/pdf',
    content: await renderPdf<typeof drawFinalStatement>('finalStatement', {
      statement,
      company,
      language,
      today,
    }),
  };
}
