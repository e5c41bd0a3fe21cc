import * as Location from 'expo-location';
import { positionAt, type Locator } from './types';

export const locator: Locator = {
  isAllowed: () =>
    Location.getForegroundPermissionsAsync().then(
      ({ granted }) => granted,
      () => false,
    ),

  async locate() {
    try {
      // With location switched off, iOS reports the permission as denied.
      if (!(await Location.hasServicesEnabledAsync())) return { status: 'unavailable' };
      if (!(await Location.requestForegroundPermissionsAsync()).granted)
        return { status: 'denied' };
      const found = await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High });
      return { status: 'ok', value: positionAt(found.coords) };
    } catch {
      return { status: 'unavailable' };
    }
  },
};
