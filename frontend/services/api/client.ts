import axios, { isAxiosError } from 'axios';
import { accessTokenOf, currentSessionId } from './session-keeper';
import { bearer, transportOver } from './transport';

declare module 'axios' {
  interface AxiosRequestConfig {
    /** The session that the call was made in. */
    sessionId?: string;
    accessToken?: string;
    isRetry?: boolean;
  }
}

const http = axios.create();

http.interceptors.request.use(async (config) => {
  if (config.sessionId) {
    config.accessToken = await accessTokenOf(config.sessionId, config.accessToken);
    config.headers.set(bearer(config.accessToken));
  }
  return config;
});

http.interceptors.response.use(undefined, (error: unknown) => {
  const config = isAxiosError(error) && error.status === 401 ? error.config : undefined;
  if (!config?.sessionId || config.isRetry) throw error;
  return http.request({ ...config, isRetry: true });
});

const transport = transportOver(http);

/** Calls the API as whoever is signed in now, refreshing once if the token has expired. */
export const call: typeof transport.call = (endpoint, input, config) =>
  transport.call(endpoint, input, {
    ...config,
    sessionId: endpoint.access === 'public' ? undefined : currentSessionId(),
  });

/** Like `call`, but gives the whole response, for a download. */
export const send: typeof transport.send = (endpoint, input, config) =>
  transport.send(endpoint, input, { ...config, sessionId: currentSessionId() });
