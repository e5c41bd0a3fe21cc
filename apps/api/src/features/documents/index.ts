export { publishDocument, storePdf } from './publish-document.ts';
