import type { DeviceResult } from '../result';

export interface Secrets {
  /** True where the device may be someone else's, so that the customer has to be asked. */
  mayBeShared: boolean;
  /** `unavailable` says nothing about the value: a locked phone cannot read its keychain. */
  read(key: string): Promise<DeviceResult<string | null>>;
  /** Unless `lasting`, the value is gone when the browser's tab closes. */
  write(key: string, value: string, options: { lasting: boolean }): Promise<DeviceResult<void>>;
  remove(key: string): Promise<DeviceResult<void>>;
}
