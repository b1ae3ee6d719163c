import { urlOf, type Answer, type CallInput, type Endpoint } from '@prumo/core/contracts/endpoint';
import { isMessageCode } from '@prumo/core/contracts/messages/index';
import { refusalBody } from '@prumo/core/contracts/refusal';
import axios, { isAxiosError, type AxiosInstance, type AxiosRequestConfig } from 'axios';
import { usePreferences } from '../../stores/preferences';
import { ApiRefusal, Unreachable } from './errors';
import { serverUrl } from './server-url';
import { tokenVault } from './token-vault';

const TIMEOUT_MS = 30_000;
const TRANSFER_TIMEOUT_MS = 30 * 60_000;

function failureOf(error: unknown): unknown {
  if (!isAxiosError<unknown>(error)) return error;
  const { status = 0, headers, data } = error.response ?? {};
  const isUnparsedJson =
    data instanceof ArrayBuffer && String(headers?.['content-type']).includes('json');
  const refusal = refusalBody.safeParse(
    isUnparsedJson ? JSON.parse(new TextDecoder().decode(data)) : data,
  );
  return refusal.success && isMessageCode(refusal.data.code)
    ? new ApiRefusal(status, refusal.data)
    : new Unreachable(error.message);
}

export function transportOver(http: AxiosInstance) {
  const send = <E extends Endpoint>(
    endpoint: E,
    input: CallInput<E>,
    config?: AxiosRequestConfig,
  ) =>
    http
      .request<unknown>({
        method: endpoint.method,
        url: `${serverUrl()}/api${urlOf(endpoint, input)}`,
        data: input.body ?? (endpoint.method === 'GET' ? undefined : {}),
        timeout: endpoint.upload || endpoint.download ? TRANSFER_TIMEOUT_MS : TIMEOUT_MS,
        ...config,
        headers: {
          'accept-language': usePreferences.getState().language,
          // Left to itself on a phone, axios would label a form as URL-encoded.
          ...(endpoint.upload && { 'content-type': 'multipart/form-data' }),
          ...tokenVault.headers,
          ...config?.headers,
        },
      })
      .catch((error: unknown) => {
        throw failureOf(error);
      });

  /** A success that does not fit the contract came from somebody else, such as a captive portal. */
  async function call<E extends Endpoint>(
    endpoint: E,
    input: CallInput<E>,
    config?: AxiosRequestConfig,
  ): Promise<Answer<E>> {
    const { status, data } = await send(endpoint, input, config);
    const answer = endpoint.response?.safeParse(data);
    if (!(answer?.success ?? status === 204)) throw new Unreachable('The answer is not ours');
    return answer?.data as Answer<E>;
  }

  return { send, call };
}

/** For the calls that make and end sessions. It adds no token and never refreshes. */
export const { call: callWithoutSession } = transportOver(axios.create());

export const bearer = (accessToken: string) => ({ authorization: `Bearer ${accessToken}` });
