import { randomInt } from 'node:crypto';
import getPort from 'get-port';

/** Below the range that the system gives to outgoing connections, which could take it meanwhile. */
export const freePort = () => getPort({ port: randomInt(15_000, 32_000) });
