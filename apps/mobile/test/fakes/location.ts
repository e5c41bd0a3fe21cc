/** The phone's location service. With `fix` null, a search never ends, as in a tunnel. */
export const gps = { switchedOn: true, answer: 'granted', asked: false, fix: null };

export const Accuracy = { High: 4 };

// With location switched off, iOS reports the permission as denied.
const permission = () => ({ granted: gps.asked && gps.switchedOn && gps.answer === 'granted' });

export const hasServicesEnabledAsync = async () => gps.switchedOn;
export const getForegroundPermissionsAsync = async () => permission();

export async function requestForegroundPermissionsAsync() {
  gps.asked = true;
  return permission();
}

export async function getCurrentPositionAsync() {
  if (!permission().granted) throw new Error('Not authorized to use location services');
  return gps.fix ? { coords: gps.fix, timestamp: Date.now() } : new Promise(() => undefined);
}
