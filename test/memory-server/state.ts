import { randomUUID } from 'node:crypto';
import { standard } from '@prumo/core/rules/hours/timesheet.fixtures';
import { defaultParameters } from '@prumo/core/rules/agreements/parameters';

export const ZONE = '-03:00';

/** One company, whose people all work the standard shift at one site. */
export const emptyState = (clock) => ({
  clock,
  company: {
    id: randomUUID(),
    name: 'Padaria São João Ltda.',
    cnpj: '11222333000181',
    address: 'Rua das Flores, 100, São Paulo/SP',
  },
  shift: { ...standard, siteIds: ['site'] },
  site: { id: 'site', name: 'Loja', lat: -23.5662, lng: -46.6861, radiusM: 100 },
  parameters: { ...defaultParameters },
  people: [],
  sessions: new Map(),
  punches: [],
  files: new Map(),
  requests: new Map(),
});
