export { AgenciesPage } from './AgenciesPage.tsx';
export { StaffPage } from './StaffPage.tsx';
