// A phone's biometrics as secure storage meets them. The prompt takes the app out of `active`,
// Android refuses one in the background or beside another, and every failure rejects.
import { AppState, Platform } from 'react-native';
import { moveApp } from './app-state';

let isPrompting = false;

export const sensor = {
  reset() {
    /** `enrolment` changes with each finger that is added, and is null with none. */
    Object.assign(sensor, { enrolment: 1, isStrong: true, prompts: 0, during: undefined });
    /** What happens at a prompt: `match`, `cancel` or `lockout`. */
    sensor.answer = 'match';
  },

  async prompt() {
    if (Platform.OS === 'android') {
      if (isPrompting) throw new Error('Authentication is already in progress');
      if (AppState.currentState === 'background') throw new Error('The app is in the background');
    }
    if (sensor.enrolment === null) throw new Error('No biometrics are currently enrolled');
    sensor.prompts++;
    isPrompting = true;
    moveApp(Platform.OS === 'ios' ? 'inactive' : 'background');
    await sensor.during?.();
    isPrompting = false;
    // The answer comes before the app is active again.
    setTimeout(() => moveApp('active'));
    if (sensor.answer !== 'match') throw new Error(`Could not authenticate: ${sensor.answer}`);
  },
};
sensor.reset();

/** It cannot see a change of enrolment, and counts a locked-out sensor as enrolled. */
export const localAuthentication = { isEnrolledAsync: async () => sensor.enrolment !== null };
