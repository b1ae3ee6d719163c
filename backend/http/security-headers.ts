import type { FastifyInstance } from 'fastify';
import type { Settings } from '../settings';

function contentPolicyOf(settings: Settings) {
  const withMapbox = (source: string) => (settings.MAPBOX_TOKEN ? ` ${source}` : '');
  return [
    `default-src 'self'`,
    // SQLite and the QR reader are WebAssembly.
    `script-src 'self' 'wasm-unsafe-eval'`,
    // react-native-web writes its styles at run time.
    `style-src 'self' 'unsafe-inline'`,
    `img-src 'self' data: blob:`,
    `connect-src 'self' data: blob:${withMapbox('https://*.mapbox.com')}`,
    `worker-src 'self'${withMapbox('blob:')}`,
    `object-src 'none'`,
    `base-uri 'none'`,
    `form-action 'self'`,
    `frame-ancestors 'none'`,
  ].join(';');
}

export function addSecurityHeaders(app: FastifyInstance, settings: Settings) {
  const headers = {
    'content-security-policy': contentPolicyOf(settings),
    'cross-origin-opener-policy': 'same-origin',
    'cross-origin-resource-policy': 'same-origin',
    // A Mapbox token can be limited to our origin, which the browser must then send.
    'referrer-policy': 'strict-origin',
    'strict-transport-security': 'max-age=31536000; includeSubDomains',
    'x-content-type-options': 'nosniff',
    'x-frame-options': 'DENY',
  };
  app.addHook('onRequest', (_request, reply, done) => {
    reply.headers(headers);
    done();
  });
}
