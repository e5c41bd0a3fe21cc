import type { Answer } from './client.ts';

interface Page<Node> {
  nodes: Node[];
  pageInfo: { endCursor: string | null; hasNextPage: boolean };
}

/** Follows the cursors afresh each time, so a list that has shifted shows no gap and no row twice. */
export async function readPages<Node extends { id: string }>(
  { count, after }: { count: number; after: string | null },
  readPage: (after: string | null) => Promise<Answer<Page<Node> | undefined>>,
): Promise<Answer<{ nodes: Node[]; hasMore: boolean }>> {
  const nodes = new Map<string, Node>();
  let pageInfo = { endCursor: after, hasNextPage: true };
  for (let index = 0; index < count && pageInfo.hasNextPage; index++) {
    const { data, failure } = await readPage(pageInfo.endCursor);
    if (!data) return { failure: failure ?? 'failed' };
    for (const node of data.nodes) nodes.set(node.id, node);
    pageInfo = data.pageInfo;
  }
  return { data: { nodes: [...nodes.values()], hasMore: pageInfo.hasNextPage } };
}
