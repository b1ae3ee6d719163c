import { expect, test } from 'vitest';
import { useServer } from '../../support/use-server';

const server = await useServer();

test.each(['/api/health', '/api/employees', '/api/docs', '/no-such-page'])(
  'the answer to %s cannot be framed, sniffed or made to run foreign scripts',
  async (path) => {
    const { headers } = await fetch(server.origin + path);
    expect(Object.fromEntries(headers)).toMatchObject({
      'strict-transport-security': expect.stringContaining('max-age=31536000'),
      'x-content-type-options': 'nosniff',
      'x-frame-options': 'DENY',
    });
    expect(headers.get('content-security-policy').split(';')).toEqual(
      expect.arrayContaining([
        `script-src 'self' 'wasm-unsafe-eval'`,
        `connect-src 'self' data: blob:`,
        `frame-ancestors 'none'`,
      ]),
    );
  },
);
