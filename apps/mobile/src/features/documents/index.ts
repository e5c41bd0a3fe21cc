export { ContractDocuments } from './ContractDocuments';
export { DocumentsLink } from './DocumentsLink';
export { useKeptDocuments } from './use-kept-documents';
export { useShowFile } from './viewer/local-files';
