export { DebitsPage } from './DebitsPage.tsx';
