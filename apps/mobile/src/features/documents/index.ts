export { ContractDocuments } from './ContractDocuments';
export { UnreadDocuments } from './UnreadDocuments';
export { useKeptDocuments } from './use-kept-documents';
export { useShowFile } from './viewer/local-files';
