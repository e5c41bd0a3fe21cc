/** How a request to the device ended. Ports answer with this and do not throw. */
export type DeviceResult<Value = undefined> =
  { status: 'ok'; value: Value } | { status: 'denied' | 'cancelled' | 'unavailable' };

/** Runs a native call for which any failure means that the feature is not there right now. */
export async function attempt<Value>(
  call: () => Promise<Value> | Value,
): Promise<DeviceResult<Value>> {
  try {
    return { status: 'ok', value: await call() };
  } catch {
    return { status: 'unavailable' };
  }
}
