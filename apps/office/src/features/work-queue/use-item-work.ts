import { cleanText } from '@insurance/domain/text';
import { stateAfter, type WorkAction } from '@insurance/domain/work-items';
import { useRef, useState } from 'react';
import type { Failure } from '../../api/client.ts';
import type { ItemWork } from '../../api/item-work.ts';
import { storedDraft, storeDraft, type Draft } from './drafts.ts';
import { summaryOf } from './kinds.tsx';
import type { Item } from './queries.ts';

/** `heldBack`: refused because the item changed. `arrived`: sent, although no answer said so. */
export type Setback = Failure | 'heldBack' | 'refused' | 'arrived';

const asSeen = (item: Item) => ({ version: item.version, until: summaryOf(item).updatedAt });

/**
 * Writes carry the version that the clerk began with, not the latest that a refresh brought. It
 * moves on only through their own write or `acknowledge`, so the API refuses to act over news.
 */
export function useItemWork(
  clerkId: string,
  item: Item,
  onPerformed: (action: WorkAction) => void,
) {
  const [draft, showDraft] = useState<Draft>(
    () => storedDraft(clerkId, item.id) ?? { text: '', seen: asSeen(item) },
  );
  const newest = useRef(draft);
  const [pending, setPending] = useState<WorkAction>();
  const [setback, setSetback] = useState<Setback>();

  function change(part: Partial<Draft>) {
    newest.current = { ...newest.current, ...part };
    storeDraft(clerkId, item.id, newest.current);
    showDraft(newest.current);
  }

  function settleArrivedDraft() {
    const { attempt, text } = newest.current;
    change({ attempt: undefined, text: cleanText(text) === attempt?.content ? '' : text });
    setSetback('arrived');
  }

  const changed = item.version > draft.seen.version && !pending;

  const work: ItemWork = {
    state: item.state,
    customerName: item.customer.name,
    seenUntil: (changed ? draft.seen : asSeen(item)).until,
    pending,
    draft: draft.text,
    setDraft: (text) => change({ text }),

    idFor(content) {
      const { attempt } = newest.current;
      if (attempt?.content === content) return attempt.id;
      const id = crypto.randomUUID();
      change({ attempt: { id, content } });
      return id;
    },

    noteArrived(ids) {
      const { attempt } = newest.current;
      if (!pending && attempt && ids.includes(attempt.id)) settleArrivedDraft();
    },

    async perform(action, send, options) {
      if (pending) return;
      setPending(action);
      setSetback(undefined);
      const seenVersion = draft.seen.version;
      const { data, failure } = await send({ workItemId: item.id, seenVersion });
      setPending(undefined);
      if (!data?.workItem) {
        const code = data?.problems[0]?.code;
        // The same text has arrived before, sent with another button.
        if (code === 'ID_REUSED') settleArrivedDraft();
        else setSetback(failure ?? (code === 'CHANGED_MEANWHILE' ? 'heldBack' : 'refused'));
        return;
      }

      if (options?.sendsDraft) change({ text: '', attempt: undefined });
      // A repeated write answers with the item as it is now, which may have moved on since.
      const { state, version } = data.workItem;
      if (version !== seenVersion + 1 || state !== stateAfter(item.state, action)) {
        if (options?.sendsDraft) setSetback('arrived');
        return;
      }
      change({ seen: { ...draft.seen, version } });
      onPerformed(action);
    },
  };

  function acknowledge() {
    change({ seen: asSeen(item) });
    setSetback(undefined);
  }

  return { work, changed, setback, acknowledge };
}
