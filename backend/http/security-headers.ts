import helmet from '@fastify/helmet';
import type { FastifyInstance } from 'fastify';
import type { Settings } from '../settings';

export async function addSecurityHeaders(app: FastifyInstance, settings: Settings) {
  const withMapbox = (...sources: string[]) => (settings.MAPBOX_TOKEN ? sources : []);
  await app.register(helmet, {
    frameguard: { action: 'deny' },
    // A Mapbox token can be limited to our origin, which the browser must then send.
    referrerPolicy: { policy: 'strict-origin' },
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // SQLite and the QR reader are WebAssembly.
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        // react-native-web writes its styles at run time.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'data:', 'blob:'],
        connectSrc: ["'self'", 'data:', 'blob:', ...withMapbox('https://*.mapbox.com')],
        workerSrc: ["'self'", ...withMapbox('blob:')],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
  });
}
