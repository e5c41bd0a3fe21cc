import { fileURLToPath } from 'node:url';
import fastifyStatic from '@fastify/static';
import { palettes } from '@insurance/tokens';
import type { FastifyInstance } from 'fastify';
import type { Services } from '../services.ts';

const built = (app: string) => fileURLToPath(new URL(`../../../${app}/dist`, import.meta.url));

const webApps = { customer: built('mobile'), office: built('office') };

const hasHashInName = /[/\\](assets|_expo)[/\\]/;

/** What makes the customer app installable, under the insurer's own name. */
const manifestOf = ({ name, brand }: Services['insurer']) => ({
  id: '/',
  start_url: '/',
  name,
  display: 'standalone',
  theme_color: brand.light,
  background_color: palettes.light.background,
  icons: [192, 512].map((side) => ({
    src: `/icon-${side}.png`,
    sizes: `${side}x${side}`,
    type: 'image/png',
    purpose: 'any maskable',
  })),
});

/** Serves both browser builds. A page address that is no file belongs to the app's own router. */
export async function serveWebApps(app: FastifyInstance, { insurer }: Services) {
  app.get('/manifest.webmanifest', (_request, reply) =>
    reply.type('application/manifest+json').send(manifestOf(insurer)),
  );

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
