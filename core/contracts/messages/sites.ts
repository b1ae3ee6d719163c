import type { Catalogue } from './catalogue';

export const siteMessages = {
  site_in_use: {
    status: 409,
    pt: 'Este local ainda está em uso (escalas: {shifts}; pessoas: {people}). Retire-o delas antes de desativá-lo.',
    en: 'This site is still in use (shifts: {shifts}; people: {people}). Take it off them before deactivating it.',
  },
} satisfies Catalogue;
