import type { Answer, Endpoint, ParsedInput } from '@prumo/core/contracts/endpoint';
import type { Action } from '@prumo/core/rules/access';
import type { CallerOf, SignedIn, ClientInfo } from '../services/actor';
import type { Context } from '../services/context';
import type { Download } from '../plumbing/download';
import { withPreview } from './previews';
import { withoutPrivateFields } from './private-fields';

export interface Upload {
  filename: string;
  content: Buffer;
}

export interface StreamedUpload {
  path: string;
  sha256: string;
}

type UploadFields<E extends Endpoint> = E extends { streamed: object }
  ? { streamed: StreamedUpload }
  : E extends { upload: true }
    ? { upload: Upload }
    : unknown;

type CallerFields<E extends Endpoint> = E['access'] extends Action
  ? { actor: CallerOf<E['access']> }
  : E['access'] extends 'signed-in'
    ? { person: SignedIn }
    : unknown;

type Call<E extends Endpoint> = {
  context: Context;
  client: ClientInfo;
  /** A browser's refresh token. */
  cookieToken: string | undefined;
} & CallerFields<E> &
  ParsedInput<E> &
  UploadFields<E>;

type Result<E extends Endpoint> = E extends { download: true } ? Download : Answer<E>;

export interface Closable {
  /** The listener runs when the answer has been sent, or its caller has left. */
  onClose: (listener: () => void) => void;
}

export interface Route {
  endpoint: Endpoint;
  handle(call: object): unknown;
}

/** The handler runs only after the access table and the endpoint's schemas have passed the call. */
export const route = <E extends Endpoint>(
  endpoint: E,
  handle: (call: Call<E>) => Result<E> | Promise<Result<E>>,
): Route =>
  withoutPrivateFields(
    endpoint.previewable ? withPreview({ endpoint, handle }) : { endpoint, handle },
  );
