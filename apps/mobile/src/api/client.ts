import { cacheExchange } from '@urql/exchange-graphcache';
import {
  Client,
  createRequest,
  fetchExchange,
  type AnyVariables,
  type DocumentInput,
  type Exchange,
} from 'urql';
import { replayExchange } from './replay-exchange';
import { asText, send, ServerFault, Unreachable } from './transport';

/** Runs a request with a valid access token, and once more if the token is refused. */
export type Authorise = <Reply extends { status: number }>(
  request: (headers: Record<string, string>) => Promise<Reply>,
) => Promise<Reply>;

function createClient(authorise: Authorise, exchanges: Exchange[]) {
  return new Client({
    url: '/graphql',
    // Variables can be personal, and addresses end up in logs.
    preferGetMethod: false,
    exchanges: [...exchanges, fetchExchange],
    async fetch(_url, { body } = {}) {
      const json = { 'content-type': 'application/json' };
      const reply = await authorise((headers) =>
        send('/graphql', { method: 'POST', body, headers: { ...json, ...headers } }, asText),
      );
      return new Response(reply.body, { status: reply.status, headers: json });
    },
  });
}

/** For what needs no sign-in. It keeps nothing. */
export const publicClient = createClient((request) => request({}), []);

/** Types without an id are parts of their parent. */
const keys = new Proxy({}, { get: () => (data: { id?: string }) => data.id ?? null });

/** One for each sign-in, so that its cache goes when the sign-in does. */
export const createCustomerClient = (authorise: Authorise) =>
  createClient(authorise, [cacheExchange({ keys }), replayExchange]);

/** Asks the server and gives the data. Throws `Unreachable` or `ServerFault`. */
export async function request<Data, Variables extends AnyVariables>(
  client: Client,
  document: DocumentInput<Data, Variables>,
  variables: Variables,
): Promise<Data> {
  const query = createRequest(document, variables);
  const isWrite = query.query.definitions.some(
    (definition) => 'operation' in definition && (definition.operation as string) === 'mutation',
  );
  const { data, error } = await (isWrite
    ? client.executeMutation(query)
    : client.executeQuery(query, { requestPolicy: 'network-only' }));
  if (error?.networkError instanceof Unreachable) throw error.networkError;
  if (error || !data) throw new ServerFault(error?.message, { cause: error });
  return data;
}
