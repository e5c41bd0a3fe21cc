import { fileURLToPath } from 'node:url';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

const built = (app: string) => fileURLToPath(new URL(`../../../${app}/dist`, import.meta.url));

const webApps = { customer: built('mobile'), office: built('office') };

const hasHashInName = /[/\\](assets|_expo)[/\\]/;

/** Serves both browser builds. A page address that is no file belongs to the app's own router. */
export async function serveWebApps(app: FastifyInstance) {
  for (const [prefix, root] of [
    ['/', webApps.customer],
    ['/office/', webApps.office],
  ] as const) {
    await app.register(fastifyStatic, {
      root,
      prefix,
      decorateReply: prefix === '/',
      preCompressed: true,
      cacheControl: false,
      suppressWarning: true,
      setHeaders(reply, path) {
        const lasting = hasHashInName.test(path.slice(root.length));
        void reply.header('cache-control', lasting ? 'max-age=31536000, immutable' : 'no-cache');
      },
    });
  }

  app.setNotFoundHandler((request, reply) => {
    const { method, url, headers } = request;
    const wantsPage = headers.accept?.includes('text/html') === true || url === '/office';
    if (method !== 'GET' || !wantsPage) return reply.status(404).send({ message: 'Not found.' });
    const root = /^\/office([/?]|$)/.test(url) ? webApps.office : webApps.customer;
    return reply.sendFile('index.html', root);
  });
}
