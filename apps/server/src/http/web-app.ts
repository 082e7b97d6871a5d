import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { HttpError } from './errors.ts';

/** Expo puts a content hash in the name of every bundle and asset. */
const HASHED_FILE_PATTERN = /[.-][0-9a-f]{32}\./;

export async function registerWebApp(app: FastifyInstance, webDirectory?: string): Promise<void> {
  if (webDirectory) {
    await app.register(fastifyStatic, {
      root: webDirectory,
      cacheControl: false,
      preCompressed: true,
      setHeaders(reply, filePath) {
        const isImmutable = HASHED_FILE_PATTERN.test(filePath);
        reply.header('cache-control', isImmutable ? 'max-age=31536000, immutable' : 'no-cache');
      },
    });
  }
  app.setNotFoundHandler((request, reply) => {
    // The app routes on the client, so every page address gets the same document.
    const isPageRequest = request.method === 'GET' && request.headers.accept?.includes('text/html');
    if (webDirectory && isPageRequest) return reply.sendFile('index.html');
    throw new HttpError(404, 'not_found', `no route matches this ${request.method} request`);
  });
}
