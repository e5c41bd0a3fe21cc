import type { LocalCopies } from './types';

export const localCopies: LocalCopies = {
  make(content, type) {
    const formPart = new Blob([content], { type });
    const uri = URL.createObjectURL(formPart);
    return Promise.resolve({ uri, formPart, remove: () => URL.revokeObjectURL(uri) });
  },
  removeAll: () => Promise.resolve(),
};
