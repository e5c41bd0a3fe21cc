export { addStaff } from './add-staff.ts';
export { addWithPassword } from './administer-staff.ts';
export { identifyStaff } from './sign-ins.ts';
