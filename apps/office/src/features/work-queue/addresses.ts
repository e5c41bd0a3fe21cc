import { workStates, type WorkState } from '@insurance/domain/work-items';
import { useSearchParams } from 'wouter';

/** The list on show is part of the address, so that reloading and Back keep it. */
export function addressOf(list: WorkState, itemId?: string) {
  const path = itemId ? `/items/${itemId}` : '/';
  return list === 'NEEDS_ACTION' ? path : `${path}?list=${list.toLowerCase()}`;
}

export function useListInAddress(): WorkState {
  const [search] = useSearchParams();
  return workStates.find((state) => state.toLowerCase() === search.get('list')) ?? 'NEEDS_ACTION';
}
