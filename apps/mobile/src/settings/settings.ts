import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { preferences } from '../device/preferences';

interface Settings {
  /** Consent to analytics. */
  analytics: boolean;
  push: boolean;
}

const defaults: Settings = { analytics: false, push: true };

/** What the customer has chosen on this device. Outside React, read it with `getState()`. */
export const useSettings = create(
  persist(() => defaults, { name: 'settings', storage: createJSONStorage(() => preferences) }),
);

export const changeSettings = (changes: Partial<Settings>) => void useSettings.setState(changes);

/** Consent is personal, so it does not pass to whoever signs in next. */
export const resetSettings = () => changeSettings(defaults);
