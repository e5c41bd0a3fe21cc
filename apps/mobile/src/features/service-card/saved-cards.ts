import { useEffect } from 'react';
import { useSyncedAt } from '../../api/last-sync';
import { useSync, type Customer } from '../../api/sync';
import { useRecord, useVault } from '../../storage/use-vault';

export type ServiceCard = Customer['serviceCards'][number];

interface SavedCards {
  cards: ServiceCard[];
  cachedAt: string;
}

// A record of its own, because the saved sync is dropped when an update of the app changes its query.
const record = 'service-cards';

/** Saves the cards at each sync, whether or not they are ever opened. */
export function useKeptCards() {
  const { cache } = useVault();
  const cards = useSync().data?.serviceCards;
  const cachedAt = useSyncedAt();
  useEffect(() => {
    if (cards && cachedAt) cache.set(record, { cards, cachedAt }).catch(() => undefined);
  }, [cache, cards, cachedAt]);
}

export const useSavedCards = () => useRecord<SavedCards>(useVault().cache, record);
