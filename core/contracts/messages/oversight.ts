import type { Catalogue } from './catalogue';

export const oversightMessages = {} satisfies Catalogue;
