export { OrderLetter } from './OrderLetter.tsx';
export { PrintQueuePage } from './PrintQueuePage.tsx';
