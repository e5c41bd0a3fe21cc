export { markReadUpTo } from './mark-read.ts';
export { reply } from './reply.ts';
export { sendDocument } from './send-document.ts';
export { sendMessage } from './send-message.ts';
