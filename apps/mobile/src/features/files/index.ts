export { AttachmentField, Attachments } from './AttachmentField';
export { AttachmentList } from './AttachmentList';
export { JobProgress } from './JobProgress';
export { discardFiles } from './prepare-file';
export { useIsAttaching } from './use-attachments';
