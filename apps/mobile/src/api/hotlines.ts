import { demoHotlines, type Hotlines } from '@insurance/domain/hotlines';
import { apiUrl } from '../device/api-url';
import { builtInHotlines } from '../device/built-in-hotlines';
import { useInsurer } from './insurer';

/** Real customers always come over HTTPS, and must never be shown the demo's invented numbers. */
const beforeFirstAnswer = () =>
  builtInHotlines() ?? (apiUrl().startsWith('http:') ? demoHotlines : {});

/** What the API last said or, on a device that has never reached it, what the build was given. */
export const useHotlines = (): Hotlines => useInsurer()?.hotlines ?? beforeFirstAnswer();
