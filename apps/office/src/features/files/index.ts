export { Attachments } from './Attachments.tsx';
export { FileDialog } from './FileDialog.tsx';
export { FileView } from './FileView.tsx';
export { attachmentFields, type Attachment } from './queries.ts';
export { uploadFor } from './upload.ts';
