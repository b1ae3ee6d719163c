import { defineTexts } from '../texts';

export const setupTexts = defineTexts('setup', {
  intro: {
    pt: 'Estes dados aparecem nos comprovantes e nos arquivos de fiscalização.',
    en: 'These details appear on receipts and in the inspection files.',
  },
  legalName: { pt: 'Razão social', en: 'Legal name' },
  cnpj: { pt: 'CNPJ', en: 'CNPJ' },
  asPerson: { pt: 'Sou pessoa física', en: 'I employ as an individual' },
  asCompany: { pt: 'Sou pessoa jurídica', en: 'I employ as a company' },
  personName: { pt: 'Nome do empregador', en: 'Employer’s name' },
  cpf: { pt: 'CPF do empregador', en: 'Employer’s CPF' },
  caepf: { pt: 'CAEPF (opcional)', en: 'CAEPF (optional)' },
  caepfHint: {
    pt: 'De produtor rural ou profissional liberal. O empregador doméstico não tem.',
    en: 'Of a farmer or a self-employed professional. A household has none.',
  },
  cno: { pt: 'CNO (opcional)', en: 'CNO (optional)' },
  cnoHint: { pt: 'Só para obra de construção civil.', en: 'Only for a building site.' },
  nickname: { pt: 'Apelido (opcional)', en: 'Nickname (optional)' },
  nicknameHint: {
    pt: 'Como “Loja Centro”. Distingue as filiais nas telas e não sai nos documentos.',
    en: 'Such as “Downtown”. It tells branches apart on screen, and is on no document.',
  },
  address: { pt: 'Endereço de trabalho', en: 'Workplace address' },
  timezone: { pt: 'Fuso horário', en: 'Time zone' },
  timezoneHint: {
    pt: 'Vale para todos os horários e não pode ser trocado depois.',
    en: 'It applies to every time, and cannot be changed later.',
  },
  adminCpf: { pt: 'Seu CPF', en: 'Your CPF' },
  adminCpfHint: {
    pt: 'A lei pede o CPF de quem altera os cadastros.',
    en: 'The law asks for the CPF of whoever changes the records.',
  },
  create: { pt: 'Criar a empresa', en: 'Create the company' },
  invited: {
    pt: 'Veio bater ponto? Abra o link do convite que a sua empresa enviou por e-mail.',
    en: 'Here to punch? Open the invite link that your company e-mailed you.',
  },
  'zone.America/Sao_Paulo': {
    pt: 'Brasília: Sul, Sudeste, GO e DF (UTC−3)',
    en: 'Brasília: South, Southeast, GO and DF (UTC−3)',
  },
  'zone.America/Bahia': { pt: 'Bahia (UTC−3)', en: 'Bahia (UTC−3)' },
  'zone.America/Fortaleza': {
    pt: 'CE, MA, PB, PI e RN (UTC−3)',
    en: 'CE, MA, PB, PI and RN (UTC−3)',
  },
  'zone.America/Recife': { pt: 'Pernambuco (UTC−3)', en: 'Pernambuco (UTC−3)' },
  'zone.America/Maceio': { pt: 'Alagoas e Sergipe (UTC−3)', en: 'Alagoas and Sergipe (UTC−3)' },
  'zone.America/Araguaina': { pt: 'Tocantins (UTC−3)', en: 'Tocantins (UTC−3)' },
  'zone.America/Belem': {
    pt: 'Amapá e leste do Pará (UTC−3)',
    en: 'Amapá and eastern Pará (UTC−3)',
  },
  'zone.America/Santarem': { pt: 'Oeste do Pará (UTC−3)', en: 'Western Pará (UTC−3)' },
  'zone.America/Manaus': {
    pt: 'Manaus e leste do Amazonas (UTC−4)',
    en: 'Manaus and eastern Amazonas (UTC−4)',
  },
  'zone.America/Cuiaba': { pt: 'Mato Grosso (UTC−4)', en: 'Mato Grosso (UTC−4)' },
  'zone.America/Campo_Grande': {
    pt: 'Mato Grosso do Sul (UTC−4)',
    en: 'Mato Grosso do Sul (UTC−4)',
  },
  'zone.America/Porto_Velho': { pt: 'Rondônia (UTC−4)', en: 'Rondônia (UTC−4)' },
  'zone.America/Boa_Vista': { pt: 'Roraima (UTC−4)', en: 'Roraima (UTC−4)' },
  'zone.America/Rio_Branco': { pt: 'Acre (UTC−5)', en: 'Acre (UTC−5)' },
  'zone.America/Eirunepe': { pt: 'Oeste do Amazonas (UTC−5)', en: 'Western Amazonas (UTC−5)' },
  'zone.America/Noronha': { pt: 'Fernando de Noronha (UTC−2)', en: 'Fernando de Noronha (UTC−2)' },

  nextStep: {
    pt: 'Próximo passo · {{step}} de {{steps}}',
    en: 'Next step · {{step}} of {{steps}}',
  },
  'step.Shifts': { pt: 'Cadastre a primeira escala', en: 'Add the first shift' },
  'step.Shifts.why': {
    pt: 'A escala diz quantas horas são previstas em cada dia. Há modelos prontos, como 5x2 e 12x36.',
    en: 'A shift says how many hours are expected each day. There are presets, such as 5x2 and 12x36.',
  },
  'step.Shifts.action': { pt: 'Criar escala', en: 'Create a shift' },
  'step.Teams': { pt: 'Crie a primeira equipe', en: 'Add the first team' },
  'step.Teams.why': {
    pt: 'Cada equipe tem os seus gestores e fecha o mês em separado. Uma só já basta.',
    en: 'Each team has its own managers and closes its own month. One is enough.',
  },
  'step.Teams.action': { pt: 'Criar equipe', en: 'Create a team' },
  'step.Employees': { pt: 'Cadastre os colaboradores', en: 'Bring in your employees' },
  'step.Employees.why': {
    pt: 'Quem tem e-mail recebe um convite. Para bater ponto também, inclua o seu nome.',
    en: 'Those with an e-mail get an invite. To punch too, add yourself.',
  },
  'step.Employees.action': { pt: 'Adicionar colaborador', en: 'Add an employee' },
  import: { pt: 'Importar planilha', en: 'Import a spreadsheet' },
  ready: { pt: 'Tudo pronto para bater ponto', en: 'Ready for punching' },
  'ready.why': {
    pt: 'Acompanhe quem chegou, os atrasos e as solicitações no painel.',
    en: 'Follow arrivals, lateness and requests on the dashboard.',
  },
  'ready.action': { pt: 'Abrir o painel', en: 'Open the dashboard' },
  lists: { pt: 'Cadastros', en: 'Records' },
  count_zero: { pt: 'Nenhum cadastro ainda', en: 'Nothing here yet' },
  count_one: { pt: '{{count}} cadastro ativo', en: '{{count}} active record' },
  count_other: { pt: '{{count}} cadastros ativos', en: '{{count}} active records' },
  parameters: { pt: 'Tolerância, banco de horas e foto', en: 'Tolerance, time bank and photo' },
});
