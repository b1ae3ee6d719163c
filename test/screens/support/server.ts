import { request } from 'node:http';
import axios, { AxiosError } from 'axios';
import { File } from 'expo-file-system';
import { createMemoryServer } from '../../memory-server/index';

let answer;

/** The app's calls go to this server from now on, with no socket between them. */
export function freshServer() {
  const server = createMemoryServer();
  answer = async ({ file, body = file, ...call }) => {
    const reply = await server.network.answer({ ...call, body });
    return reply && { ...reply, headers: { 'content-type': reply.contentType } };
  };
  return server;
}

const multipartOf = (file) =>
  Buffer.concat([
    Buffer.from('--part\r\ncontent-disposition: form-data; name="file"; filename="file"\r\n\r\n'),
    file,
    Buffer.from('\r\n--part--\r\n'),
  ]);

/** The app's calls go to the real server at that address from now on. */
export function connectTo(origin) {
  answer = async ({ url, method, headers, body, file }) => {
    if (file) headers['Content-Type'] = 'multipart/form-data; boundary=part';
    const reply = await new Promise((resolve, reject) =>
      request(origin + url, { method, headers, agent: false }, resolve)
        .on('error', reject)
        .end(file ? multipartOf(file) : body),
    );
    const bytes = Buffer.concat(await reply.toArray());
    return { status: reply.statusCode, headers: reply.headers, body: bytes };
  };
}

axios.defaults.adapter = async (config) => {
  const { data, responseType } = config;
  const reply = await answer({
    method: config.method.toUpperCase(),
    url: config.url.slice(config.url.indexOf('/api/')),
    headers: config.headers.toJSON(),
    ...(data instanceof FormData
      ? { file: await new File(data.getParts()[0].uri).bytes() }
      : { body: data }),
  });
  if (!reply) throw new AxiosError('Network Error', 'ERR_NETWORK', config);
  const { status, headers, body } = reply;
  const content = responseType === 'arraybuffer' ? Uint8Array.from(body).buffer : body?.toString();
  const response = { config, status, headers, data: content };
  if (status >= 300) throw new AxiosError('Refused', 'ERR_BAD_RESPONSE', config, {}, response);
  return response;
};
