import { defineTexts } from '../texts';

export const batchTexts = defineTexts('employee-batches', {
  selected_one: { pt: '{{number}} selecionado', en: '{{number}} selected' },
  selected_other: { pt: '{{number}} selecionados', en: '{{number}} selected' },
  clear: { pt: 'Limpar a seleção', en: 'Clear the selection' },
  move: { pt: 'Remanejar', en: 'Move' },
  moveTitle_one: { pt: 'Remanejar {{count}} pessoa', en: 'Move {{count}} person' },
  moveTitle_other: { pt: 'Remanejar {{count}} pessoas', en: 'Move {{count}} people' },
  moveText: {
    pt: 'Escolha só o que muda. O resto fica como está para cada pessoa.',
    en: 'Choose only what changes. The rest stays as each person has it.',
  },
  changeAgreement: { pt: 'Mudar o acordo', en: 'Change the agreement' },
  keep: { pt: 'Manter a atual', en: 'Keep the present one' },
  moved_zero: {
    pt: 'Nada mudou: todos já estavam assim',
    en: 'Nothing changed: everyone already had that',
  },
  moved_one: { pt: '{{count}} pessoa remanejada', en: '{{count}} person moved' },
  moved_other: { pt: '{{count}} pessoas remanejadas', en: '{{count}} people moved' },
  invite: { pt: 'Convidar', en: 'Invite' },
  inviteTitle: { pt: 'Enviar os convites?', en: 'Send the invites?' },
  inviteText: {
    pt: 'Dos selecionados, recebe o convite quem tem e-mail e ainda não entrou no Prumo.',
    en: 'Of those selected, everyone who has an e-mail and has not signed in yet gets an invite.',
  },
  sendInvites: { pt: 'Enviar', en: 'Send' },
  invited_zero: {
    pt: 'Ninguém a convidar: os selecionados já têm acesso ou não têm e-mail',
    en: 'Nobody to invite: those selected have access already, or no e-mail',
  },
  invited_one: { pt: '{{count}} convite sendo enviado', en: '{{count}} invite being sent' },
  invited_other: { pt: '{{count}} convites sendo enviados', en: '{{count}} invites being sent' },
  codes: { pt: 'Códigos', en: 'Codes' },
  codesTitle: { pt: 'Imprimir códigos de ativação?', en: 'Print activation codes?' },
  codesText: {
    pt: 'Dos selecionados, ganha um cartão quem não tem e-mail e ainda não criou a senha. Os códigos anteriores dessas pessoas deixam de valer.',
    en: 'Of those selected, everyone with no e-mail and no password yet gets a slip. Their earlier codes stop working.',
  },
  makeCodes: { pt: 'Gerar PDF', en: 'Make the PDF' },
  badges: { pt: 'Crachás', en: 'Badges' },
  tooManyToPrint: {
    pt: 'Imprima até {{limit}} de cada vez. Filtre por equipe.',
    en: 'Print up to {{limit}} at a time. Filter by team.',
  },
});
