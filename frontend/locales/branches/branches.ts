import { defineTexts } from '../texts';

export const branchTexts = defineTexts('branches', {
  transfer: { pt: 'Transferir de filial', en: 'Transfer to a branch' },
  transferTitle: { pt: 'Transferir {{name}}', en: 'Transfer {{name}}' },
  confirm: { pt: 'Transferir', en: 'Transfer' },
  branch: { pt: 'Filial de destino', en: 'To the branch' },
  date: { pt: 'Primeiro dia na filial', en: 'First day there' },
  noTeams: {
    pt: 'Esta filial ainda não tem equipes. Abra-a e crie uma antes de transferir.',
    en: 'This branch has no teams yet. Open it and add one before transferring.',
  },
  transferred: { pt: 'Transferência para {{name}} registrada', en: 'Transfer to {{name}} saved' },

  lastDay: { pt: 'Último dia', en: 'Last day' },
  firstDay: { pt: 'Primeiro dia', en: 'First day' },
  hiredOn: { pt: 'Admissão mantida', en: 'Hiring date kept' },
  bankLeft: { pt: 'Fica no banco de horas', en: 'Left in the time bank' },
  bank: { pt: 'Banco de horas transferido', en: 'Time bank brought' },
  due: { pt: 'Vencido, a pagar no destino', en: 'Due, to be paid there' },
  nextExpiry: { pt: 'Próximo vencimento', en: 'Next expiry' },
  bankLater: {
    pt: 'Este é o saldo de hoje. Será transferido o saldo que houver na data.',
    en: 'This is today’s balance. The bank moves on the day, as it stands then.',
  },
  agreementLost: {
    pt: 'A filial não tem o acordo “{{name}}”. Lá valem os parâmetros dela.',
    en: 'The branch has no agreement “{{name}}”, so its parameters apply there.',
  },
  shiftLost: {
    pt: 'Sem escala na filial, não haverá horas previstas nem saldo diário.',
    en: 'With no shift there, no hours are expected and no day has a balance.',
  },
  goes: {
    pt: 'Vão junto: login, perfil de acesso, cargo, crachá NFC, férias, afastamentos aprovados e os adicionais e vencimentos do banco.',
    en: 'These go too: login, role, position, NFC tag, vacations, approved leave, and the bank’s rates and expiries.',
  },
  stays: {
    pt: 'Cadastre de novo na filial: PIN, QR code, locais próprios e equipes que lidera.',
    en: 'Set again there: PIN, QR code, own sites and teams that they lead.',
  },

  goneTo: {
    pt: 'Transferência para {{name}}, a partir de {{date}}.',
    en: 'Transferred to {{name}}, from {{date}}.',
  },
  undo: { pt: 'Desfazer a transferência', en: 'Undo the transfer' },
  undoTitle: { pt: 'Desfazer a transferência de {{name}}?', en: 'Undo the transfer of {{name}}?' },
  undoText: {
    pt: 'A pessoa continua nesta filial, com o login e o banco de horas. Só é possível enquanto não houver marcação na outra.',
    en: 'They stay at this branch, with their login and time bank. It is possible only until they punch at the other.',
  },
  undoConfirm: { pt: 'Desfazer', en: 'Undo' },

  boardIntro: {
    pt: 'Como está o fechamento do mês em cada filial.',
    en: 'How the month’s closing stands at each branch.',
  },
  branchesClosed: {
    pt: 'Filiais fechadas: {{closed}} de {{total}}',
    en: 'Branches closed: {{closed}} of {{total}}',
  },
  'status.empty': { pt: 'Sem pessoas', en: 'Nobody' },
  'status.running': { pt: 'Em curso', en: 'Under way' },
  'status.open': { pt: 'Aberto', en: 'Open' },
  'status.closed': { pt: 'Fechado', en: 'Closed' },
  'status.signed': { pt: 'Assinado', en: 'Signed' },
  share: { pt: '{{part}} de {{total}}', en: '{{part}} of {{total}}' },
  period: { pt: 'Período', en: 'Period' },
  closedTeams: { pt: 'Equipes fechadas', en: 'Teams closed' },
  closedPeople: { pt: 'Pessoas com o mês fechado', en: 'People closed' },
  signed: { pt: 'Assinaturas', en: 'Signatures' },
  pendingRequests: { pt: 'Solicitações pendentes', en: 'Pending requests' },
  exceptions: { pt: 'Outras pendências', en: 'Other things to settle' },
  enter: { pt: 'Entrar nesta filial', en: 'Switch to this branch' },
  openClosing: { pt: 'Abrir o fechamento', en: 'Open its closing' },
});
