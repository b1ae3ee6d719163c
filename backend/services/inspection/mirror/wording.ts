import type { PlanRewrite } from '@prumo/core/contracts/hours/plan-rewrites';
import type { DayKind } from '@prumo/core/rules/hours/plan/day-plan';
import { describeRewrites } from '@prumo/core/rules/hours/plan/rewrite-text';
import { dayFirst } from '@prumo/core/time/calendar';
import { formatDuration } from '@prumo/core/time/minutes';
import type { Instant, Zone } from '@prumo/core/time/units';
import { localDateOf, localTimeOf } from '@prumo/core/time/zone';
import type { SealedMonth } from '../../../data/closings';
import type { signatures } from '../../../models/closing';
import { reasonOf } from '../layouts/mark-reasons';
import type { CodedSchedule } from '../schedule-codes';
import type { TreatedMark } from '../../hours/treated-days';
import type { MirrorDay } from './days';

// A legal document, so it is in Portuguese whoever asks for it.

export const weekdays = ['dom', 'seg', 'ter', 'qua', 'qui', 'sex', 'sáb'];

export const LEGEND =
  'I: incluída por correção. P: pré-assinalada. D: desconsiderada. Previsto e Trabalhado contam a ' +
  'hora noturna reduzida (52 min 30 s); Noturno é o tempo de relógio. Os totais somam os dias encerrados. ' +
  'T: dia dentro da tolerância, cuja diferença não entra no saldo (CLT, art. 58, § 1º).';

const kindNames: Record<DayKind, string> = {
  work: '',
  rest: 'Folga',
  free: 'Dia livre',
  holiday: 'Feriado',
  vacation: 'Férias',
  no_shift: 'Sem jornada',
  untracked: '',
};

const sourceLetters = { recorder: '', manual: '(I)', preassigned: '(P)' };

export const dateAndTime = (instant: Instant, zone: Zone) =>
  `${dayFirst(localDateOf(instant, zone))} às ${localTimeOf(instant, zone)}`;

export const markText = ({ at, source, disregarded }: TreatedMark, zone: Zone) =>
  localTimeOf(at, zone) + (disregarded ? '(D)' : sourceLetters[source]);

export function scheduleText({ code, times, plannedMin }: CodedSchedule) {
  const spans = [times.slice(0, 2), times.slice(2)].map((span) => span.join('–')).filter(Boolean);
  return `${code}: ${spans.join(' e ') || 'sem horário fixo'} (${formatDuration(plannedMin)})`;
}

export function situationOf({ settled }: MirrorDay): string {
  if (!settled) return '';
  if (settled.incomplete) return 'Incompleto';
  if (settled.absent) return 'Falta';
  return kindNames[settled.kind] || (settled.provisional ? 'Em curso' : '');
}

/** What was done to the day, and why. A leave's cause is left out, as it may tell of health. */
export function notesOn({ settled, marks }: MirrorDay, closing: SealedMonth, zone: Zone): string[] {
  const lasting = (label: string, minutes = 0) =>
    minutes > 0 && `${label}: ${formatDuration(minutes)}`;
  return [
    settled?.holidayName,
    ...marks.map((mark) => reasonOf(mark) && `${markText(mark, zone)} ${reasonOf(mark)}`),
    ...marks.map(
      ({ at, moved }) =>
        moved && `Marcação de ${dateAndTime(at, zone)} movida para este dia pelo gestor`,
    ),
    lasting('Abonado', settled?.excusedMin),
    lasting('Compensado com o banco de horas', settled?.bankLeaveMin),
    lasting('Ausência não remunerada', settled?.unpaidMin),
    lasting('Ausência injustificada', settled?.unexcusedMin),
    lasting('Sobreaviso', settled?.onCallMin),
    settled?.incomplete &&
      closing &&
      `Dia incompleto aceito no fechamento por ${closing.closedByName}`,
  ].flatMap((note) => (note ? note.replace(/\s+/g, ' ') : []));
}

export const rewriteLines = (rewrites: PlanRewrite[], zone: Zone, withOwnWords: boolean) =>
  describeRewrites(rewrites, 'pt').map(({ dates, before, after, why, authorName, at }) => {
    const days = dates.map((date) => dayFirst(date).slice(0, 5)).join(', ');
    return `${days}: era ${before}; passou a ${after}. Por ${authorName}, em ${dateAndTime(at, zone)}. ${withOwnWords ? why : ''}`;
  });

type Signing = Pick<typeof signatures.$inferSelect, 'method' | 'signedAt' | 'recordedByName'>;

export function signatureText(signature: Signing | null, zone: Zone) {
  if (!signature) return 'Ainda sem a assinatura do trabalhador.';
  const { method, signedAt, recordedByName } = signature;
  const when = dateAndTime(signedAt.getTime(), zone);
  return {
    app: `Assinado pelo trabalhador no aplicativo em ${when}.`,
    terminal: `Assinado pelo trabalhador com seu PIN, no terminal ${recordedByName}, em ${when}.`,
    paper: `Assinado pelo trabalhador em papel; cópia anexada por ${recordedByName} em ${when}.`,
  }[method];
}

export const objectionText = (objection: string, withOwnWords: boolean) =>
  withOwnWords
    ? `Ressalva do trabalhador: “${objection.replace(/\s+/g, ' ')}”`
    : 'Há uma ressalva do trabalhador, omitida nesta cópia.';

export function closingText(closing: SealedMonth, zone: Zone, withOwnWords: boolean): string {
  if (!closing) return 'Período em aberto: os valores são provisórios e ainda podem mudar.';
  const { closedAt, closedByName, signature, mirrorHash } = closing;
  return [
    `Período fechado em ${dateAndTime(closedAt, zone)} por ${closedByName}. ${signatureText(signature, zone)}`,
    signature?.objection && objectionText(signature.objection, withOwnWords),
    `Código do espelho fechado (SHA-256): ${mirrorHash}`,
  ]
    .filter(Boolean)
    .join('\n');
}
