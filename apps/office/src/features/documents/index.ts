export { CustomerDocuments } from './CustomerDocuments.tsx';
