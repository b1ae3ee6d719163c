import { defineTexts } from '../texts';

export const personPageTexts = defineTexts('person-page', {
  edit: { pt: 'Editar', en: 'Edit' },
  today: { pt: 'Situação atual', en: 'At present' },
  registration: { pt: 'Matrícula\u00a0{{number}}', en: 'Registration {{number}}' },
  hired: { pt: 'Admissão', en: 'Hired' },
  arrived: { pt: 'Transferência de outra filial', en: 'Transferred from another branch' },
  tracked: { pt: 'Início do controle', en: 'Tracking starts' },
  'tracked.byPunch': {
    pt: 'É o dia da primeira marcação.',
    en: 'It is the day of their first punch.',
  },
  'tracked.byRecord': { pt: 'Definido no cadastro.', en: 'Set on their record.' },
  vacation: { pt: 'Férias', en: 'Vacation' },
  leave: { pt: 'Afastamento', en: 'Leave' },
  openDay: { pt: 'Abrir o dia', en: 'Open the day' },
  openVacation: { pt: 'Abrir as férias', en: 'Open the vacation' },
  set: { pt: 'Cadastrado', en: 'Set' },
  notSet: { pt: 'Não cadastrado', en: 'Not set' },

  login: { pt: 'Conta vinculada', en: 'Linked account' },
  loginByCpf: { pt: '{{name}}, por CPF', en: '{{name}}, by CPF' },
  unlink: { pt: 'Desvincular', en: 'Unlink' },
  unlinkTitle: { pt: 'Desvincular esta conta?', en: 'Unlink this account?' },
  'unlinkText.other': {
    pt: 'A conta {{account}} perde agora todo o acesso a esta empresa. As marcações e o histórico de {{name}} são mantidos; as que ainda estiverem no aparelho não serão enviadas.',
    en: 'The account {{account}} loses all access to this company at once. The punches and history of {{name}} are kept; any still on the device will not be sent.',
  },
  'unlinkText.own': {
    pt: 'Esta é a sua conta. Você continua como administrador, mas deixa de bater ponto como {{name}}.',
    en: 'This is your own account. You stay an admin, but stop punching as {{name}}.',
  },
  unlinkClearsEmail: {
    pt: 'O e-mail também sai do cadastro. Informe o correto para enviar um novo convite.',
    en: 'The e-mail is taken off the record too. Enter the right one to send a new invite.',
  },
  unlinked: { pt: 'Conta desvinculada', en: 'Account unlinked' },

  employment: { pt: 'Vínculo', en: 'Employment' },
  'employment.open': {
    pt: 'Para desligar, informe o último dia. Até lá, nada muda.',
    en: 'To deactivate, give a last day. Until then nothing changes.',
  },
  'employment.notice': {
    pt: 'Trabalha até {{date}}, com acesso, crachá e PIN.',
    en: 'Works until {{date}}, with their access, badge and PIN.',
  },
  'employment.ended': { pt: 'Trabalhou até {{date}}.', en: 'Worked until {{date}}.' },
  correctLastDay: { pt: 'Corrigir o último dia', en: 'Correct the last day' },
  lastDayCorrected: { pt: 'Último dia corrigido', en: 'Last day corrected' },
});
