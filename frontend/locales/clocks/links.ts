import { defineTexts } from '../texts';

export const clockLinkTexts = defineTexts('clock-links', {
  unmatched: { pt: 'Números sem cadastro', en: 'Unmatched ids' },
  unmatchedHint: {
    pt: 'Ninguém tem estes números como CPF ou PIS. Vincule cada um a uma pessoa, ou as marcações ficam de fora.',
    en: 'Nobody has these as their CPF or PIS. Link each one to a person, or its punches are left out.',
  },
  punches_one: {
    pt: '{{number}} marcação, {{dates}} (linha {{line}})',
    en: '{{number}} punch, {{dates}} (line {{line}})',
  },
  punches_other: {
    pt: '{{number}} marcações, {{dates}} (desde a linha {{line}})',
    en: '{{number}} punches, {{dates}} (from line {{line}})',
  },
  link: { pt: 'Vincular', en: 'Link' },
  title: { pt: 'De quem é este número?', en: 'Whose id is this?' },
  hint: {
    pt: 'Vale para todos os relógios da empresa. O cadastro da pessoa não muda.',
    en: 'It holds for all of the company’s clocks. The person’s record stays as it is.',
  },
  done: { pt: 'Número vinculado', en: 'Id linked' },
  linked: { pt: 'Números vinculados', en: 'Linked ids' },
  more: { pt: 'Mostrar mais', en: 'Show more' },
  unlinkOf: { pt: 'Desvincular de {{name}}', en: 'Unlink from {{name}}' },
  unlinkTitle: { pt: 'Desvincular este número?', en: 'Unlink this id?' },
  unlinkText: {
    pt: 'As marcações já importadas continuam com {{name}}. Se estiverem erradas, anule-as no espelho.',
    en: 'Punches that are already imported stay with {{name}}. If they are wrong, annul them in the mirror.',
  },
  unlink: { pt: 'Desvincular', en: 'Unlink' },
  unlinked: { pt: 'Número desvinculado', en: 'Id unlinked' },
});
