import type { Catalogue } from './catalogue';

export const requestMessages = {} satisfies Catalogue;
