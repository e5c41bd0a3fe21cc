import { makeResult, type Exchange, type Operation, type OperationResult } from 'urql';
import { filter, map, merge, pipe } from 'wonka';

const replayOf = ({ kind, context }: Operation) =>
  kind === 'query' ? (context.replay as Record<string, unknown> | undefined) : undefined;

/** An answer as the server sent it, with the type names that the cache needs and then leaves out. */
export const asReceived = <Data>({ extensions }: OperationResult<Data>) =>
  extensions?.asReceived as Data | undefined;

/** Stands behind the cache, and answers a query whose context has an earlier answer as `replay`. */
export const replayExchange: Exchange =
  ({ forward }) =>
  (operations) =>
    merge([
      pipe(
        operations,
        filter((operation) => replayOf(operation) !== undefined),
        map((operation) => makeResult(operation, { data: replayOf(operation) })),
      ),
      pipe(
        operations,
        filter((operation) => replayOf(operation) === undefined),
        forward,
        map((result) => ({
          ...result,
          extensions: { ...result.extensions, asReceived: result.data as unknown },
        })),
      ),
    ]);
