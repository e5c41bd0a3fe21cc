// For the screens that are fetched after the first paint: these bring the form libraries along.
export { useReturnToDraft } from './drafts';
export { SendButton } from './SendButton';
export { useOutboxForm } from './use-outbox-form';
