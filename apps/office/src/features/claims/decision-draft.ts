import { centsFrom, clerkForms, itemsFrom } from '@insurance/domain/claim-forms';
import type { ClerkAction } from '@insurance/domain/claim-rules';
import type { ItemWork } from '../../api/item-work.ts';

export type Decision = Exclude<ClerkAction, 'START_REVIEW'>;

export interface Typed {
  text?: string;
  items?: string;
  amountCents?: string;
}

interface Draft {
  /** The one last opened. With it, the draft's text tells one write from another. */
  decision?: Decision;
  typed: Partial<Record<Decision, Typed>>;
}

/** The queue keeps one string for an item. Here it holds what was typed for each decision. */
export const draftsOf = ({ draft }: ItemWork) => (draft ? (JSON.parse(draft) as Draft).typed : {});

export function keep(work: ItemWork, decision: Decision, change: Typed) {
  const before = draftsOf(work);
  const typed = { ...before, [decision]: { ...before[decision], ...change } };
  const hasWords = Object.values(typed).some((fields) => Object.values(fields).some(Boolean));
  work.setDraft(hasWords ? JSON.stringify({ decision, typed } satisfies Draft) : '');
}

export const readTyped = (decision: Decision, { text, items = '', amountCents = '' }: Typed) =>
  clerkForms[decision].safeParse({
    text,
    items: itemsFrom(items),
    amountCents: centsFrom(amountCents),
  });
