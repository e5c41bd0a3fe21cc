import { useEffect } from 'react';
import { useClient } from 'urql';
import { useRefreshWithSync, useSync } from '../../api/sync';
import { useOnline } from '../../api/transport';
import { useList } from '../../api/use-list';
import { useVault } from '../../storage/use-vault';
import { updateKept, useKeptList } from './kept-documents';
import { DocumentsQuery, type Document } from './operations';
import { useReadMarks } from './read-marks';

interface Filter {
  type?: Document['type'];
  contractId?: string;
}

const passes = (document: Document, { type, contractId }: Filter) =>
  (!type || document.type === type) && (!contractId || document.contractId === contractId);

/** Whoever has seen a document come or go must find the same offline, a moment later. */
function useCorrection(listsDiffer: boolean) {
  const client = useClient();
  const { cache } = useVault();
  const { refresh } = useSync();
  useEffect(() => {
    if (listsDiffer) Promise.all([updateKept(client, cache), refresh()]).catch(() => undefined);
  }, [listsDiffer, client, cache, refresh]);
}

/** The server's list, or until it answers and without a network, the one on the device. */
export function useDocuments(filter: Filter, pageSize: number) {
  const variables = { ...filter, first: pageSize };
  const list = useList(DocumentsQuery, variables, ({ me }) => me.documents, { keep: false });
  useRefreshWithSync(list.refresh);
  const kept = useKeptList();
  const marks = useReadMarks();
  const online = useOnline();

  const onDevice = kept?.documents.filter((one) => passes(one, filter)) ?? [];
  const onServer = list.data?.me.documents.nodes;
  useCorrection(
    !!onServer && onDevice.slice(0, pageSize).some(({ id }, index) => id !== onServer[index]?.id),
  );

  const fromDevice = kept !== undefined && (!online || !list.data);
  const documents = fromDevice ? onDevice : list.items;
  return {
    query: { ...list, data: list.data ?? kept, loadMore: fromDevice ? undefined : list.loadMore },
    items: documents.map((one) => (marks.includes(one.id) ? { ...one, read: true } : one)),
    olderLeftOut: fromDevice && !kept.whole && !online,
  };
}
