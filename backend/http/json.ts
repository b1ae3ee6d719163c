import { memoize } from 'es-toolkit/function/memoize';
import { compile, type ZodType } from 'zod';

/** The same schema as generated code, which is several times quicker. */
export const compiled = memoize((schema: ZodType) => compile(schema));

/** An answer that another thread has already put through `jsonOf`. */
export class ReadyJson {
  constructor(readonly text: string) {}
}

/** Parsing drops every field that the contract does not name. */
export const jsonOf = (schema: ZodType, answer: unknown): string =>
  answer instanceof ReadyJson ? answer.text : JSON.stringify(compiled(schema).parse(answer));
