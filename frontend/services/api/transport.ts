import { urlOf, type Answer, type CallInput, type Endpoint } from '@prumo/core/contracts/endpoint';
import { isMessageCode } from '@prumo/core/contracts/messages/index';
import { refusalBody } from '@prumo/core/contracts/refusal';
import { RULES_VERSION, RULES_VERSION_HEADER } from '@prumo/core/contracts/server/rules-version';
import axios, { isAxiosError, isCancel } from 'axios';
import type { AxiosInstance, AxiosRequestConfig, AxiosResponse } from 'axios';
import type { ZodType } from 'zod';
import { usePreferences } from '../../stores/preferences';
import { ApiRefusal, AppOutdated, Unreachable } from './errors';
import { useServerState } from './server-state';
import { serverUrl } from './server-url';
import { spotCheck } from './spot-check';
import { tokenVault } from './token-vault';

const TIMEOUT_MS = 30_000;
const TRANSFER_TIMEOUT_MS = 30 * 60_000;

const isFromNewerServer = (response?: AxiosResponse) =>
  Number(response?.headers[RULES_VERSION_HEADER]) > RULES_VERSION;

const noteAnswer = (response?: AxiosResponse) =>
  useServerState.setState({ answers: true, isNewer: isFromNewerServer(response) });

function unreachable(why: string) {
  useServerState.setState({ answers: false });
  return new Unreachable(why);
}

function failureOf(error: unknown): unknown {
  if (isCancel(error)) return new Unreachable('The call was abandoned');
  if (!isAxiosError<unknown>(error)) return error;
  const { status = 0, headers, data } = error.response ?? {};
  const isUnparsedJson =
    data instanceof ArrayBuffer && String(headers?.['content-type']).includes('json');
  const refusal = refusalBody.safeParse(
    isUnparsedJson ? JSON.parse(new TextDecoder().decode(data)) : data,
  );
  const isOurs =
    refusal.success && (isMessageCode(refusal.data.code) || isFromNewerServer(error.response));
  if (!isOurs) return unreachable(error.message);
  noteAnswer(error.response);
  return new ApiRefusal(status, refusal.data);
}

/** A newer server may have put something unknown in any item of a list. */
const check = (schema: ZodType, response: AxiosResponse) =>
  isFromNewerServer(response) ? schema.safeParse(response.data) : spotCheck(schema, response.data);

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
    const response = await send(endpoint, input, config);
    const answer = endpoint.response && check(endpoint.response, response);
    const fits = answer?.success ?? response.status === 204;
    if (!fits && !isFromNewerServer(response)) throw unreachable('The answer is not ours');
    noteAnswer(response);
    if (!fits) throw new AppOutdated();
    return answer?.data as Answer<E>;
  }

  return { send, call };
}

/** For the calls that make and end sessions. It adds no token and never refreshes. */
export const { call: callWithoutSession } = transportOver(axios.create());

export const bearer = (accessToken: string) => ({ authorization: `Bearer ${accessToken}` });
