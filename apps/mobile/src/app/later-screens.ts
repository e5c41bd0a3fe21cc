// Screens that the first paint does not need. In a browser they are one script, fetched afterwards,
// and the form libraries with them.
export { AccidentStatementScreen } from '../features/accident-statement/AccidentStatementScreen';
export { ActivateScreen } from '../features/access/ActivateScreen';
export { ChangePasswordScreen } from '../features/access/ChangePasswordScreen';
export { DevicesScreen } from '../features/access/DevicesScreen';
export { EnableLockScreen } from '../features/lock/EnableLockScreen';
export { UnlockScreen } from '../features/lock/UnlockScreen';
export { EditProfileScreen } from '../features/profile/EditProfileScreen';
export { StatementScreen } from '../features/profile/StatementScreen';
export { RegisterScreen } from '../features/access/RegisterScreen';
export { SignInScreen } from '../features/access/SignInScreen';
export { AddInformationScreen } from '../features/claims/detail/AddInformationScreen';
export { ClaimScreen } from '../features/claims/detail/ClaimScreen';
export { NewClaimScreen } from '../features/claims/wizard/NewClaimScreen';
export { RoadCaseScreen } from '../features/assistance/RoadCaseScreen';
export { RoadRequestScreen } from '../features/assistance/RoadRequestScreen';
export { ContractScreen } from '../features/contracts/ContractScreen';
export { DocumentsScreen } from '../features/documents/DocumentsScreen';
export { ViewerScreen } from '../features/documents/viewer/ViewerScreen';
export { NewMessageScreen } from '../features/inbox/NewMessageScreen';
export { OutgoingScreen } from '../features/inbox/OutgoingScreen';
export { SendDocumentScreen } from '../features/inbox/SendDocumentScreen';
export { ThreadScreen } from '../features/inbox/ThreadScreen';
export { LegalRequestScreen } from '../features/legal/LegalRequestScreen';
export { LegalScreen } from '../features/legal/LegalScreen';
export { ServiceCardScreen } from '../features/service-card/ServiceCardScreen';
