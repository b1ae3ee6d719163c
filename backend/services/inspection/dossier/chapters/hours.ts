import { originNames } from '@prumo/core/rules/hours/bank/origin-names';
import { dayFirst, rangeText } from '@prumo/core/time/calendar';
import { formatBalance, formatDuration } from '@prumo/core/time/minutes';
import { postedMinOf } from '../../mirror/draw-mirror';
import type { MirrorSheet } from '../../mirror/load-mirrors';
import { dateAndTime } from '../../mirror/wording';
import type { List } from '../draw-list';
import { stamp, type Chapter, type Dossier } from './chapter';

const figures = (...titles: string[]): List['columns'] =>
  titles.map((title) => [title, 1, 'right']);

function stateOf({ closing }: MirrorSheet) {
  if (!closing) return 'Em aberto';
  if (!closing.signature) return 'Fechado, sem assinatura';
  return closing.signature.objection ? 'Assinado com ressalva' : 'Assinado';
}

export const summaryChapter = ({ sheets }: Dossier): Chapter => ({
  title: 'Resumo',
  intro: 'Os totais de cada espelho. Os de um período em aberto ainda podem mudar.',
  lists: [
    {
      title: 'Horas por período',
      columns: [
        ['Período', 2],
        ['Situação', 2],
        ...figures('Previsto', 'Trabalhado', 'Extras', 'Noturno', 'Saldo'),
      ],
      rows: sheets.map((sheet) => {
        const { expectedMin, workedMin, overtimeMin, nightMin, balanceMin } = sheet.totals;
        const durations = [expectedMin, workedMin, overtimeMin, nightMin].map(formatDuration);
        return {
          cells: [rangeText(sheet), stateOf(sheet), ...durations, formatBalance(balanceMin)],
        };
      }),
    },
  ],
});

const balances = ({ sheets }: Dossier): List => ({
  title: 'Saldo por período',
  columns: [
    ['Período', 1.6],
    ...figures(
      'Saldo anterior',
      'Revisão de meses anteriores',
      'Movimento dos dias',
      'Ajustes e pagamentos',
      'Saldo final',
    ),
  ],
  rows: sheets.map((sheet) => {
    const { bankOpeningMin, bankRevisedMin, bankClosingMin } = sheet;
    const changes = [bankRevisedMin, sheet.totals.bankMin, postedMinOf(sheet)];
    return {
      cells: [rangeText(sheet), ...[bankOpeningMin, ...changes, bankClosingMin].map(formatBalance)],
    };
  }),
});

const entries = (dossier: Dossier): List => ({
  title: 'Ajustes e pagamentos',
  columns: [
    ['Data', 1],
    ['Lançamento', 2],
    ['Lançado por', 3],
    ['Horas', 1, 'right'],
  ],
  rows: dossier.bankEntries.map(({ date, origin, minutes, authorName, createdAt, undone }) => ({
    cells: [
      dayFirst(date),
      originNames[origin].pt,
      stamp(dossier, authorName, createdAt),
      formatBalance(minutes),
    ],
    isVoid: undone !== null,
    notes: undone
      ? [
          `Desfeito por ${undone.authorName} em ${dateAndTime(undone.createdAt.getTime(), dossier.facts.zone)}.`,
        ]
      : [],
  })),
});

export const bankChapter = (dossier: Dossier): Chapter => ({
  title: 'Banco de horas',
  intro:
    'O movimento de cada dia está na coluna Banco do espelho. Um lançamento de período sem ' +
    'espelho, como um pagamento após o desligamento, consta apenas da segunda lista.',
  lists: [balances(dossier), entries(dossier)],
});
