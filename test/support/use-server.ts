import { afterAll, beforeEach } from 'vitest';
import { startServer } from './server';

/** `const server = await useServer()` at the top of a file. Each test starts at `now`. */
export async function useServer({ now = '2027-04-05 10:00', ...options } = {}) {
  const server = await startServer(options);
  server.setTime(now);
  beforeEach(() => server.setTime(now));
  afterAll(() => server.stop());
  return server;
}
