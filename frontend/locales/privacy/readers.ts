import { defineTexts } from '../texts';

/** Who reads a free text. The table in docs/privacy.md and test/api/privacy hold the server to it. */
export const readerTexts = defineTexts('readers', {
  person: {
    pt: 'Quem lê: o colaborador, seus gestores e os administradores.',
    en: 'Read by the employee, their managers and the admins.',
  },
  personByMail: {
    pt: 'Quem lê: o colaborador, também por e-mail, seus gestores e os administradores.',
    en: 'Read by the employee, also by e-mail, their managers and the admins.',
  },
  eachPerson: {
    pt: 'Todas as pessoas escolhidas leem este mesmo texto, além de seus gestores e dos administradores. Não cite ninguém.',
    en: 'Everyone chosen reads this same text, as do their managers and the admins. Name nobody in it.',
  },
  plan: {
    pt: 'Quem lê: o colaborador, seus gestores e os administradores. Se o dia já passou, sai no espelho, que a fiscalização pode pedir.',
    en: 'Read by the employee, their managers and the admins. For a day that is over it is printed on the mirror, which an inspector can ask for.',
  },
  firstOfSwap: {
    pt: 'Quem lê: o colaborador deste dia, seus gestores e os administradores. Se o dia já passou, sai no espelho dele, que a fiscalização pode pedir. O colega vê apenas com quem trocou.',
    en: 'Read by this day’s employee, their managers and the admins. For a day that is over it is printed on their mirror, which an inspector can ask for. The other person sees only whom they swapped with.',
  },
  mirror: {
    pt: 'Sai no espelho impresso. Quem lê: o colaborador, seus gestores, os administradores e a fiscalização.',
    en: 'Printed on the mirror. Read by the employee, their managers, the admins and a labour inspector.',
  },
  admins: { pt: 'Só os administradores leem o motivo.', en: 'Only admins can read the reason.' },
});
