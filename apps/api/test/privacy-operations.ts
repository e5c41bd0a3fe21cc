import { mutation } from './operations.ts';

export const requestDeletion = async (customer) =>
  (await customer('mutation { requestDeletion { problems { code } } }')).requestDeletion;

export async function deletionItems(clerk) {
  const { queue } = await clerk(`{ queue(state: NEEDS_ACTION, first: 100) { nodes {
    id version deletion { requestedAt dueAt conversations { id subject } } } } }`);
  return queue.nodes.filter(({ deletion }) => deletion);
}

const complete = mutation('completeDeletion', 'CompleteDeletionInput', 'workItem { state }');
export const completeDeletion = (clerk, { id, version }, eraseThreadIds = []) =>
  complete(clerk, { workItemId: id, seenVersion: version, eraseThreadIds });
