import type { TableFileQuery } from '@prumo/core/contracts/reports/reports';
import { isCountedItem, payItemName } from '@prumo/core/rules/payroll/pay-items';
import { itemsWithTotals, type PaidPerson } from '@prumo/core/rules/payroll/pay-run';
import { formatCpf } from '@prumo/core/rules/tax-ids';
import { sumBy } from 'es-toolkit/math/sumBy';
import type { Actor } from '../actor';
import type { Context } from '../context';
import { downloadMonthTable } from '../reports/month-table';
import { readPayrollTotals } from './totals';

const wording = {
  pt: { title: 'Totais da folha', code: 'Código', name: 'Nome' },
  en: { title: 'Payroll totals', code: 'Code', name: 'Name' },
};

export async function downloadPayrollTotals(context: Context, actor: Actor, query: TableFileQuery) {
  const words = wording[actor.language];
  const { people, ...month } = await readPayrollTotals(context, actor, query);
  return downloadMonthTable<PaidPerson>(context.db, actor, query, {
    ...month,
    title: words.title,
    rows: people,
    labels: [
      { header: words.code, type: 'code', value: ({ code }) => code },
      { header: words.name, type: 'text', value: ({ name }) => name },
      { header: 'CPF', type: 'code', value: ({ cpf }) => formatCpf(cpf) },
    ],
    figures: itemsWithTotals(people).map((item) => {
      const valueIn = ({ totals }: PaidPerson) => totals[item] ?? 0;
      const unit = isCountedItem(item) ? 'count' : 'minutes';
      return {
        name: payItemName(item, actor.language),
        unit,
        valueIn,
        total: sumBy(people, valueIn),
      };
    }),
  });
}
