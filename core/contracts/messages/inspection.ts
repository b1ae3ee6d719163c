import type { Catalogue } from './catalogue';

export const inspectionMessages = {} satisfies Catalogue;
