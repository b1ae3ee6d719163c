import { defineTexts } from '../texts';

export const reasonSetupTexts = defineTexts('reasonSetup', {
  intro: {
    pt: 'O que se pode alegar em uma ausência ou justificativa. Os motivos da lei já vêm prontos.',
    en: 'What an absence or a justification can be for. The law’s reasons come ready.',
  },
  add: { pt: 'Novo motivo', en: 'New reason' },
  empty: { pt: 'Nenhum motivo ativo', en: 'No active reasons' },
  own: { pt: 'Da empresa', en: 'Company’s own' },
  name: { pt: 'Nome', en: 'Name' },
  nameHint: {
    pt: 'Como aparece para quem pede, por exemplo “Folga de aniversário”.',
    en: 'As people see it when they ask, such as “Birthday off”.',
  },
  effect: { pt: 'Efeito', en: 'Effect' },
  effectHint: {
    pt: 'As solicitações já feitas mantêm o nome e o efeito que tinham.',
    en: 'Requests already filed keep the name and effect that they had.',
  },
  builtIn: {
    pt: '{{effect}}. O nome e o efeito de um motivo padrão não mudam.',
    en: '{{effect}}. A built-in reason keeps its name and effect.',
  },
  limit: { pt: 'Limite', en: 'Limit' },
  limitDays: { pt: 'Limite em dias', en: 'Limit in days' },
  limitHint: {
    pt: 'Passar do limite gera um alerta, sem impedir a aprovação.',
    en: 'Passing the limit gives a warning, and does not stop approval.',
  },
  legalHint: {
    pt: 'Em branco, vale o da lei: {{limit}}.',
    en: 'If left blank, the law’s applies: {{limit}}.',
  },
  limitPer: { pt: 'Contagem dos dias', en: 'How the days count' },
  'per.occasion': { pt: 'Seguidos', en: 'In a row' },
  'per.year': { pt: 'Em 12 meses', en: 'In 12 months' },
  paperwork: { pt: 'Documento e folha', en: 'Document and payroll' },
  document: { pt: 'Documento', en: 'Document' },
  required: { pt: 'Obrigatório', en: 'Required' },
  needsDocument: { pt: 'Exigir documento', en: 'Require a document' },
  needsDocumentHint: {
    pt: 'A solicitação só é enviada com uma foto ou um PDF.',
    en: 'A request is only sent with a photo or a PDF.',
  },
  payrollCode: { pt: 'Código na folha', en: 'Payroll code' },
  payrollCodeHint: {
    pt: 'Acompanha as datas na planilha de afastamentos do mês.',
    en: 'It goes with the dates in the month’s sheet of leaves.',
  },
});
