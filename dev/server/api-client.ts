import { login, refresh, type Tokens } from '@prumo/core/contracts/auth/auth';
import { urlOf, type Answer, type CallInput, type Endpoint } from '@prumo/core/contracts/endpoint';
import type { RefusalBody } from '@prumo/core/contracts/refusal';

interface Reply {
  status: number;
  headers: Headers;
  bytes: Buffer;
  /** Parsed, when the answer is JSON. */
  body: unknown;
}

type Credentials = CallInput<typeof login>['body'];

/** One caller of a running server, for the sample company, the tests and the benchmarks. */
export class ApiClient {
  /** Of refusals, and of the reasons that the server writes on the caller's behalf. */
  language = 'en';

  constructor(
    readonly origin: string,
    public tokens?: Tokens,
    /** Lets it sign in again when a moved clock has ended its session. */
    readonly credentials?: Credentials,
  ) {}

  /** One request, whatever its status. */
  async send(method: string, path: string, body?: unknown, headers = {}): Promise<Reply> {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(`${this.origin}/api${path}`, {
      method,
      body: isJson ? JSON.stringify(body) : body,
      headers: {
        'accept-language': this.language,
        ...(isJson && { 'content-type': 'application/json' }),
        ...(this.tokens && { authorization: `Bearer ${this.tokens.accessToken}` }),
        ...headers,
      },
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const answersJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      bytes,
      body: answersJson ? JSON.parse(bytes.toString()) : undefined,
    };
  }

  /** Says whether it got new tokens. */
  async renew(): Promise<boolean> {
    let renewal = await this.send('POST', refresh.path, this.tokens);
    if (renewal.status !== 200 && this.credentials)
      renewal = await this.send('POST', login.path, this.credentials);
    if (renewal.status === 200) this.tokens = renewal.body as Tokens;
    return renewal.status === 200;
  }

  /** Like `send`, but renews an expired token. */
  async attempt(method: string, path: string, body?: unknown, headers = {}): Promise<Reply> {
    const reply = await this.send(method, path, body, headers);
    if (reply.status !== 401 || !this.tokens || !(await this.renew())) return reply;
    return this.send(method, path, body, headers);
  }

  /** The answer's body. A refusal is thrown, with its `status`, `code` and `fields`. */
  async request<Body = unknown>(method: string, path: string, body?: unknown): Promise<Body> {
    const { status, body: answer } = await this.attempt(method, path, body);
    if (status < 300) return answer as Body;
    const { code, fields } = answer as RefusalBody;
    const error = new Error(`${method} ${path} answered ${status} ${JSON.stringify(answer)}`);
    throw Object.assign(error, { status, code, fields });
  }

  get = <Body = unknown>(path: string) => this.request<Body>('GET', path);
  post = <Body = unknown>(path: string, body?: unknown) => this.request<Body>('POST', path, body);
  patch = <Body = unknown>(path: string, body: unknown) => this.request<Body>('PATCH', path, body);

  call = <E extends Endpoint>(endpoint: E, input: CallInput<E>) =>
    this.request<Answer<E>>(endpoint.method, urlOf(endpoint, input), input.body);
}

/** The body of an upload. */
export function formWith(content: Buffer | string, filename = 'file'): FormData {
  const form = new FormData();
  form.set('file', new Blob([content]), filename);
  return form;
}
