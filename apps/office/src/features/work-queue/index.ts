export { CustomerItems } from './CustomerItems.tsx';
export { discardDrafts, hasDrafts } from './drafts.ts';
export { ShortcutHelp } from './ShortcutHelp.tsx';
export { WorkPage } from './WorkPage.tsx';
