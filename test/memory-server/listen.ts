import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';

/** Serves `answer` over HTTP on loopback. */
export async function listen(answer) {
  const server = createServer(async (request, response) => {
    const { method, url, headers } = request;
    const reply = await buffer(request)
      .then((body) => answer({ method, url, headers, body }))
      .catch(() => null);
    if (!reply) return response.destroy();
    response
      .writeHead(reply.status, { 'content-type': reply.contentType, ...reply.headers })
      .end(reply.body);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    origin: `http://127.0.0.1:${server.address().port}`,
    stop() {
      server.closeAllConnections();
      server.close();
    },
  };
}

/** An `answer` that asks a running server. */
export const forwardTo =
  (origin) =>
  async ({ method, url, headers: { host, connection, ...headers }, body }) => {
    delete headers['transfer-encoding'];
    const response = await fetch(origin + url, {
      method,
      headers,
      body: body.length ? body : null,
    });
    const contentType = response.headers.get('content-type') ?? 'text/plain';
    return { status: response.status, contentType, body: await response.text() };
  };
