import type { Catalogue } from './catalogue';

export const closingMessages = {} satisfies Catalogue;
