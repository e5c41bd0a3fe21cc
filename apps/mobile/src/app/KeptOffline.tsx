import { useSync } from '../api/sync';
import { ThreadQuery } from '../api/thread-query';
import { useKeptQueries } from '../api/use-kept-queries';
import { useKeptDocuments } from '../features/documents';

/** Fetches ahead what must open without a network, beyond the start query. */
export function KeptOffline() {
  const { data } = useSync();
  useKeptQueries(
    ThreadQuery,
    data?.threads.nodes.map(({ id, updatedAt }) => ({ variables: { id }, version: updatedAt })),
  );
  useKeptDocuments();
  return null;
}
