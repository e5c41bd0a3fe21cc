export { DeletionConfirmation } from './DeletionConfirmation';
export { YourData } from './YourData';
