import type { exportDifferences } from '@prumo/core/contracts/agreements/differences';
import type { BodyOf } from '@prumo/core/contracts/endpoint';
import { differenceName, OLDER_VERSION_NOTE } from '@prumo/core/rules/agreements/late-rules';
import { isCountedItem } from '@prumo/core/rules/payroll/pay-items';
import { settingOf } from '@prumo/core/rules/payroll/settings';
import { spreadsheetDownload } from '../../../plumbing/spreadsheets/download';
import type { Column } from '../../../plumbing/spreadsheets/table';
import type { Actor } from '../../actor';
import type { Context } from '../../context';
import { loadPayrollIdentities } from '../employee-codes';
import { readPayrollSettings } from '../settings';
import { findDifferences } from './work-out';

const words = {
  file: { pt: 'diferencas-desde', en: 'differences-since' },
  title: { pt: 'Diferenças', en: 'Differences' },
  code: { pt: 'Código na folha', en: 'Payroll code' },
  name: { pt: 'Nome', en: 'Name' },
  month: { pt: 'Competência', en: 'Month' },
  item: { pt: 'Rubrica', en: 'Pay item' },
  itemCode: { pt: 'Código da rubrica', en: 'Item code' },
  closedHours: { pt: 'Horas fechadas', en: 'Hours as closed' },
  agreedHours: { pt: 'Horas pelo acordo', en: 'Hours as agreed' },
  differenceHours: { pt: 'Diferença em horas', en: 'Difference in hours' },
  closedDays: { pt: 'Dias fechados', en: 'Days as closed' },
  agreedDays: { pt: 'Dias pelo acordo', en: 'Days as agreed' },
  differenceDays: { pt: 'Diferença em dias', en: 'Difference in days' },
  note: { pt: 'Observação', en: 'Note' },
  olderVersion: OLDER_VERSION_NOTE,
};

const figures = ['closed', 'agreed', 'difference'] as const;

export async function downloadDifferences(
  context: Context,
  actor: Actor,
  { format, ...late }: BodyOf<typeof exportDifferences>,
) {
  const { language } = actor;
  const say = (key: keyof typeof words) => words[key][language];
  const { people } = await findDifferences(context, actor, late);
  const settings = await readPayrollSettings(context.db, actor);
  const identities = await loadPayrollIdentities(
    context.db,
    people.map(({ employeeId }) => employeeId),
  );
  const codes = new Map(identities.map(({ employeeId, code }) => [employeeId, code]));

  const rows = people.flatMap(({ employeeId, name, differences }) =>
    differences.map((each) => ({
      ...each,
      name,
      code: codes.get(employeeId),
      difference: each.agreed - each.closed,
    })),
  );
  type Row = (typeof rows)[number];
  const columnsIn = (unit: 'Hours' | 'Days') =>
    figures.map((figure): Column<Row> => ({
      header: say(`${figure}${unit}`),
      type: unit === 'Days' ? 'integer' : 'duration',
      value: (row) => (isCountedItem(row.item) === (unit === 'Days') ? row[figure] : null),
    }));
  const columns: Column<Row>[] = [
    { header: say('code'), type: 'code', value: (row) => row.code },
    { header: say('name'), type: 'text', value: (row) => row.name },
    { header: say('month'), type: 'code', value: (row) => row.month },
    { header: say('item'), type: 'text', value: ({ item }) => differenceName(item, language) },
    {
      header: say('itemCode'),
      type: 'code',
      value: ({ item }) => (item === 'bank' ? null : settingOf(settings, item).code),
    },
    ...columnsIn('Hours'),
    ...columnsIn('Days'),
  ];
  if (rows.some(({ olderVersion }) => olderVersion)) {
    const value = (row: Row) => (row.olderVersion ? say('olderVersion') : null);
    columns.push({ header: say('note'), type: 'text', value });
  }
  return spreadsheetDownload(`${say('file')}-${late.from}`, format, {
    title: say('title'),
    columns,
    rows,
  });
}
