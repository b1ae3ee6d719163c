import { defineTexts } from '../texts';

export const personClosingTexts = defineTexts('personClosing', {
  open: { pt: 'Mês em aberto', en: 'The month is open' },
  closesWithTeam: {
    pt: 'Será fechado com a equipe, ou pode ser fechado à parte.',
    en: 'It will be closed with the team, or can be closed by itself.',
  },
  lastDay: { pt: 'Último dia de trabalho: {{date}}', en: 'Last day of work: {{date}}' },
  close: { pt: 'Fechar à parte', en: 'Close this person' },
  closeTitle: { pt: 'Fechar o mês de {{name}}?', en: 'Close the month of {{name}}?' },
  closeText: {
    pt: 'As horas desta pessoa ficam congeladas, e o espelho fica pronto para assinar. Só um administrador pode reabrir.',
    en: 'This person’s hours are frozen, and their mirror is ready to sign. Only an admin can reopen.',
  },
  leaveOwnOpen: {
    pt: 'Fechar os demais e deixar o meu mês em aberto',
    en: 'Close the others and leave my month open',
  },
  closed_one: { pt: 'Mês fechado para {{count}} pessoa', en: 'Month closed for {{count}} person' },
  closed_other: {
    pt: 'Mês fechado para {{count}} pessoas',
    en: 'Month closed for {{count}} people',
  },

  reopen: { pt: 'Reabrir à parte', en: 'Reopen this person' },
  reopenTitle: { pt: 'Reabrir o mês desta pessoa?', en: 'Reopen this person’s month?' },
  reopenText: {
    pt: 'As horas dela voltam a ser calculadas, e ela precisará assinar depois do novo fechamento. O mês dos colegas continua fechado, com as assinaturas.',
    en: 'Their hours are worked out again, and they will have to sign after the next closing. Colleagues stay closed, with their signatures.',
  },

  attach: { pt: 'Anexar via assinada', en: 'Attach signed copy' },
  attachText: {
    pt: 'Confira se o papel é desta pessoa e se o código do espelho, no pé da página, começa com {{code}}. O anexo vale como assinatura e não pode ser trocado.',
    en: 'Check that the paper is this person’s, and that the mirror code at its foot starts with {{code}}. The copy stands as the signature, and cannot be replaced.',
  },
  scanHint: {
    pt: 'Foto ou PDF do espelho assinado, até 10 MB.',
    en: 'A photo or PDF of the signed mirror, up to 10 MB.',
  },
  paperObjection: {
    pt: 'Ressalva escrita no papel (opcional)',
    en: 'Objection written on it (optional)',
  },
  confirmAttach: { pt: 'Anexar', en: 'Attach' },
  attached: { pt: 'Via assinada anexada', en: 'Signed copy attached' },
  scan: { pt: 'Via assinada', en: 'Signed copy' },
  viewScan: { pt: 'Ver via assinada', en: 'View signed copy' },
  'method.paper': {
    pt: 'Em papel. A data acima é a do anexo, feito por {{name}}.',
    en: 'On paper. The date above is when {{name}} attached the copy.',
  },
  'method.terminal': {
    pt: 'Com o PIN, no terminal {{name}}.',
    en: 'With the PIN, at the terminal {{name}}.',
  },
});
