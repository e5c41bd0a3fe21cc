import type { DeviceResult } from '../result';

export interface Position {
  lat: number;
  lng: number;
  accuracyMetres: number | null;
}

export interface Locator {
  /** Shows no dialog. */
  isAllowed(): Promise<boolean>;
  /**
   * A fresh position, after the system's question if need be. `unavailable` is most often location
   * being switched off. It may never answer, so do not wait for it.
   */
  locate(): Promise<DeviceResult<Position>>;
}

export const positionAt = (coords: {
  latitude: number;
  longitude: number;
  accuracy: number | null;
}): Position => ({ lat: coords.latitude, lng: coords.longitude, accuracyMetres: coords.accuracy });
