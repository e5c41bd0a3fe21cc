import { useKeptDocuments } from '../features/documents';

/** Fetches ahead what must open without a network, beyond the start query. */
export function KeptOffline() {
  useKeptDocuments();
  return null;
}
