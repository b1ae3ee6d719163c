import type * as z from 'zod';
import type { Action } from '../rules/access';
import type { MessageCode } from './messages/index';

export interface UploadLimit {
  maxBytes: number;
  tooLarge: MessageCode;
}

/** One call of the API. The server routes and checks by it, and the app calls by it. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PATCH' | 'PUT' | 'DELETE';
  /** Under `/api`. Each `:name` is a UUID unless `params` says otherwise. */
  path: string;
  summary: string;
  /** An action of the access table; `signed-in` needs no company, and `public` no token. */
  access: Action | 'signed-in' | 'public';
  /** For a `signed-in` call that a session may still make once its employment has ended. */
  openToLeavers?: true;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** The body is multipart, with one part named `file`. */
  upload?: true;
  /** For an `upload` too large to hold in memory. It goes to a temporary file. */
  streamed?: UploadLimit;
  /** Without one the answer is 204, or the file of a `download`. */
  response?: z.ZodType;
  download?: true;
  /** Its work grows with the company. Like uploads and downloads, one caller's take turns. */
  slow?: true;
  /** A report that is a POST only because its question needs a body. */
  savesNothing?: true;
  /** It changes hours. With `?dryRun=true` it saves nothing, and adds their `effect` to its answer. */
  previewable?: true;
  status?: 201;
}

export const endpoint = <const E extends Endpoint>(definition: E): E => definition;

export const onlyReads = ({ method, savesNothing }: Endpoint) => savesNothing ?? method === 'GET';

type ParamNames<Path> = Path extends `${string}:${infer Name}/${infer Rest}`
  ? Name | ParamNames<Rest>
  : Path extends `${string}:${infer Name}`
    ? Name
    : never;

type Params<E extends Endpoint> = E extends { params: z.ZodType }
  ? { params: z.output<E['params']> }
  : [ParamNames<E['path']>] extends [never]
    ? unknown
    : { params: Record<ParamNames<E['path']>, string> };

/** What a caller sends. */
export type CallInput<E extends Endpoint> = Params<E> &
  (E extends { query: z.ZodType } ? { query: z.input<E['query']> } : unknown) &
  (E extends { body: z.ZodType } ? { body: z.input<E['body']> } : unknown) &
  AnyCallInput;

export interface AnyCallInput {
  params?: unknown;
  query?: unknown;
  body?: unknown;
}

/** What the server holds after parsing. */
export type ParsedInput<E extends Endpoint> = Params<E> &
  (E extends { query: z.ZodType } ? { query: z.output<E['query']> } : unknown) &
  (E extends { body: z.ZodType } ? { body: z.output<E['body']> } : unknown);

export type BodyOf<E extends { body: z.ZodType }> = z.output<E['body']>;

export type QueryOf<E extends { query: z.ZodType }> = z.output<E['query']>;

export type Answer<E extends Endpoint> = E extends { response: z.ZodType }
  ? z.output<E['response']>
  : void;

const PARAM = /:(\w+)/g;

export const paramNamesOf = ({ path }: Endpoint): string[] =>
  (path.match(PARAM) ?? []).map((param) => param.slice(1));

/** The path with its parameters filled in and its query appended. */
export function urlOf({ path }: Endpoint, { params = {}, query = {} }: AnyCallInput): string {
  const encode = (value: unknown) => encodeURIComponent(String(value));
  const filled = path.replace(PARAM, (_, name: string) =>
    encode((params as Record<string, unknown>)[name]),
  );
  const pairs = Object.entries(query as object)
    .filter(([, value]) => value != null && value !== '')
    .map(([name, value]) => `${name}=${encode(value)}`);
  return pairs.length > 0 ? `${filled}?${pairs.join('&')}` : filled;
}
