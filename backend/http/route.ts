import type { Answer, Endpoint, ParsedInput } from '@prumo/core/contracts/endpoint';
import type { Actor, SignedIn, Visitor } from '../services/actor';
import type { Context } from '../services/context';
import type { Download } from '../plumbing/download';

export interface Upload {
  filename: string;
  content: Buffer;
}

type Caller<E extends Endpoint> = E['access'] extends 'public'
  ? unknown
  : E['access'] extends 'signed-in'
    ? { person: SignedIn }
    : { actor: Actor };

type Call<E extends Endpoint> = {
  context: Context;
  visitor: Visitor;
  /** A browser's refresh token. */
  cookieToken: string | undefined;
} & Caller<E> &
  ParsedInput<E> &
  (E extends { upload: true } ? { upload: Upload } : unknown);

type Result<E extends Endpoint> = E extends { download: true } ? Download : Answer<E>;

export interface Route {
  endpoint: Endpoint;
  handle(call: object): unknown;
}

/** The handler runs only after the access table and the endpoint's schemas have passed the call. */
export const route = <E extends Endpoint>(
  endpoint: E,
  handle: (call: Call<E>) => Result<E> | Promise<Result<E>>,
): Route => ({ endpoint, handle });
