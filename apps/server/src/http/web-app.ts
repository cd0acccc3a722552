import { fileURLToPath } from 'node:url';
import serveStatic from '@fastify/static';
import { refuse } from '@trace/domain/engine/refusals';
import type { App } from './routes.ts';

const BUILD = fileURLToPath(new URL('../../../app/dist', import.meta.url));
const HASHED_NAME = /[.-][0-9a-f]{32}\./;
const SERVER_PATHS = /^\/(api|auth|g|t)(\/|$)/;

export async function serveWebApp(app: App): Promise<void> {
  await app.register(serveStatic, {
    root: BUILD,
    preCompressed: true,
    cacheControl: false,
    suppressWarning: true,
    setHeaders: (reply, path) =>
      void reply.header(
        'cache-control',
        HASHED_NAME.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
      ),
  });

  // /sync is both a screen and a call. A browser that opens it sends no token.
  app.addHook('onRequest', async ({ method, url, headers }, reply) =>
    method === 'GET' && url === '/sync' && !headers.authorization && headers.accept?.includes('text/html')
      ? reply.sendFile('index.html')
      : undefined,
  );

  // The app routes in the browser, so any other page is its shell.
  app.setNotFoundHandler((request, reply) => {
    const wantsPage = request.method === 'GET' && request.headers.accept?.includes('text/html');
    return wantsPage && !SERVER_PATHS.test(request.url)
      ? reply.sendFile('index.html')
      : refuse('no_such_record');
  });
}
