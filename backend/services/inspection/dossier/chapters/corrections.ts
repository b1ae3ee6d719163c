import type { RequestStatus } from '@prumo/core/contracts/requests/requests';
import { reasonNameOf } from '@prumo/core/rules/requests/reason-names';
import { dayFirst } from '@prumo/core/time/calendar';
import { compact } from 'es-toolkit/array/compact';
import { reasonOf } from '../../layouts/mark-reasons';
import type { List } from '../draw-list';
import { stamp, type Chapter, type Dossier } from './chapter';

const statusNames: Record<RequestStatus, string> = {
  pending: 'Pendente',
  approved: 'Aprovada',
  rejected: 'Recusada',
  cancelled: 'Cancelada',
};

const corrections = (dossier: Dossier): List => ({
  title: 'Correções solicitadas',
  columns: [
    ['Dia', 2],
    ['Solicitação', 4],
    ['Motivo', 3],
    ['Solicitada por', 3.5],
    ['Situação', 2],
    ['Decidida por', 3.5],
  ],
  rows: dossier.corrections.map(({ times, annulPunchIds: { length }, ...request }) => ({
    cells: [
      dayFirst(request.date),
      compact([
        times.length > 0 && `Incluir ${times.join(', ')}`,
        length > 0 && `Anular ${length} ${length === 1 ? 'marcação' : 'marcações'}`,
      ]).join('\n'),
      reasonNameOf(request.reasonCode, request.companyReason?.name, 'pt'),
      stamp(dossier, request.filedByName ?? 'Trabalhador', request.createdAt),
      statusNames[request.status],
      stamp(dossier, request.reviewerName, request.reviewedAt),
    ],
  })),
});

function annulments(dossier: Dossier): List {
  const reasons = new Map(dossier.disregarded.map((mark) => [mark.punchId, reasonOf(mark)]));
  return {
    title: 'Marcações anuladas',
    columns: [
      ['Marcação', 2],
      ['NSR', 1],
      ['Motivo', 3],
      ['Anulada por', 3],
    ],
    rows: dossier.annulments.map(({ punchId, at, nsr, clockNsr, authorName, createdAt }) => ({
      cells: [
        stamp(dossier, null, at),
        clockNsr === null ? String(nsr ?? '') : `${clockNsr}\n(relógio)`,
        reasons.get(punchId) ?? '',
        stamp(dossier, authorName, createdAt),
      ],
    })),
  };
}

const moves = (dossier: Dossier): List => ({
  title: 'Marcações movidas de dia',
  columns: [
    ['Marcação', 1],
    ['Passou ao dia', 1],
    ['Movida por', 1],
  ],
  rows: dossier.moves.map(({ at, workday, authorName, createdAt }) => ({
    cells: [stamp(dossier, null, at), dayFirst(workday), stamp(dossier, authorName, createdAt)],
  })),
});

export const correctionsChapter = (dossier: Dossier): Chapter => ({
  title: 'Correções e anulações',
  intro:
    'Nenhuma marcação é alterada nem apagada: uma correção inclui outra, e a anulada continua no ' +
    'espelho. Consta o nome do motivo; o texto livre é omitido, pois pode tratar de saúde ou família.',
  lists: [corrections(dossier), annulments(dossier), moves(dossier)],
});
