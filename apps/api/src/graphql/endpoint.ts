import type { FastifyInstance } from 'fastify';
import { GraphQLError, type ExecutionResult, type GraphQLSchema } from 'graphql';
import { createHandler, type Response } from 'graphql-http';
import type { Actor } from '../db/actors.ts';
import { Exchange } from '../http/exchange.ts';
import { NotSignedIn, Overloaded } from '../refusal.ts';
import type { Services } from '../services.ts';
import { Context } from './context.ts';
import { operationsOf, type Operation } from './operations.ts';

export interface Endpoint<Caller extends Actor> {
  path: string;
  schema: GraphQLSchema;
  identify: (services: Services, http: Exchange) => Promise<Caller | null>;
  /** Rejects if the caller's sign-in has ended. */
  confirm?: (context: Context<Caller>) => Promise<unknown>;
}

const maxBodyBytes = 128 * 1024;

const failure = (status: number, code: string, message: string, headers = {}): Response => [
  JSON.stringify({ errors: [{ message, extensions: { code } }] }),
  { status, statusText: '', headers: { 'content-type': 'application/json', ...headers } },
];

const notSignedIn = failure(401, 'UNAUTHENTICATED', 'Sign in first.', {
  'www-authenticate': 'Bearer',
});
const overloaded = failure(429, 'TOO_MANY_REQUESTS', 'The server is busy. Try again.', {
  'retry-after': '2',
});
const serverFault = failure(500, 'INTERNAL', 'The request failed. Try again.');

/** Only a GraphQLError is meant for the caller; anything else is a fault, and its text stays here. */
function throwFault({ errors = [] }: ExecutionResult) {
  for (const { originalError, path } of errors) {
    if (originalError instanceof GraphQLError) continue;
    if (originalError) throw originalError;
    // A value that does not fit its field. The message can quote it, so only the place is logged.
    if (path) throw new Error(`The value of ${path.join('.')} does not fit the schema`);
  }
}

export function serveGraphQL<Caller extends Actor>(
  app: FastifyInstance,
  services: Services,
  { path, schema, identify, confirm }: Endpoint<Caller>,
) {
  const operationFor = operationsOf(schema);

  const handle = createHandler<Exchange, unknown, never>({
    onSubscribe({ raw: http }, { query, operationName, variables }) {
      const operation = operationFor(query, operationName ?? undefined);
      if (!('run' in operation)) return operation;
      const { document } = operation;
      return { schema, document, variableValues: variables, rootValue: { operation, http } };
    },
    async execute({ rootValue, variableValues }) {
      const { operation, http } = rootValue as { operation: Operation; http: Exchange };
      const caller = operation.needsSignIn ? await identify(services, http) : null;
      if (operation.needsSignIn && !caller) throw new NotSignedIn();

      const context = new Context(services, http, caller);
      const confirmed = caller && confirm?.(context);
      // A query's reads share the confirmation's statement; a write has to wait for it.
      if (operation.writes) await confirmed;
      const [result] = await Promise.all([
        operation.run(undefined, context, variableValues ?? {}),
        confirmed,
      ]);
      throwFault(result);
      return result;
    },
  });

  app.register((scope, _options, done) => {
    // graphql-http has its own answers for a body of the wrong type or with broken JSON.
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser('*', { parseAs: 'string' }, (_request, body, next) => {
      next(null, body);
    });
    scope.all(path, { bodyLimit: maxBodyBytes }, async (request, reply) => {
      const { method, url, headers, body } = request;
      const raw = new Exchange(request, reply, { secure: !services.isDemo });
      let response: Response;
      try {
        response = await handle({ method, url, headers, body: body as string, raw, context: null });
      } catch (err) {
        if (err instanceof NotSignedIn) response = notSignedIn;
        else if (err instanceof Overloaded) response = overloaded;
        else {
          request.log.error({ err }, 'request failed');
          response = serverFault;
        }
      }
      const [text, init] = response;
      return reply
        .status(init.status)
        .headers({ ...init.headers, 'cache-control': 'no-store' })
        .send(text ?? undefined);
    });
    done();
  });
}
