import { defineTexts } from '../texts';

export const closingTexts = defineTexts('closing', {
  intro: {
    pt: 'Resolva as pendências, feche o mês e acompanhe as assinaturas.',
    en: 'Settle what is pending, close the month and follow the signatures.',
  },
  emptyTitle: { pt: 'Nada para fechar neste mês', en: 'Nothing to close in this month' },
  empty: {
    pt: 'Nenhuma equipe sua tinha colaboradores no período.',
    en: 'None of your teams had employees in the period.',
  },
  'status.open': { pt: 'Aberto', en: 'Open' },
  'status.closed': { pt: 'Fechado', en: 'Closed' },
  'status.signed': { pt: 'Assinado', en: 'Signed' },
  range: { pt: '{{from}} a {{to}}', en: '{{from}} to {{to}}' },
  people_one: { pt: '{{count}} pessoa', en: '{{count}} person' },
  people_other: { pt: '{{count}} pessoas', en: '{{count}} people' },
  teamsClosed: {
    pt: 'Equipes fechadas: {{closed}} de {{total}}',
    en: 'Teams closed: {{closed}} of {{total}}',
  },
  peopleClosed: {
    pt: 'Pessoas com o mês fechado: {{closed}} de {{total}}',
    en: 'People closed: {{closed}} of {{total}}',
  },
  signatures: {
    pt: 'Assinaturas: {{signed}} de {{total}}',
    en: 'Signatures: {{signed}} of {{total}}',
  },
  closedBy: { pt: 'Fechado por {{name}} em {{at}}', en: 'Closed by {{name}} on {{at}}' },
  notOver: {
    pt: 'O período está em andamento e pode ser fechado depois de {{to}}.',
    en: 'The period is under way, and can be closed after {{to}}.',
  },
  blocked_one: {
    pt: '{{count}} solicitação pendente impede o fechamento.',
    en: '{{count}} pending request blocks the closing.',
  },
  blocked_other: {
    pt: '{{count}} solicitações pendentes impedem o fechamento.',
    en: '{{count}} pending requests block the closing.',
  },
  clearTitle: { pt: 'Nenhuma pendência', en: 'Nothing to settle' },
  clear: {
    pt: 'Não há solicitações, dias incompletos, faltas nem marcações a conferir.',
    en: 'There are no requests, incomplete days, absences or punches to check.',
  },
  outOfReachTitle: { pt: 'Estas pessoas mudaram de equipe', en: 'These people have changed teams' },
  outOfReach: {
    pt: 'O gestor atual delas ou um administrador pode vê-las.',
    en: 'Their current manager or an admin can see them.',
  },

  'view.teams': { pt: 'Equipes', en: 'Teams' },
  'view.pending_request': { pt: 'Solicitações pendentes', en: 'Pending requests' },
  'view.incomplete_day': { pt: 'Dias incompletos', en: 'Incomplete days' },
  'view.inverted_day': { pt: 'Dias invertidos', en: 'Inverted days' },
  'view.absence': { pt: 'Faltas sem justificativa', en: 'Unexplained absences' },
  'view.mocked_punch': { pt: 'Localização simulada', en: 'Simulated location' },
  'view.drifted_punch': { pt: 'Relógio divergente', en: 'Clock drift' },
  'view.offline_punch': { pt: 'Marcações sem conexão', en: 'Offline punches' },
  'view.silent_terminal': { pt: 'Terminais sem contato', en: 'Silent terminals' },
  'view.unread_clock': { pt: 'Relógios não lidos', en: 'Unread clocks' },
  'view.late_punch': { pt: 'Fora do fechamento', en: 'Left out of the closing' },
  'view.unsigned': { pt: 'Falta assinar', en: 'Yet to sign' },
  'view.closable': { pt: 'Falta fechar', en: 'Yet to close' },
  'view.left': { pt: 'Saíram sem assinar', en: 'Left without signing' },
  'view.objected': { pt: 'Com ressalva', en: 'With an objection' },
  'view.signed': { pt: 'Sem ressalva', en: 'With no objection' },
  'about.teams': {
    pt: 'Abra uma equipe para fechá-la ou reabri-la separadamente.',
    en: 'Open a team to close or reopen it by itself.',
  },
  'about.pending_request': {
    pt: 'Aprove ou recuse cada uma antes de fechar.',
    en: 'Approve or reject each one before closing.',
  },
  'about.incomplete_day': {
    pt: 'Fechado assim, o dia fica sem saldo e fora do banco de horas.',
    en: 'Closed as it is, the day has no balance and stays out of the time bank.',
  },
  'about.inverted_day': {
    pt: 'Entradas e saídas parecem trocadas. Em geral, a primeira marcação é da jornada anterior.',
    en: 'Ins and outs look swapped. Usually the first punch belongs to the workday before.',
  },
  'about.absence': {
    pt: 'Fechada assim, a falta sai do banco de horas ou é descontada na folha.',
    en: 'Closed as it is, the absence is taken from the time bank or from pay.',
  },
  'about.mocked_punch': {
    pt: 'O celular informou que a localização veio de outro aplicativo. As marcações contam.',
    en: 'The phone said that another app supplied the position. The punches count.',
  },
  treat: { pt: 'Tratar os dias', en: 'Treat the days' },
  'about.drifted_punch': {
    pt: 'O horário não pôde ser confirmado. A marcação de celular só conta se for aceita.',
    en: 'The time could not be confirmed. A phone’s punch counts only if it is accepted.',
  },
  'about.offline_punch': {
    pt: 'Feitas no celular sem conexão. Contam com o horário do aparelho.',
    en: 'Made on a phone with no connection. They count at the device’s time.',
  },
  'about.silent_terminal': {
    pt: 'Podem guardar marcações do período que ainda não chegaram. Um aparelho revogado ou trocado aparece aqui até ser resolvido em Terminais.',
    en: 'They may hold punches of the period that have not arrived. A revoked or replaced device stays here until it is settled in Terminals.',
  },
  'about.unread_clock': {
    pt: 'O último arquivo importado não chega ao fim do período. Um administrador pode enviar um mais recente.',
    en: 'The last imported file stops short of the period’s end. An admin can send a newer one.',
  },
  'about.late_punch': {
    pt: 'Estão registradas, mas fora das horas fechadas. Para que contem, reabra o período e aceite as de celular com relógio divergente.',
    en: 'They are recorded, but not in the closed hours. To count them, reopen the period and accept any from a phone with clock drift.',
  },
  'about.unsigned': {
    pt: 'Cada pessoa assina no próprio espelho, no terminal ou em papel. Para anexar a via assinada, abra o espelho dela.',
    en: 'Each person signs on their own mirror, at a terminal or on paper. Open their mirror to attach a signed copy.',
  },
  'about.closable': {
    pt: 'Já saíram da empresa ou ficaram em aberto. Abra o espelho para conferir e fechar.',
    en: 'They have left, or are still open. Open the mirror to check it and close it.',
  },
  'about.left': {
    pt: 'O período não espera por elas, mas a via assinada em papel pode ser anexada.',
    en: 'The period does not wait for them, but a copy signed on paper can be attached.',
  },
  'about.objected': {
    pt: 'Assinaram, mas discordam de algo no espelho.',
    en: 'They signed, but disagree with something in the mirror.',
  },
  'about.signed': {
    pt: 'Assinaram e concordam com o espelho.',
    en: 'They signed, and agree with the mirror.',
  },
  lastHeard: { pt: 'Último contato em {{at}}', en: 'Last heard from on {{at}}' },
  signedAt: { pt: 'Assinou em {{at}}', en: 'Signed on {{at}}' },
  remindedAt: { pt: 'Lembrete enviado em {{at}}', en: 'Reminded on {{at}}' },
  notSigned: { pt: 'Ainda não assinou', en: 'Has not signed yet' },

  close: { pt: 'Fechar o mês', en: 'Close the month' },
  closeAll: { pt: 'Fechar todas as equipes', en: 'Close all teams' },
  closeTitle: { pt: '{{month}}: fechar o período?', en: 'Close {{month}}?' },
  closeText_one: {
    pt: 'As horas de {{count}} pessoa ficam congeladas, e ela é convidada a assinar. Só um administrador pode reabrir.',
    en: 'The hours of {{count}} person are frozen, and they are asked to sign. Only an admin can reopen.',
  },
  closeText_other: {
    pt: 'As horas de {{count}} pessoas ficam congeladas, e elas são convidadas a assinar. Só um administrador pode reabrir.',
    en: 'The hours of {{count}} people are frozen, and they are asked to sign. Only an admin can reopen.',
  },
  acknowledge: {
    pt: 'Conferi estas pendências e aceito fechar assim',
    en: 'I have checked these and accept closing with them',
  },
  acknowledgeHint: {
    pt: 'Seu nome fica registrado no fechamento.',
    en: 'Your name is kept on the closing.',
  },
  confirmClose: { pt: 'Fechar período', en: 'Close period' },
  closed: { pt: 'Período fechado', en: 'Period closed' },
  remind: { pt: 'Cobrar assinaturas', en: 'Remind the rest' },
  reminded_zero: {
    pt: 'Nenhum lembrete novo: cada pessoa recebe no máximo um por dia.',
    en: 'No new reminder: each person gets one a day at most.',
  },
  reminded_one: { pt: '{{count}} lembrete enviado.', en: '{{count}} reminder sent.' },
  reminded_other: { pt: '{{count}} lembretes enviados.', en: '{{count}} reminders sent.' },
  withoutEmail_one: {
    pt: '{{count}} pessoa não tem e-mail, e só verá o aviso no aplicativo.',
    en: '{{count}} person has no e-mail, and will see the notice only in the app.',
  },
  withoutEmail_other: {
    pt: '{{count}} pessoas não têm e-mail, e só verão o aviso no aplicativo.',
    en: '{{count}} people have no e-mail, and will see the notice only in the app.',
  },
  reopen: { pt: 'Reabrir', en: 'Reopen' },
  reopenTitle: { pt: 'Reabrir o período de {{team}}?', en: 'Reopen the period of {{team}}?' },
  reopenText: {
    pt: 'As horas voltam a ser calculadas e as assinaturas perdem o efeito. Todos precisarão assinar de novo.',
    en: 'The hours are worked out again and the signatures are voided. Everyone will have to sign again.',
  },
  reopenReason: { pt: 'Motivo', en: 'Reason' },
  confirmReopen: { pt: 'Reabrir período', en: 'Reopen period' },
  reopened: { pt: 'Período reaberto', en: 'Period reopened' },

  sign: { pt: 'Assinar fechamento', en: 'Sign closing' },
  awaitsYou: { pt: 'Confira suas horas e assine', en: 'Check your hours and sign' },
  awaitsEmployee: {
    pt: 'Aguardando a assinatura do colaborador',
    en: 'Waiting for the employee’s signature',
  },
  signedOn: { pt: 'Assinado em {{at}}', en: 'Signed on {{at}}' },
  objectedOn: { pt: 'Assinado com ressalva em {{at}}', en: 'Signed with an objection on {{at}}' },
  signText: {
    pt: 'Declaro que conferi meu espelho de ponto de {{from}} a {{to}}. A assinatura não pode ser alterada depois.',
    en: 'I declare that I have checked my mirror from {{from}} to {{to}}. The signature cannot be changed afterwards.',
  },
  disagree: {
    pt: 'Discordo de algo e quero registrar uma ressalva',
    en: 'I disagree with something and want to object',
  },
  objection: { pt: 'Ressalva', en: 'Objection' },
  confirmSign: { pt: 'Assinar', en: 'Sign' },
  signed: { pt: 'Fechamento assinado', en: 'Closing signed' },
  mirrorHash: {
    pt: 'Código do espelho (SHA-256): {{hash}}',
    en: 'Mirror code (SHA-256): {{hash}}',
  },
  incompleteAccepted_one: {
    pt: '{{count}} dia incompleto foi aceito por {{name}} e ficou fora do banco de horas.',
    en: '{{count}} incomplete day was accepted by {{name}} and stays out of the time bank.',
  },
  incompleteAccepted_other: {
    pt: '{{count}} dias incompletos foram aceitos por {{name}} e ficaram fora do banco de horas.',
    en: '{{count}} incomplete days were accepted by {{name}} and stay out of the time bank.',
  },
});
