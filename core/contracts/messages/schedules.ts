import type { Catalogue } from './catalogue';

export const scheduleMessages = {} satisfies Catalogue;
