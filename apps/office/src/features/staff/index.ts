export { loadViewer, type Viewer } from './queries.ts';
export { SignInPage } from './SignInPage.tsx';
export { SignOut } from './SignOut.tsx';
