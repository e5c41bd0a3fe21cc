export { useKeptClaims } from './detail/use-claim';
export { createClaimDraft } from './drafts';
export { OpenClaims } from './OpenClaims';
export { ReportClaimButton } from './ReportClaimButton';
