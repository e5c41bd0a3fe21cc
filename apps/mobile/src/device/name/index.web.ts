import type { DeviceName } from './types';

// Each one's user agent also names some of those after it.
const browsers = {
  Edge: /Edg/,
  Firefox: /Firefox|FxiOS/,
  Chrome: /Chrome|CriOS/,
  Safari: /Safari/,
};
const systems = {
  Android: /Android/,
  iOS: /iPhone|iPad/,
  Windows: /Windows/,
  macOS: /Mac OS/,
  Linux: /Linux/,
};

const firstOf = (patterns: Record<string, RegExp>) =>
  Object.entries(patterns).find(([, pattern]) => pattern.test(navigator.userAgent))?.[0];

export const deviceName: DeviceName = () =>
  [firstOf(browsers), firstOf(systems)].filter(Boolean).join(', ');
