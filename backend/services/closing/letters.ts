import type { Language } from '@prumo/core/contracts/language';
import { dayFirst } from '@prumo/core/time/calendar';
import type { DateRange, Month } from '@prumo/core/time/units';
import type { Letter } from '../../plumbing/mail/letter';

export interface SigningCall extends DateRange {
  month: Month;
  reminder: boolean;
}

export function signingLetter(language: Language, call: SigningCall) {
  const [from, to] = [dayFirst(call.from), dayFirst(call.to)];
  const path = `/mirror?month=${call.month}`;
  return {
    pt: {
      subject: call.reminder
        ? 'Lembrete: assine seu espelho de ponto'
        : 'Seu espelho de ponto está pronto para assinar',
      paragraphs: [
        `O período de ${from} a ${to} foi fechado. Confira suas horas e assine o fechamento.`,
        'Se discordar de algo, você pode assinar com uma ressalva por escrito.',
      ],
      link: { label: 'Abrir meu espelho', path },
    },
    en: {
      subject: call.reminder ? 'Reminder: sign your mirror' : 'Your mirror is ready to sign',
      paragraphs: [
        `The period from ${from} to ${to} is closed. Check your hours and sign the closing.`,
        'If you disagree with anything, you can sign with a written objection.',
      ],
      link: { label: 'Open my mirror', path },
    },
  }[language];
}

export interface LatePunchNotice {
  companyName: string;
  month: Month;
  count: number;
  /** The first few, as the person's name and the local time. */
  examples: [name: string, time: string][];
}

export function latePunchLetter(language: Language, notice: LatePunchNotice): Letter {
  const { companyName, count, examples: facts } = notice;
  const path = `/closing?month=${notice.month}`;
  return {
    pt: {
      subject: `Marcações fora de um período fechado: ${companyName}`,
      paragraphs: [
        `${count === 1 ? '1 marcação ficou' : `${count} marcações ficaram`} fora de um período já fechado, por atraso no envio ou por uma alteração no dia vizinho. O registro foi guardado, e as horas fechadas não mudaram.`,
        'Para incluir nas horas o que ficou de fora, reabra o período, aceite as marcações com relógio divergente, se houver, e feche-o de novo.',
      ],
      facts,
      link: { label: 'Abrir o fechamento', path },
    },
    en: {
      subject: `Punches left out of a closed period: ${companyName}`,
      paragraphs: [
        `${count === 1 ? '1 punch was' : `${count} punches were`} left out of a closed period, by arriving late or through a change to the day beside it. The record is kept, and the closed hours have not changed.`,
        'To count what was left out, reopen the period, accept any punch with clock drift, and close it again.',
      ],
      facts,
      link: { label: 'Open the closing', path },
    },
  }[language];
}
