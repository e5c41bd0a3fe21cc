import { attempt } from '../result';
import { positionAt, type Locator } from './types';

// expo-location would take a cached position of any age here.
export const locator: Locator = {
  async isAllowed() {
    const permission = await attempt(() => navigator.permissions.query({ name: 'geolocation' }));
    return permission.status === 'ok' && permission.value.state === 'granted';
  },

  locate: () =>
    new Promise((resolve) =>
      navigator.geolocation.getCurrentPosition(
        ({ coords }) => resolve({ status: 'ok', value: positionAt(coords) }),
        (error) =>
          resolve({ status: error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable' }),
        { enableHighAccuracy: true, maximumAge: 10_000 },
      ),
    ),
};
