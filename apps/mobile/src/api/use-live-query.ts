import { useLayoutEffect, useState } from 'react';
import { useClient, type AnyVariables, type Client, type DocumentInput } from 'urql';
import { fromValue, map, pipe, scan, subscribe, switchMap, type Source } from 'wonka';

interface Pages<Data> {
  pages: Data[];
  /** The latest request failed. Pages from before it are kept. */
  failed: boolean;
}

interface Watched<Data> {
  document: DocumentInput<Data>;
  variables: AnyVariables;
  nextCursor?: (page: Data) => string | null;
}

/** Each page follows the current end of the one before, so a new item on top opens no gap. */
function watchPages<Data>(
  client: Client,
  watched: Watched<Data>,
  wanted: number,
  after?: string,
): Source<Pages<Data>> {
  const { document, variables, nextCursor } = watched;
  const nothingYet: { data?: Data; failed: boolean } = { failed: false };
  return pipe(
    client.query(document, { ...variables, after }),
    scan((last, { data, error }) => ({ data: data ?? last.data, failed: !!error }), nothingYet),
    switchMap(({ data, failed }) => {
      const cursor = data && wanted > 1 ? nextCursor?.(data) : null;
      if (!data || !cursor) return fromValue({ pages: data ? [data] : [], failed });
      return pipe(
        watchPages(client, watched, wanted - 1, cursor),
        map((rest) => ({ pages: [data, ...rest.pages], failed: failed || rest.failed })),
      );
    }),
  );
}

/** urql would answer a refresh from a request already under way, which may predate a write. */
function oneAfterAnother(run: () => PromiseLike<unknown>) {
  let running: Promise<unknown> = Promise.resolve();
  let waiting: Promise<unknown> | undefined;
  return () =>
    (waiting ??= running.then(() => {
      waiting = undefined;
      return (running = Promise.resolve(run()));
    }));
}

/**
 * A query that follows the cache and keeps its data when a refresh fails. The variables are those
 * of the first render; give the component a `key` to change them.
 */
export function useLiveQuery<Data, Variables extends AnyVariables>(
  document: DocumentInput<Data, Variables>,
  variables: Variables,
  nextCursor?: (page: Data) => string | null,
) {
  const client = useClient();
  const [watched] = useState({ document, variables, nextCursor } as Watched<Data>);
  const [wanted, setWanted] = useState({ count: 1 });
  const [state, setState] = useState<Pages<Data>>({ pages: [], failed: false });
  const [refresh] = useState(() =>
    oneAfterAnother(() => client.query(document, variables, { requestPolicy: 'network-only' })),
  );

  useLayoutEffect(() => {
    const watching = pipe(watchPages(client, watched, wanted.count), subscribe(setState));
    return () => watching.unsubscribe();
  }, [client, watched, wanted]);

  const loadMore = () => setWanted({ count: state.pages.length + 1 });
  return { ...state, data: state.pages[0], refresh, loadMore };
}
