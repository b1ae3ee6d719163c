import * as z from 'zod';
import type { Language } from './language';
import { isMessageCode, messageOf, statusOf } from './messages/index';
import type { MessageCode, MessageValues } from './messages/index';

export const refusalBody = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
});

export type RefusalBody = z.infer<typeof refusalBody>;

/** A rule said no. With `field`, the message is shown beside that field of the form. */
export class Refusal extends Error {
  readonly code: MessageCode;
  readonly status: number;
  readonly values: MessageValues & { field?: string };

  constructor(code: MessageCode, values: Refusal['values'] = {}) {
    super(code);
    this.code = code;
    this.status = statusOf(code);
    this.values = values;
  }

  bodyIn(language: Language): RefusalBody {
    const { field } = this.values;
    const message = messageOf(this.code, language, this.values);
    return { code: this.code, message, ...(field && { fields: { [field]: message } }) };
  }
}

/** Names a schema check's failure. Schemas hold codes, since they do not know the reader's language. */
export const problem = (code: MessageCode, field?: string) => ({
  error: code,
  ...(field && { path: [field] }),
});

const limitProblems: Record<string, { too_small: MessageCode; too_big: MessageCode }> = {
  string: { too_small: 'text_too_short', too_big: 'text_too_long' },
  array: { too_small: 'too_few_items', too_big: 'too_many_items' },
  number: { too_small: 'number_too_small', too_big: 'number_too_large' },
};

/** Parse options that give zod's own checks a problem too, as `code` or `code:limit`. */
export const withProblems = {
  error(issue: z.core.$ZodRawIssue): string {
    if (issue.input == null || issue.input === '') return 'required';
    if (issue.code !== 'too_small' && issue.code !== 'too_big') return 'invalid_value';
    const code = limitProblems[issue.origin]?.[issue.code] ?? 'invalid_value';
    return `${code}:${issue.code === 'too_small' ? issue.minimum : issue.maximum}`;
  },
};

export function describeProblem(text: string, language: Language): string {
  const [code = '', limit = ''] = text.split(':');
  return messageOf(isMessageCode(code) ? code : 'invalid_value', language, { limit });
}

const MOST_FIELDS = 50;

/** The first problem of each field, by its dotted path. */
function describeFields(error: z.ZodError, language: Language): Record<string, string> {
  const fields = new Map<string, string>();
  for (const issue of error.issues.slice(0, MOST_FIELDS)) {
    const field = issue.path.join('.');
    if (!fields.has(field)) fields.set(field, describeProblem(issue.message, language));
  }
  return Object.fromEntries(fields);
}

export const invalidInputBody = (error: z.ZodError, language: Language): RefusalBody => ({
  ...new Refusal('invalid_input').bodyIn(language),
  fields: describeFields(error, language),
});
