export { recordAudit, recordFileOpened } from './record.ts';
