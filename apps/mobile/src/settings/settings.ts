import { create } from 'zustand';
import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';
import { preferences } from '../device/preferences';

interface Settings {
  /** Consent to analytics. */
  analytics: boolean;
  push: boolean;
  /** The id of the customer who chose them. */
  owner: string | null;
  /** False in a browser that is not that customer's own, which must keep no trace of them. */
  lasting: boolean;
}

const defaults: Settings = { analytics: false, push: true, owner: null, lasting: false };

const storage: StateStorage = {
  getItem: (key) => preferences.getItem(key),
  removeItem: (key) => preferences.removeItem(key),
  setItem: (key, value) =>
    useSettings.getState().lasting ? preferences.setItem(key, value) : preferences.removeItem(key),
};

/** What the customer has chosen on this device. Outside React, read it with `getState()`. */
export const useSettings = create(
  persist(() => defaults, { name: 'settings', storage: createJSONStorage(() => storage) }),
);

export const changeSettings = (changes: Partial<Settings>) => void useSettings.setState(changes);

export const resetSettings = () => changeSettings(defaults);

/** Consent is personal, so it does not pass to whoever signs in next. */
export function handSettingsTo(customerId: string, { lasting }: Pick<Settings, 'lasting'>) {
  const { owner } = useSettings.getState();
  changeSettings({ ...(owner && owner !== customerId && defaults), owner: customerId, lasting });
}
