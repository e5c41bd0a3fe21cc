import type { HideFromAppSwitcher } from './types';

/** A page has no say in a browser's picture of its tab. */
export const hideFromAppSwitcher: HideFromAppSwitcher = () => () => undefined;
