export { contractNumberOf } from './contract-number.ts';
export { listUploads, publishDocument, storePdf } from './publish-document.ts';
