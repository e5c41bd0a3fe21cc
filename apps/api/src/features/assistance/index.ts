export { requestAssistance } from './request-assistance.ts';
