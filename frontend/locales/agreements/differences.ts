import { defineTexts } from '../texts';

export const differenceTexts = defineTexts('differences', {
  intro: {
    pt: 'O que os meses fechados pagariam pelas regras de hoje. Os espelhos e as assinaturas ficam como estão.',
    en: 'What closed months would pay under today’s rules. Mirrors and signatures stay as they are.',
  },
  from: { pt: 'Retroativo a', en: 'Backdated to' },
  newcomers: {
    pt: 'Incluir quem entrou no acordo depois',
    en: 'Include those who came under it later',
  },
  newcomersHint: {
    pt: 'Sem esta opção, vale só para quem já estava no acordo naqueles meses.',
    en: 'When off, only those who were already under it in those months count.',
  },
  none: { pt: 'Nenhuma diferença', en: 'No differences' },
  noneText: {
    pt: 'Os meses fechados dariam o mesmo resultado.',
    en: 'The closed months would come out the same.',
  },
  nothingClosed: {
    pt: 'Ninguém sob estas regras tem mês fechado desde essa data.',
    en: 'Nobody under these rules has a closed month since that date.',
  },
  payApart_one: {
    pt: '1 pessoa tem diferenças. Elas não entram na folha nem no banco sozinhas: baixe-as e lance à parte.',
    en: '1 person has differences. They reach neither payroll nor the bank by themselves: download them and post them separately.',
  },
  payApart_other: {
    pt: '{{count}} pessoas têm diferenças. Elas não entram na folha nem no banco sozinhas: baixe-as e lance à parte.',
    en: '{{count}} people have differences. They reach neither payroll nor the bank by themselves: download them and post them separately.',
  },
  rehearsal: {
    pt: 'Se já valesse nos últimos {{count}} dias',
    en: 'Had it applied over the last {{count}} days',
  },
  savedFrom: {
    pt: 'A data alcança meses fechados, que ficam como estão. A mudança será salva a partir de {{date}}. As diferenças abaixo cobrem todos os dias anteriores, mesmo os de quem ainda está em aberto.',
    en: 'The date reaches closed months, which stay as they are. The change will be saved from {{date}}. The differences below cover all the days before that, even for people who are still open.',
  },
  closedMonths: { pt: 'Meses fechados', en: 'Closed months' },
  openDays: { pt: 'Dias em aberto', en: 'Open days' },
  xlsx: { pt: 'Excel', en: 'Excel' },
  csv: { pt: 'CSV', en: 'CSV' },
  download: {
    pt: 'Baixar as diferenças em {{format}}',
    en: 'Download the differences as {{format}}',
  },
});
