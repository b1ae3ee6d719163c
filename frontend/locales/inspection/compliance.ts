import { defineTexts } from '../texts';

export const complianceTexts = defineTexts('compliance', {
  intro: {
    pt: 'O que a Portaria 671 exige de um registrador de ponto por programa (REP-P), e o que já está configurado.',
    en: 'What Portaria 671 asks of a software time recorder (REP-P), and what is already set.',
  },
  gaps_one: { pt: 'Falta {{count}} item', en: '{{count}} item is missing' },
  gaps_other: { pt: 'Faltam {{count}} itens', en: '{{count}} items are missing' },
  gapsText: {
    pt: 'O ponto funciona, mas comprovantes e arquivos ainda não atendem à Portaria. Quem opera o servidor obtém e configura o que falta.',
    en: 'Punching works, but receipts and files do not yet meet the Portaria. Whoever runs the server obtains and sets what is missing.',
  },
  allSet: {
    pt: 'O certificado, o registro no INPI e o desenvolvedor estão configurados.',
    en: 'The certificate, the INPI registration and the developer are all set.',
  },

  'state.set': { pt: 'Configurado', en: 'Set' },
  'state.missing': { pt: 'Pendente', en: 'Missing' },
  'state.untrusted': { pt: 'Não é ICP-Brasil', en: 'Not ICP-Brasil' },
  'state.expiring_one': { pt: 'Vence em {{count}} dia', en: 'Expires in {{count}} day' },
  'state.expiring_other': { pt: 'Vence em {{count}} dias', en: 'Expires in {{count}} days' },
  'state.out_of_date': { pt: 'Fora da validade', en: 'Out of date' },
  'state.outside': { pt: 'Fica com a empresa', en: 'Kept by the employer' },

  certificate: { pt: 'Certificado digital', en: 'Digital certificate' },
  'certificate.set': {
    pt: 'Assina os comprovantes, os espelhos, o AFD e o AEJ.',
    en: 'It signs receipts, mirrors, the AFD and the AEJ.',
  },
  'certificate.missing': {
    pt: 'Os documentos saem sem assinatura. É preciso um certificado A1 da ICP-Brasil, em nome do desenvolvedor.',
    en: 'Documents are issued unsigned. An ICP-Brasil A1 certificate in the developer’s name is needed.',
  },
  'certificate.untrusted': {
    pt: 'Os documentos são assinados, mas a fiscalização só aceita um certificado da ICP-Brasil.',
    en: 'Documents are signed, but an inspector accepts only an ICP-Brasil certificate.',
  },
  'certificate.expiring': {
    pt: 'Renove-o antes do vencimento, ou os documentos passam a sair sem assinatura.',
    en: 'Renew it before it expires, or documents will be issued unsigned.',
  },
  'certificate.out_of_date': {
    pt: 'Os documentos saem sem assinatura até que ele seja trocado.',
    en: 'Documents are issued unsigned until it is replaced.',
  },
  holder: { pt: 'Titular', en: 'Holder' },
  issuer: { pt: 'Emissor', en: 'Issuer' },
  expires: { pt: 'Válido até', en: 'Valid until' },

  inpi: { pt: 'Registro no INPI', en: 'INPI registration' },
  'inpi.set': {
    pt: 'O número aparece nos comprovantes, no AFD e no AEJ.',
    en: 'The number appears on receipts, and in the AFD and the AEJ.',
  },
  'inpi.missing': {
    pt: 'O programa precisa ser registrado no INPI. Até lá, os comprovantes dizem que não há registro e os arquivos levam zeros no lugar.',
    en: 'The program must be registered with INPI, the patent office. Until then, receipts say that it is not, and files carry zeros instead.',
  },
  program: { pt: 'Programa', en: 'Program' },
  number: { pt: 'Número', en: 'Number' },

  developer: { pt: 'Desenvolvedor', en: 'Developer' },
  'developer.set': {
    pt: 'Quem responde pelo programa no AFD e no AEJ.',
    en: 'Who answers for the program in the AFD and the AEJ.',
  },
  'developer.missing': {
    pt: 'O AFD e o AEJ pedem o nome, o CNPJ ou CPF e o e-mail de quem responde pelo programa.',
    en: 'The AFD and the AEJ ask for the name, CNPJ or CPF, and e-mail of whoever answers for the program.',
  },
  name: { pt: 'Nome', en: 'Name' },
  email: { pt: 'E-mail', en: 'E-mail' },

  attestation: { pt: 'Atestado técnico', en: 'Technical attestation' },
  attestationText: {
    pt: 'A empresa só pode usar o sistema com o Atestado Técnico e Termo de Responsabilidade, assinado pelo desenvolvedor. Peça-o e guarde-o para a fiscalização: o Prumo não tem como conferir se você já o recebeu.',
    en: 'An employer may use the system only with the developer’s signed Atestado Técnico e Termo de Responsabilidade. Ask for it and keep it for inspections: Prumo cannot tell whether you have it.',
  },
});
