// React Native's own mock of AppState never changes state, and its listeners cannot be removed.
import { AppState } from 'react-native';

const listeners = new Set();

export function moveApp(state) {
  AppState.currentState = state;
  for (const listener of [...listeners]) listener(state);
}

export function installAppState() {
  AppState.currentState = 'active';
  AppState.addEventListener.mockImplementation((event, listener) => {
    if (event === 'change') listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
}
