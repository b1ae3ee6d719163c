import { defineTexts } from '../texts';

export const auditTexts = defineTexts('audit', {
  intro: {
    pt: 'Confere se marcações, correções ou meses fechados foram alterados fora do aplicativo.',
    en: 'Checks whether punches, corrections or closed months were altered outside the app.',
  },
  again: { pt: 'Conferir de novo', en: 'Check again' },
  checking: { pt: 'Conferindo os registros', en: 'Checking the records' },
  intactTitle: { pt: 'Registros íntegros', en: 'The ledger is intact' },
  intact: {
    pt: 'Nenhum registro alterado ou faltando. Conferido em {{when}}.',
    en: 'No record is altered or missing. Checked on {{when}}.',
  },
  brokenTitle: { pt: 'Os registros foram alterados', en: 'The ledger has been altered' },
  whatToDo: {
    pt: 'O aplicativo não permite isso: avise quem opera o servidor e preserve as cópias de segurança.',
    en: 'The app cannot do this: tell whoever runs the server, and keep the backups.',
  },
  punchCount: { pt: 'Marcações', en: 'Punches' },
  correctionCount: { pt: 'Incluídas por correção', en: 'Added by correction' },
  changeCount: { pt: 'Registros de cadastro', en: 'Company and staff records' },
  lastNsr: { pt: 'Último NSR', en: 'Last NSR' },
  passed: { pt: 'Confere', en: 'Passed' },
  failed: { pt: 'Falhou', en: 'Failed' },

  'name.nsr_run': { pt: 'Sequência de NSR', en: 'NSR run' },
  'about.nsr_run': {
    pt: 'Os números vão de 1 ao último, sem falha nem repetição.',
    en: 'Numbers go from 1 to the last, with no gap or repeat.',
  },
  'name.hash_chain': { pt: 'Cadeia de marcações', en: 'Punch chain' },
  'about.hash_chain': {
    pt: 'Cada marcação ou correção está ligada à anterior por um código hash.',
    en: 'Each punch or correction is tied to the one before by a hash.',
  },
  'name.fiscal_chain': { pt: 'Cadeia do AFD', en: 'AFD chain' },
  'about.fiscal_chain': {
    pt: 'Os códigos impressos nos comprovantes se encadeiam até o último.',
    en: 'The hashes printed on receipts link up to the last one.',
  },
  'name.fiscal_records': { pt: 'Linhas do AFD', en: 'AFD lines' },
  'about.fiscal_records': {
    pt: 'Cada linha traz a mesma pessoa e o mesmo horário da sua marcação.',
    en: 'Each line has the same person and time as its punch.',
  },
  'name.annulments': {
    pt: 'Marcações anuladas, aceitas ou movidas',
    en: 'Annulled, accepted or moved punches',
  },
  'about.annulments': {
    pt: 'Autor, data e motivo de cada uma são os do histórico de alterações.',
    en: 'The author, time and reason of each are those in the change log.',
  },
  'name.clock_punches': { pt: 'Marcações de relógios', en: 'Hardware clocks’ punches' },
  'about.clock_punches': {
    pt: 'As marcações importadas continuam todas como vieram no arquivo.',
    en: 'Imported punches are all still as their files gave them.',
  },
  'name.corrections': { pt: 'Motivos das correções', en: 'Reasons for corrections' },
  'about.corrections': {
    pt: 'Cada marcação incluída mantém o motivo com que foi aprovada.',
    en: 'Each added punch keeps the reason that it was approved with.',
  },
  'name.bank_entries': { pt: 'Lançamentos no banco de horas', en: 'Time bank entries' },
  'about.bank_entries': {
    pt: 'Cada lançamento e cada acerto desfeito confere com o histórico de alterações.',
    en: 'Each entry, and each undone settlement, agrees with the change log.',
  },
  'name.seals': { pt: 'Meses fechados', en: 'Closed months' },
  'about.seals': {
    pt: 'Cada espelho fechado confere com o seu código e com as horas dos relatórios.',
    en: 'Each closed mirror agrees with its hash, and with the hours in reports.',
  },
  'name.signatures': { pt: 'Assinaturas', en: 'Signatures' },
  'about.signatures': {
    pt: 'Assinaturas e ressalvas estão como foram feitas.',
    en: 'Signatures and objections are as they were given.',
  },

  found_one: { pt: '{{count}} registro com problema.', en: '{{count}} broken record.' },
  found_other: { pt: '{{count}} registros com problema.', en: '{{count}} broken records.' },
  breaks: { pt: 'Problemas encontrados ({{total}})', en: 'What was found ({{total}})' },
  firstBreaks: {
    pt: 'Os primeiros {{total}} problemas encontrados; há outros',
    en: 'The first {{total}} faults found; there are more',
  },
  nsr: { pt: 'NSR {{nsr}}', en: 'NSR {{nsr}}' },
  position: { pt: 'Posição {{sequence}} da cadeia', en: 'Chain position {{sequence}}' },
  'fault.missing': {
    pt: 'o registro não existe mais.',
    en: 'the record is gone.',
  },
  'fault.repeated': {
    pt: 'o número aparece duas vezes.',
    en: 'the number appears twice.',
  },
  'fault.altered': {
    pt: 'difere do que foi gravado.',
    en: 'it differs from what was recorded.',
  },
  'fault.tail_cut': {
    pt: 'este registro e os seguintes foram apagados.',
    en: 'this record and those after it were removed.',
  },
  'fault.past_head': {
    pt: 'este número nunca foi emitido.',
    en: 'this number was never issued.',
  },
  'fault.unlogged': {
    pt: 'o registro não foi feito pelo aplicativo.',
    en: 'the app did not make this record.',
  },
  'fault.unsealed': {
    pt: 'o mês está aberto sem ter sido reaberto no aplicativo.',
    en: 'the month is open, though nobody reopened it in the app.',
  },
  'fault.differs_from_seal': {
    pt: 'o que está gravado difere do espelho fechado.',
    en: 'what is stored differs from the closed mirror.',
  },

  lastHash: { pt: 'Código da última marcação', en: 'Hash of the last punch' },
  lastHashHint: {
    pt: 'Ele depende de todas as marcações anteriores. Guardado fora do sistema, serve para provar depois que nenhuma foi reescrita.',
    en: 'It depends on every punch before it. Kept outside the system, it can later prove that none was rewritten.',
  },
});
