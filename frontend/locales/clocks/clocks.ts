import { defineTexts } from '../texts';

export const clockTexts = defineTexts('clocks', {
  intro: {
    pt: 'Traga as marcações do relógio que a empresa já tem na parede.',
    en: 'Bring in the punches of the clock that is already on your wall.',
  },
  add: { pt: 'Novo relógio', en: 'New clock' },
  empty: { pt: 'Nenhum relógio cadastrado', en: 'No clocks yet' },
  name: { pt: 'Nome do relógio', en: 'Clock name' },
  nameHint: {
    pt: 'Onde ele fica, como Portaria ou Fábrica.',
    en: 'Where it hangs, such as Gate or Factory.',
  },
  kind: { pt: 'Tipo', en: 'Kind' },
  'kind.rep_c': { pt: 'Relógio de parede (REP-C)', en: 'Wall clock (REP-C)' },
  'kind.rep_a': { pt: 'Sistema alternativo (REP-A)', en: 'Alternative system (REP-A)' },
  'kind.rep_p': { pt: 'Outro programa (REP-P)', en: 'Another program (REP-P)' },
  'serial.rep_c': { pt: 'Número de fabricação', en: 'Serial number' },
  'serial.rep_a': { pt: 'Número do acordo coletivo', en: 'Agreement’s filing number' },
  'serial.rep_p': { pt: 'Registro no INPI', en: 'INPI registration' },
  'serialHint.rep_c': {
    pt: 'São 17 dígitos, na etiqueta do relógio e nos comprovantes que ele imprime.',
    en: 'It has 17 digits, and is on the clock’s label and on the receipts that it prints.',
  },
  'serialHint.rep_a': {
    pt: 'Se o acordo não foi depositado, digite 17 noves.',
    en: 'If the agreement was not filed, type 17 nines.',
  },
  'serialHint.rep_p': {
    pt: 'Só os dígitos. Ele consta nos comprovantes do programa.',
    en: 'Digits only. It is on that program’s receipts.',
  },
  readUntil: { pt: 'Lido até {{at}}', en: 'Read up to {{at}}' },
  neverRead: { pt: 'Ainda não lido', en: 'Not read yet' },
  'column.readUntil': { pt: 'Lido até', en: 'Read up to' },
});
