import { defineTexts } from '../texts';

export const clockCauseTexts = defineTexts('clock-causes', {
  refused: { pt: 'Linhas recusadas', en: 'Refused lines' },
  warned: { pt: 'Aceitas, mas vale conferir', en: 'Accepted, but worth checking' },
  line: { pt: 'Linha {{line}}: {{content}}', en: 'Line {{line}}: {{content}}' },
  'name.damaged_line': { pt: 'Linha danificada', en: 'Damaged line' },
  'advice.damaged_line': {
    pt: 'Exporte o arquivo de novo e envie-o sem editar.',
    en: 'Export the file again, and send it unedited.',
  },
  'name.impossible_date': {
    pt: 'Data ou hora que não existe',
    en: 'A date or time that does not exist',
  },
  'advice.impossible_date': {
    pt: 'Se faltar uma marcação no espelho, inclua-a com uma correção.',
    en: 'If a mirror lacks a punch, add it with a correction.',
  },
  'name.future_date': { pt: 'Data no futuro', en: 'Dated in the future' },
  'advice.future_date': {
    pt: 'Confira a data e a hora do relógio.',
    en: 'Check the clock’s date and time.',
  },
  'name.too_old': { pt: 'Data de mais de 6 anos', en: 'Over 6 years ago' },
  'advice.too_old': {
    pt: 'Se o relógio não é tão antigo, a data dele voltou por falta de bateria.',
    en: 'If the clock is not that old, a flat battery set its date back.',
  },
  'name.before_hiring': {
    pt: 'Antes da admissão ou da transferência',
    en: 'Before the hiring date or the transfer',
  },
  'advice.before_hiring': {
    pt: 'Se a data de admissão estiver errada, corrija o cadastro e envie o arquivo de novo.',
    en: 'If the hiring date is wrong, correct the record and send the file again.',
  },
  'name.after_leaving': { pt: 'Depois do desligamento', en: 'After the last day' },
  'advice.after_leaving': {
    pt: 'Se o último dia estiver errado, corrija o cadastro e envie o arquivo de novo.',
    en: 'If the last day is wrong, correct the record and send the file again.',
  },
  'name.other_clock': { pt: 'De outro relógio', en: 'From another clock' },
  'advice.other_clock': {
    pt: 'Cadastre esse relógio e envie o arquivo também para ele.',
    en: 'Register that clock, and send the file to it too.',
  },
  'name.other_employer': { pt: 'De outro empregador', en: 'From another employer' },
  'advice.other_employer': {
    pt: 'Aceite só se o seu pessoal marca o ponto no relógio de outra empresa do grupo.',
    en: 'Accept them only if your people punch on a sister company’s clock.',
  },
  'name.wrong_checksum': { pt: 'Dígito verificador errado', en: 'Wrong checksum' },
  'advice.wrong_checksum': {
    pt: 'A linha pode ter sido alterada depois de sair do relógio.',
    en: 'The line may have been changed after it left the clock.',
  },
  'name.reused_nsr': { pt: 'NSR já usado', en: 'NSR already used' },
  'advice.reused_nsr': {
    pt: 'Este relógio já tem outra marcação com o mesmo número.',
    en: 'This clock already has another punch with the same number.',
  },
});
