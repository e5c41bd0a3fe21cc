export { LockToggle } from './LockToggle';
