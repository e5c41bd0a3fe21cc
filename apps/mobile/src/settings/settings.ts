import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { preferences } from '../device/preferences';

interface Settings {
  /** Consent to analytics. */
  analytics: boolean;
  push: boolean;
  /** The id of the customer who chose them. */
  owner: string | null;
}

const defaults: Settings = { analytics: false, push: true, owner: null };

/** What the customer has chosen on this device. Outside React, read it with `getState()`. */
export const useSettings = create(
  persist(() => defaults, { name: 'settings', storage: createJSONStorage(() => preferences) }),
);

export const changeSettings = (changes: Partial<Settings>) => void useSettings.setState(changes);

export const resetSettings = () => changeSettings(defaults);

/** Consent is personal, so it does not pass to whoever signs in next. */
export function handSettingsTo(customerId: string) {
  const { owner } = useSettings.getState();
  changeSettings({ ...(owner && owner !== customerId && defaults), owner: customerId });
}
