export { CustomerFile } from './CustomerFile.tsx';
