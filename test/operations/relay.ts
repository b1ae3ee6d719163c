import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { onTestFinished } from 'vitest';

/** Stands on loopback between a server and its PostgreSQL. */
export async function relayTo(databaseUrl) {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  const links = [];
  const relay = createServer((near) => {
    const link = { ends: [near, connect(target)], silent: false };
    links.push(link);
    for (const [from, to] of [link.ends, link.ends.toReversed()]) {
      from.setNoDelay().on('error', () => {});
      from.on('data', (bytes) => link.silent || to.write(bytes));
      from.on('close', () => link.silent || to.end());
    }
  }).listen(0, '127.0.0.1');
  await once(relay, 'listening');
  onTestFinished(() => {
    links.flatMap(({ ends }) => ends).forEach((socket) => socket.destroy());
    relay.close();
  });
  url.host = `127.0.0.1:${relay.address().port}`;
  return {
    url: url.href,
    /** The open connections pass nothing more, not even their end. New ones work. */
    silence: () => links.forEach((link) => (link.silent = true)),
  };
}
