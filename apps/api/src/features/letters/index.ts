export { queueLetter } from './print-queue.ts';
