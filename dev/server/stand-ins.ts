import type { Adapters } from '@prumo/backend/services/context';

export const standInAdapters = (): Partial<Adapters> => ({});
