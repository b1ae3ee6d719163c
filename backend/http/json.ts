import type { ZodType } from 'zod';

/** An answer that another thread has already put through `jsonOf`. */
export class ReadyJson {
  constructor(readonly text: string) {}
}

/** Parsing drops every field that the contract does not name. */
export const jsonOf = (schema: ZodType, answer: unknown): string =>
  answer instanceof ReadyJson ? answer.text : JSON.stringify(schema.parse(answer));
