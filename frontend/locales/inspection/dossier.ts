import { defineTexts } from '../texts';

export const dossierTexts = defineTexts('dossier', {
  legend: { pt: 'Dossiê de jornada', en: 'Working-time dossier' },
  about: {
    pt: 'Um só PDF para responder a uma reclamação trabalhista: espelhos, assinaturas, banco de horas, escalas e correções.',
    en: 'One PDF, in Portuguese, to answer a labour claim: mirrors, signatures, time bank, schedules and corrections.',
  },
  make: { pt: 'Gerar dossiê', en: 'Make a dossier' },
  privacy: {
    pt: 'Fotos, localizações, atestados e textos de solicitações ficam de fora. As ressalvas aos espelhos constam.',
    en: 'Photos, places, certificates and the texts of requests stay out. Objections to mirrors are included.',
  },
  firstYear: { pt: 'Do ano', en: 'First year' },
  lastYear: { pt: 'Até o ano', en: 'Last year' },
  download: { pt: 'Baixar PDF', en: 'Download PDF' },
});
