import type { Catalogue } from './catalogue';

export const terminalMessages = {} satisfies Catalogue;
