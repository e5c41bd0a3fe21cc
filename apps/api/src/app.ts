import fastifyCookie from '@fastify/cookie';
import Fastify, { LogController, type FastifyBaseLogger, type FastifyError } from 'fastify';
import helmet from 'helmet';
import { serveDebitFiles } from './features/accounts/index.ts';
import { serveOfferDocuments } from './features/cover/index.ts';
import { serveDownloads, serveUploads } from './features/files/index.ts';
import { serveCardCheck } from './features/service-card/index.ts';
import { customerApi } from './graphql/customer-api.ts';
import { serveGraphQL } from './graphql/endpoint.ts';
import { staffApi } from './graphql/staff-api.ts';
import { serveWebApps } from './http/web-apps.ts';
import type { Services } from './services.ts';

export async function createApp(services: Services, options: { trustedProxies: string[] }) {
  const loggerInstance: FastifyBaseLogger = services.log;
  const app = Fastify({
    loggerInstance,
    // Addresses can hold signed links.
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: options.trustedProxies.length > 0 && options.trustedProxies,
    // Long enough for the largest upload on a poor signal. Headers still have one minute.
    requestTimeout: 15 * 60_000,
  });

  app.setErrorHandler((err: FastifyError, request, reply) => {
    const status = err.statusCode ?? 500;
    if (status < 500) return reply.status(status).send({ message: err.message });
    request.log.error({ err }, 'request failed');
    return reply.status(500).send({ message: 'The request failed. Try again.' });
  });

  await app.register(fastifyCookie, { hook: false });
  const { analytics } = services.insurer;
  // Built once: @fastify/helmet parses these options again for every request.
  const securityHeaders = helmet({
    referrerPolicy: { policy: 'same-origin' },
    strictTransportSecurity: !services.isDemo,
    contentSecurityPolicy: {
      directives: {
        styleSrc: ["'self'", "'unsafe-inline'"],
        // A picture from the vault is shown from memory.
        imgSrc: ["'self'", 'data:', 'blob:'],
        connectSrc: ["'self'", ...(analytics ? [analytics.url] : [])],
        fontSrc: ["'self'"],
        frameAncestors: ["'none'"],
        upgradeInsecureRequests: null,
      },
    },
  });

  app.addHook('onRequest', (request, reply, done) => {
    securityHeaders(request.raw, reply.raw, (error) => done(error as Error | undefined));
  });

  // A transfer that ends during a shutdown would otherwise hold it up for a minute more, idle.
  app.addHook('preClose', (done) => {
    app.server.keepAliveTimeout = 1;
    done();
  });

  app.get('/healthz', () => ({ status: 'alive' }));
  app.get('/readyz', (_request, reply) =>
    services.database.ping().then(
      () => ({ status: 'ready' }),
      () => reply.status(503).send({ status: 'database unreachable' }),
    ),
  );

  serveGraphQL(app, services, customerApi);
  serveGraphQL(app, services, staffApi);
  serveDownloads(app, services);
  await serveUploads(app, services);
  serveCardCheck(app, services);
  serveOfferDocuments(app, services);
  serveDebitFiles(app, services);
  await serveWebApps(app, services);
  return app;
}
