import type { ScreenReader } from './types';

export const screenReader: ScreenReader = {
  focus(element) {
    const node = element as unknown as HTMLElement;
    node.tabIndex = -1;
    node.focus({ preventScroll: true });
  },
  announce: () => undefined,
  setLanguage(language) {
    document.documentElement.lang = language;
  },
};
