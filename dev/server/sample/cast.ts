import type { EmployeeRole } from '@prumo/core/rules/access';

export const SAMPLE_PASSWORD = 'prumo-dev-2027';

export const sampleCompany = {
  name: 'Empório Ipê Amarelo Ltda.',
  cnpj: '12ABC34501DE35',
  timezone: 'America/Sao_Paulo',
  address: 'Rua dos Pinheiros, 870, Pinheiros, São Paulo/SP',
  adminCpf: '11144477735',
} as const;

/** The dev app's stand-in position is a few metres from here. */
const site = { siteLat: -23.5662, siteLng: -46.6861, radiusM: 150 };

const weekdays = [1, 2, 3, 4, 5];

export const sampleShifts = {
  office: {
    name: 'Escritório',
    weekDays: weekdays,
    start: '08:00',
    breakStart: '12:00',
    breakEnd: '13:00',
    end: '17:00',
    ...site,
  },
  bakery: {
    name: 'Produção',
    weekDays: weekdays,
    start: '05:30',
    breakStart: '10:00',
    breakEnd: '11:00',
    end: '14:54',
  },
  shop: {
    name: 'Loja (terça a sábado)',
    weekDays: [2, 3, 4, 5, 6],
    start: '09:00',
    breakStart: '13:00',
    breakEnd: '14:00',
    end: '18:00',
    ...site,
  },
  guard: {
    name: 'Portaria 12x36 noturna',
    weekDays: undefined,
    start: '19:00',
    breakStart: '01:00',
    breakEnd: '02:00',
    end: '07:00',
  },
};

export type ShiftKey = keyof typeof sampleShifts;

export const teamOfShift: Record<ShiftKey, string> = {
  office: 'Administrativo',
  bakery: 'Produção',
  shop: 'Loja',
  guard: 'Portaria',
};

export interface CastMember {
  name: string;
  position: string;
  shift: ShiftKey;
  role?: EmployeeRole;
  /** Those with a login punch on their phone; the others, at the terminal. */
  login?: string;
  manages?: ShiftKey[];
}

export const cast = {
  helena: {
    name: 'Helena Prado',
    position: 'Gerente de RH',
    shift: 'office',
    role: 'admin',
    login: 'admin',
    manages: ['guard'],
  },
  marcos: {
    name: 'Marcos Tavares',
    position: 'Gerente de operações',
    shift: 'office',
    role: 'manager',
    login: 'gestor',
    manages: ['office', 'shop', 'bakery'],
  },
  ana: {
    name: 'Ana Beatriz Lima',
    position: 'Assistente administrativa',
    shift: 'office',
    login: 'ana',
  },
  joao: { name: 'João Conceição', position: 'Analista de compras', shift: 'office', login: 'joao' },
  camila: { name: 'Camila Yamamoto', position: 'Atendente', shift: 'shop', login: 'camila' },
  rafael: {
    name: 'Rafael dos Santos Albuquerque de Oliveira Neto',
    position: 'Atendente',
    shift: 'shop',
  },
  luana: { name: 'Luana Ferreira', position: 'Caixa', shift: 'shop' },
  edson: { name: 'Édson Ribeiro', position: 'Padeiro', shift: 'bakery' },
  cida: { name: 'Maria Aparecida Nunes', position: 'Confeiteira', shift: 'bakery' },
  thiago: { name: 'Thiago Moreira', position: 'Auxiliar de produção', shift: 'bakery' },
  sebastiao: { name: 'Sebastião Araújo', position: 'Vigia', shift: 'guard', login: 'vigia' },
  denise: { name: 'Denise Carvalho', position: 'Vigia', shift: 'guard' },
} satisfies Record<string, CastMember>;

export type CastKey = keyof typeof cast;

export const emailOf = (login: string) => `${login}@ipe.example`;
