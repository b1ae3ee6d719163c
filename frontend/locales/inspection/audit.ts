import { defineTexts } from '../texts';

export const auditTexts = defineTexts('audit', {
  intro: {
    pt: 'Confere se alguma marcação foi alterada ou apagada depois de registrada.',
    en: 'Checks whether any punch was altered or removed after it was recorded.',
  },
  again: { pt: 'Conferir de novo', en: 'Check again' },
  checking: { pt: 'Conferindo os registros', en: 'Checking the records' },
  intactTitle: { pt: 'Registros íntegros', en: 'The ledger is intact' },
  intact: {
    pt: 'Nenhuma marcação alterada ou faltando. Conferido em {{when}}.',
    en: 'No punch is altered or missing. Checked on {{when}}.',
  },
  brokenTitle: { pt: 'Os registros foram alterados', en: 'The ledger has been altered' },
  whatToDo: {
    pt: 'O aplicativo não permite isso: avise quem opera o servidor e preserve as cópias de segurança.',
    en: 'The app cannot do this: tell whoever runs the server, and keep the backups.',
  },
  punchCount: { pt: 'Marcações', en: 'Punches' },
  correctionCount: { pt: 'Incluídas por ajuste', en: 'Added by correction' },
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
    pt: 'Cada marcação ou ajuste está ligado ao anterior por um código hash.',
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

  nsr: { pt: 'NSR {{nsr}}', en: 'NSR {{nsr}}' },
  position: { pt: 'Posição {{sequence}} da cadeia', en: 'Chain position {{sequence}}' },
  'fault.missing': {
    pt: '{{record}}: o registro não existe mais.',
    en: '{{record}}: the record is gone.',
  },
  'fault.repeated': {
    pt: '{{record}}: o número aparece duas vezes.',
    en: '{{record}}: the number appears twice.',
  },
  'fault.altered': {
    pt: '{{record}}: difere do que foi gravado.',
    en: '{{record}}: it differs from what was recorded.',
  },
  'fault.tail_cut': {
    pt: '{{record}}: este registro e os seguintes foram apagados.',
    en: '{{record}}: this record and those after it were removed.',
  },
  'fault.past_head': {
    pt: '{{record}}: este número nunca foi emitido.',
    en: '{{record}}: this number was never issued.',
  },

  lastHash: { pt: 'Código da última marcação', en: 'Hash of the last punch' },
  lastHashHint: {
    pt: 'Ele depende de todas as marcações anteriores. Guardado fora do sistema, serve para provar depois que nenhuma foi reescrita.',
    en: 'It depends on every punch before it. Kept outside the system, it can later prove that none was rewritten.',
  },
});
