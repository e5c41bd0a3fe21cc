export { purchaseFields, summariseRefund, summariseTag } from './queries.ts';
export { ConfirmRefund, RefundSheet } from './Refund.tsx';
export { IssueTag, TagSheet } from './Tag.tsx';
