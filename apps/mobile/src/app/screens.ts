import type { FunctionComponent } from 'react';
import { WelcomeScreen } from '../features/access/WelcomeScreen';
import type { Routes } from '../routes';
import { later } from './later';
import { Tabs } from './Tabs';

export interface StackScreen {
  name: keyof Routes;
  /** Its address in a browser and in a link to the app. */
  path: string;
  component: FunctionComponent<never>;
}

// The first of each list is where Back ends up.

export const signedOutScreens: StackScreen[] = [
  { name: 'Welcome', path: '', component: WelcomeScreen },
  { name: 'SignIn', path: 'sign-in', component: later('SignInScreen') },
  { name: 'Register', path: 'register', component: later('RegisterScreen') },
  { name: 'Activate', path: 'activate', component: later('ActivateScreen') },
];

export const signedInScreens: StackScreen[] = [
  { name: 'Tabs', path: '', component: Tabs },
  { name: 'NewClaim', path: 'claims/new', component: later('NewClaimScreen') },
  { name: 'Claim', path: 'claims/:id', component: later('ClaimScreen') },
  { name: 'AddInformation', path: 'claims/:claimId/add', component: later('AddInformationScreen') },
  { name: 'Contract', path: 'contracts/:id', component: later('ContractScreen') },
  { name: 'Documents', path: 'documents', component: later('DocumentsScreen') },
  { name: 'Viewer', path: 'view/:kind/:id', component: later('ViewerScreen') },
  { name: 'NewMessage', path: 'inbox/new', component: later('NewMessageScreen') },
  { name: 'SendDocument', path: 'inbox/send-document', component: later('SendDocumentScreen') },
  { name: 'Outgoing', path: 'inbox/outgoing/:id', component: later('OutgoingScreen') },
  { name: 'Thread', path: 'inbox/:id', component: later('ThreadScreen') },
];
