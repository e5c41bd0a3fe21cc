export { track, trackScreens } from './track';
