export interface Draft {
  text: string;
  /** The item as the clerk knew it when they began. */
  seen: { version: number; until: string };
  /** The last write that was tried with this draft. */
  attempt?: { id: string; content: string };
}

// Session storage outlasts a reload and a new sign-in, and leaves nothing on a shared computer.
const prefixOf = (clerkId: string) => `office.draft.${clerkId}.`;
const keysOf = (clerkId: string) =>
  Object.keys(sessionStorage).filter((key) => key.startsWith(prefixOf(clerkId)));

export function storedDraft(clerkId: string, itemId: string) {
  const stored = sessionStorage.getItem(prefixOf(clerkId) + itemId);
  return stored ? (JSON.parse(stored) as Draft) : undefined;
}

export function storeDraft(clerkId: string, itemId: string, draft: Draft) {
  if (draft.text.trim()) sessionStorage.setItem(prefixOf(clerkId) + itemId, JSON.stringify(draft));
  else sessionStorage.removeItem(prefixOf(clerkId) + itemId);
}

export const hasDrafts = (clerkId: string) => keysOf(clerkId).length > 0;

export function discardDrafts(clerkId: string) {
  for (const key of keysOf(clerkId)) sessionStorage.removeItem(key);
}
