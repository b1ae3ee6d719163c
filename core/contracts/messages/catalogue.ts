import type { Language } from '../language';

/**
 * Refusals and field problems by their stable code. `{name}` takes a value, and `{name:date}` a
 * local date. A refusal without a `status` answers 422.
 */
export type Catalogue = Record<string, Record<Language, string> & { status?: number }>;
