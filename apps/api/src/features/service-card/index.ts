export { serveCardCheck } from './check.ts';
