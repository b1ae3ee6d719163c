import { defineTexts } from '../texts';

export const payrollTexts = defineTexts('payroll', {
  intro: {
    pt: 'Gere o arquivo que o sistema de folha importa, sem redigitar nada.',
    en: 'Make the file that your payroll system imports, with nothing to retype.',
  },
  download: { pt: 'Baixar o arquivo', en: 'Download the file' },
  downloadProvisional: { pt: 'Baixar o arquivo provisório', en: 'Download the provisional file' },

  period: { pt: 'Mês e equipe', en: 'Month and team' },
  payDate: { pt: 'Data de pagamento', en: 'Pay date' },

  system: { pt: 'Sistema de folha', en: 'Payroll system' },
  'system.dominio': { pt: 'Domínio', en: 'Domínio' },
  'about.dominio': {
    pt: 'Importação de lançamentos, com as datas das faltas.',
    en: 'Entry import, with the dates of absences.',
  },
  'system.totvs-rm': { pt: 'TOTVS RM', en: 'TOTVS RM' },
  'about.totvs-rm': { pt: 'Importação de movimento do Labore.', en: 'Labore’s movement import.' },
  'system.sage': { pt: 'Sage/IOB', en: 'Sage/IOB' },
  'about.sage': { pt: 'Ponto padrão da Folhamatic.', en: 'Folhamatic’s standard time-clock file.' },
  ownLayout: { pt: 'Leiaute próprio da empresa.', en: 'A layout of your own.' },
  edition: { pt: 'Versão do leiaute', en: 'Edition of the layout' },
  'edition.dominio': { pt: '48 posições', en: '48 characters' },
  'edition.dominio-43': { pt: '43 posições', en: '43 characters' },
  'edition.totvs-rm': { pt: '81 posições', en: '81 characters' },
  'edition.sage': { pt: 'Windows 3', en: 'Windows 3' },
  'edition.sage-50': { pt: 'Windows 4', en: 'Windows 4' },
  published: {
    pt: 'Segue o leiaute publicado pelo fabricante. Confira a primeira importação.',
    en: 'Follows the vendor’s published layout. Check the first import.',
  },
  ownLayouts: { pt: 'Leiautes para outros sistemas', en: 'Layouts for other systems' },

  items: { pt: 'Rubricas e códigos', en: 'Pay items and codes' },
  code: { pt: 'Código {{code}}', en: 'Code {{code}}' },
  noCode: { pt: 'Sem código', en: 'No code' },
  notSent: { pt: 'Não enviada', en: 'Not sent' },
  absenceDays_one: { pt: '{{count}} dia', en: '{{count}} day' },
  absenceDays_other: { pt: '{{count}} dias', en: '{{count}} days' },
  lostRest_one: { pt: '{{count}} semana', en: '{{count}} week' },
  lostRest_other: { pt: '{{count}} semanas', en: '{{count}} weeks' },
  nothingToSend: {
    pt: 'Nenhuma rubrica tem total neste mês. Horas que foram para o banco não entram na folha.',
    en: 'No pay item has a total this month. Hours that went to the bank do not reach payroll.',
  },
  byEmployee: { pt: 'Ver por colaborador', en: 'See by employee' },
  editCodes: { pt: 'Editar os códigos', en: 'Edit the codes' },
  askAdmin: {
    pt: 'Peça a um administrador para ajustar os códigos.',
    en: 'Ask an admin to set the codes.',
  },

  check: { pt: 'Conferência', en: 'Check' },
  provisional: {
    pt: 'Há dias que ainda não foram fechados, então os totais podem mudar.',
    en: 'Some days are not closed yet, so the totals can still change.',
  },
  goToClosing: { pt: 'Ir para o fechamento', en: 'Go to Closing' },
  cannotWrite: { pt: 'O arquivo ainda não pode ser gerado', en: 'The file cannot be made yet' },
  more: { pt: 'E mais {{count}}.', en: 'And {{count}} more.' },
  incomplete_one: { pt: '{{count}} dia incompleto', en: '{{count}} incomplete day' },
  incomplete_other: { pt: '{{count}} dias incompletos', en: '{{count}} incomplete days' },
  incompleteHint: {
    pt: 'Um dia com marcação faltando não gera hora extra nem desconto.',
    en: 'A day with a missing punch gives neither overtime nor a deduction.',
  },
  acceptedBy: { pt: 'Aceito por {{name}}', en: 'Accepted by {{name}}' },
  uncorrected: { pt: 'A corrigir', en: 'To be corrected' },
  seeAll: { pt: 'Ver todos', en: 'See all' },
  preview: { pt: 'Prévia do arquivo', en: 'Preview of the file' },
  lines_zero: { pt: 'O arquivo sairá vazio.', en: 'The file will be empty.' },
  lines_one: { pt: '{{count}} linha', en: '{{count}} line' },
  lines_other: { pt: '{{count}} linhas', en: '{{count}} lines' },
  firstLines: {
    pt: 'Primeiras {{shown}} de {{total}} linhas',
    en: 'First {{shown}} of {{total}} lines',
  },

  'codes.intro': {
    pt: 'Use os mesmos códigos do seu sistema de folha. A contabilidade sabe quais são.',
    en: 'Use the same codes as your payroll system. Your accountant will know them.',
  },
  'codes.company': { pt: 'Empresa e colaboradores', en: 'Company and employees' },
  companyCode: { pt: 'Código da empresa', en: 'Company code' },
  employeeCodes: { pt: 'Códigos dos colaboradores', en: 'Employee codes' },
  employeeCodesHint: {
    pt: 'Cada pessoa vai para a folha com a sua matrícula, a menos que você defina outro código.',
    en: 'Each person goes to payroll under their registration, unless you set another code.',
  },
  'codes.items': { pt: 'Código de cada rubrica', en: 'Code of each pay item' },
  'codes.itemsHint': {
    pt: 'Rubricas com o mesmo código são somadas. Desmarque as que a folha calcula sozinha.',
    en: 'Items with the same code are added up. Untick those that payroll works out itself.',
  },
  send: { pt: 'Enviar {{item}}', en: 'Send {{item}}' },
  hourFormat: { pt: 'Formato das horas', en: 'Hour format' },
  'hourFormat.decimal': { pt: 'Decimais', en: 'Decimal' },
  'hourFormat.hours_minutes': { pt: 'Horas e minutos', en: 'Hours, minutes' },
  'hourFormat.minutes': { pt: 'Minutos', en: 'Minutes' },
  hourFormatHint: {
    pt: 'Dez horas e meia saem como {{example}}. Escolha o mesmo formato ao importar.',
    en: 'Ten and a half hours are written as {{example}}. Choose the same format on importing.',
  },
  'codes.rules': { pt: 'Como a sua folha conta', en: 'How your payroll counts' },
  reducedNightHours: { pt: 'Enviar a hora noturna já reduzida', en: 'Send reduced night hours' },
  reducedNightHoursHint: {
    pt: '7 horas de relógio saem como 8. Ligue se a folha não faz essa conversão.',
    en: '7 hours by the clock go as 8. Switch it on if payroll does not convert them.',
  },

  registration: { pt: 'Matrícula {{registration}}', en: 'Registration {{registration}}' },
  employeeCode: { pt: 'Código na folha', en: 'Payroll code' },
  employeeCodeHint: {
    pt: 'Deixe em branco para usar a matrícula, {{registration}}.',
    en: 'Leave it empty to use the registration, {{registration}}.',
  },
  searchEmployees: { pt: 'Nome, matrícula ou código', en: 'Name, registration or code' },
  noEmployees: { pt: 'Nenhum colaborador cadastrado', en: 'No employees yet' },
});
