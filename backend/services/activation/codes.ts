import {
  ACTIVATION_PATH,
  type ActivationCode,
  type printActivationCodes,
} from '@prumo/core/contracts/activation/activation';
import type { BodyOf } from '@prumo/core/contracts/endpoint';
import { Refusal } from '@prumo/core/contracts/refusal';
import { addDays } from '@prumo/core/time/calendar';
import type { LocalDate } from '@prumo/core/time/units';
import { localDateOf } from '@prumo/core/time/zone';
import { and, isNull, sql } from 'drizzle-orm';
import { isAnyOf } from '../../data/bulk';
import { onlyRow } from '../../data/errors';
import { stillEmployedOn } from '../../data/headcount';
import { transferredTo } from '../../data/transfers';
import { employees, teams } from '../../models/employees';
import type { Actor } from '../actor';
import { storeCodes } from '../auth/one-time-codes';
import { readCompany } from '../company/companies';
import type { Context } from '../context';
import type { Download } from '../../plumbing/download';
import { assertOwnStaff } from '../employees/checks';
import { accountKind, selectEmployees } from '../employees/read';
import { logChanges } from '../change-log/write';
import { renderPdf } from '../../plumbing/pdf/render';
import { randomReadableCode, signFor } from '../secrets';
import type { drawActivationSlips } from './draw-slips';

/** A code is short enough to type, so what is stored is keyed, and works for one person only. */
export const sealCode = (context: Context, employeeId: string, code: string) =>
  signFor(
    context,
    'activation code',
    `${employeeId} ${code.toUpperCase().replace(/[^A-Z0-9]/g, '')}`,
  );

/**
 * An admin sees the code, so it never opens an employment that an e-mail guards, nor an account that
 * has gone to another branch.
 */
export const mayActivate = (today: LocalDate) =>
  sql`${stillEmployedOn(today)} and coalesce(${accountKind} = 'cpf', ${employees.email} is null)
    and ${transferredTo} is null`;

/** By team and name, the order in which slips are handed out. Earlier codes stop working. */
const issueCodes = (
  context: Context,
  actor: Actor,
  { employeeIds, reset }: BodyOf<typeof printActivationCodes>,
) =>
  context.db.transaction(async (tx) => {
    await assertOwnStaff(tx, actor, employeeIds);
    const people = await selectEmployees(tx, actor)
      .where(
        and(
          isAnyOf(employees.id, employeeIds),
          mayActivate(actor.today),
          reset ? undefined : isNull(accountKind),
        ),
      )
      .orderBy(teams.foldedName, employees.foldedName)
      .for('no key update', { of: employees });
    if (people.length === 0) throw new Refusal('nobody_to_activate');

    const holders = people.map((person) => ({
      ...person,
      code: `${randomReadableCode(4)}-${randomReadableCode(4)}`,
    }));
    const sealed = holders.map(({ id, code }) => ({
      subjectId: id,
      code: sealCode(context, id, code),
    }));
    const { expiresAt } = await storeCodes(context, tx, 'activation', sealed);
    await logChanges(
      tx,
      actor,
      people.map(({ id, name }) => ({
        subject: 'activation_code',
        action: 'issued',
        subjectId: id,
        subjectName: name,
        employeeId: id,
      })),
    );
    return {
      holders,
      company: await readCompany(tx, actor.companyId),
      validThrough: addDays(localDateOf(expiresAt.getTime(), actor.zone), -1),
    };
  });

export async function issueOneCode(
  context: Context,
  actor: Actor,
  id: string,
): Promise<ActivationCode> {
  const issued = await issueCodes(context, actor, { employeeIds: [id], reset: true });
  const { code } = onlyRow(issued.holders);
  return { code, companyCode: issued.company.code, validThrough: issued.validThrough };
}

const SLIPS_FILE = { pt: 'codigos-de-ativacao.pdf', en: 'activation-codes.pdf' };

export async function printCodes(
  context: Context,
  actor: Actor,
  batch: BodyOf<typeof printActivationCodes>,
): Promise<Download> {
  const { language } = actor;
  const address = `${context.settings.PUBLIC_URL}/${ACTIVATION_PATH}`;
  const issued = await issueCodes(context, actor, batch);
  return {
    filename: SLIPS_FILE[language],
    contentType: 'application/pdf',
    content: await renderPdf<typeof drawActivationSlips>('activationSlips', {
      ...issued,
      address,
      language,
    }),
  };
}
