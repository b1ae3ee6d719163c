import type { Catalogue } from './catalogue';

export const hoursMessages = {} satisfies Catalogue;
