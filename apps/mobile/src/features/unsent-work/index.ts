export { SignOutButton, UnsentWorkNotice } from './SignOutButton';
