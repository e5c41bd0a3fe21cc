import type { DeviceResult } from '../result';

export interface Biometrics {
  /** Whether a fingerprint or face is enrolled, and may be used now. */
  available(): Promise<boolean>;
  /** Asks for one scan, and binds to what is enrolled now. Gives the handle for later scans. */
  enrol(prompt: string): Promise<DeviceResult<string>>;
  /** Anything but `recognised` leaves the lock shut. */
  scan(handle: string, prompt: string): Promise<DeviceResult<'recognised' | 'enrolmentChanged'>>;
  forget(): Promise<unknown>;
}
