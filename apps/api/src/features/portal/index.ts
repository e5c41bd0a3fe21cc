export { portalCheck } from './portal-check.ts';
