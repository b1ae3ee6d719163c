import { defineTexts } from '../texts';

export const newRequestTexts = defineTexts('newRequest', {
  type: { pt: 'Tipo', en: 'Type' },
  'about.correction': {
    pt: 'Inclua uma marcação esquecida ou anule uma indevida.',
    en: 'Add a forgotten punch, or annul a wrong one.',
  },
  'about.justification': {
    pt: 'Explique um atraso ou uma saída antecipada.',
    en: 'Explain arriving late or leaving early.',
  },
  'about.absence': {
    pt: 'Informe horas ou dias fora, passados ou futuros.',
    en: 'Report hours or days away, past or future.',
  },
  forSomeone: {
    pt: 'Ao pedir por outra pessoa, seu nome fica registrado na solicitação.',
    en: 'When you file for someone else, your name is kept on the request.',
  },
  when: { pt: 'Quando', en: 'When' },
  why: { pt: 'Por quê', en: 'Why' },
  date: { pt: 'Data', en: 'Date' },
  firstDay: { pt: 'Primeiro dia', en: 'First day' },
  lastDay: { pt: 'Último dia', en: 'Last day' },
  partOfDay: { pt: 'Só parte do dia', en: 'Only part of the day' },
  start: { pt: 'Início', en: 'From' },
  end: { pt: 'Fim', en: 'Until' },
  endHint: {
    pt: 'Em branco, vale até o fim da jornada.',
    en: 'If left blank, it runs until the shift ends.',
  },
  timeToAdd: { pt: 'Horário a incluir', en: 'Time to add' },
  nthTimeToAdd: { pt: 'Horário a incluir ({{number}}º)', en: 'Time to add ({{number}})' },
  anotherTime: { pt: 'Incluir outro horário', en: 'Add another time' },
  removeTime: { pt: 'Remover o {{number}}º horário', en: 'Remove time {{number}}' },
  useLikely: { pt: 'Usar {{times}}', en: 'Use {{times}}' },
  dayPunches: {
    pt: 'Marcações do dia. Selecione só as que devem ser anuladas.',
    en: 'The day’s punches. Select only those that should be annulled.',
  },
  noPunches: { pt: 'Este dia não tem marcações.', en: 'This day has no punches.' },
  punchesUnavailable: {
    pt: 'Não foi possível carregar as marcações do dia. Você ainda pode incluir horários.',
    en: 'The day’s punches could not be loaded. You can still add times.',
  },
  reason: { pt: 'Motivo', en: 'Reason' },
  text: { pt: 'O que aconteceu', en: 'What happened' },
  forgotText: {
    pt: 'Esqueci de bater o ponto neste horário.',
    en: 'I forgot to punch at this time.',
  },
  textHint: {
    pt: 'De {{min}} a {{max}} caracteres ({{length}} até agora).',
    en: '{{min}} to {{max}} characters ({{length}} so far).',
  },
  document: { pt: 'Documento (opcional)', en: 'Document (optional)' },
  documentNeeded: { pt: 'Documento (obrigatório)', en: 'Document (required)' },
  documentHint: {
    pt: 'Foto ou PDF de até 10 MB, visível só para o colaborador e quem analisa.',
    en: 'A photo or a PDF of up to 10 MB, seen only by the employee and reviewers.',
  },
  'source.camera': { pt: 'Fotografar', en: 'Take a photo' },
  'source.gallery': { pt: 'Galeria', en: 'Gallery' },
  'source.files': { pt: 'Escolher arquivo', en: 'Choose a file' },
  attached: { pt: 'Documento anexado', en: 'Attached document' },
  removeDocument: { pt: 'Remover o documento', en: 'Remove the document' },
  send: { pt: 'Enviar solicitação', en: 'Send request' },
  sent: { pt: 'Solicitação enviada', en: 'Request sent' },
  queued: {
    pt: 'Solicitação salva. Ela será enviada assim que houver conexão.',
    en: 'Request saved. It will be sent as soon as there is a connection.',
  },
});
