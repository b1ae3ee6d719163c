import helmet from '@fastify/helmet';
import Fastify from 'fastify';
import type { Settings } from '../settings';

/** Taken from one answer, since the plugin works them out anew for each, at a tenth of a punch's cost. */
export async function securityHeadersOf(settings: Settings) {
  const withMapbox = (...sources: string[]) => (settings.MAPBOX_TOKEN ? sources : []);
  const sample = Fastify();
  await sample.register(helmet, {
    // These speak only to Internet Explorer, Flash and a filter that browsers have removed.
    xDownloadOptions: false,
    xPermittedCrossDomainPolicies: false,
    xXssProtection: false,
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
  sample.get('/', (_request, reply) => reply.getHeaders());
  return (await sample.inject('/')).json<Record<string, string>>();
}
