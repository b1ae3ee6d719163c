import axios, { AxiosError } from 'axios';
import { File } from 'expo-file-system';
import { createMemoryServer } from '../../memory-server/index';

let server;

/** The app's calls go to this server from now on, with no socket between them. */
export const freshServer = () => (server = createMemoryServer());

axios.defaults.adapter = async (config) => {
  const { data } = config;
  const reply = await server.network.answer({
    method: config.method.toUpperCase(),
    url: config.url.slice(config.url.indexOf('/api/')),
    headers: config.headers.toJSON(),
    body: data instanceof FormData ? await new File(data.getParts()[0].uri).bytes() : data,
  });
  if (!reply) throw new AxiosError('Network Error', 'ERR_NETWORK', config);
  const response = {
    config,
    status: reply.status,
    data: reply.body,
    headers: { 'content-type': reply.contentType },
  };
  if (reply.status >= 300)
    throw new AxiosError('Refused', 'ERR_BAD_RESPONSE', config, {}, response);
  return response;
};
