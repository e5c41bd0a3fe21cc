import type { AskBeforeClosing } from './types';

export const askBeforeClosing: AskBeforeClosing = () => {
  const ask = (event: Event) => event.preventDefault();
  addEventListener('beforeunload', ask);
  return () => removeEventListener('beforeunload', ask);
};
