import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';

// Fastify's own plugin would build this middleware again for every request.
const setSecurityHeaders = helmet({
  contentSecurityPolicy: {
    directives: {
      // SQLite and the barcode decoder are WebAssembly.
      scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
      // react-native-web injects its styles at run time.
      styleSrc: ["'self'", "'unsafe-inline'"],
      fontSrc: ["'self'", 'data:'],
      imgSrc: ["'self'", 'data:', 'blob:'],
      // TLS ends at the proxy, and the app must also load from http://localhost.
      upgradeInsecureRequests: null,
    },
  },
});

export function registerSecurityHeaders(app: FastifyInstance): void {
  app.addHook('onRequest', (request, reply, done) =>
    setSecurityHeaders(request.raw, reply.raw, (error) => done(error as Error | undefined)),
  );
}
