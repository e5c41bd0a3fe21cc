export { addClerk } from './add-clerk.ts';
export { identifyClerk } from './sign-in.ts';
