import { rangeText } from '@prumo/core/time/calendar';
import { compact } from 'es-toolkit/array/compact';
import { dateAndTime, objectionText, signatureText } from '../../mirror/wording';
import { stamp, type Chapter, type Dossier } from './chapter';

export function signaturesChapter(dossier: Dossier): Chapter {
  const { zone } = dossier.facts;
  const rows = dossier.closings.map(
    ({ closedAt, closedByName, signature, hash, voidedAt, ...period }) => ({
      cells: [
        rangeText(period),
        stamp(dossier, closedByName, closedAt),
        signature ? signatureText(signature, zone) : 'Sem assinatura.',
        voidedAt ? `Sem efeito: reaberto em ${dateAndTime(voidedAt.getTime(), zone)}` : 'Em vigor',
      ],
      isVoid: voidedAt !== null,
      notes: compact([
        signature?.objection && objectionText(signature.objection, dossier.withOwnWords),
        `SHA-256: ${hash}`,
      ]),
    }),
  );
  return {
    title: 'Assinaturas',
    intro:
      'Cada fechamento tem um código (SHA-256), que identifica o conteúdo assinado pelo trabalhador. ' +
      'Reabrir um período torna sem efeito o fechamento e a assinatura, que continuam listados aqui.',
    lists: [
      {
        title: 'Fechamentos, assinaturas e ressalvas',
        columns: [
          ['Período', 4],
          ['Fechado por', 4],
          ['Assinatura', 6],
          ['Situação', 3.7],
        ],
        rows,
      },
    ],
  };
}
