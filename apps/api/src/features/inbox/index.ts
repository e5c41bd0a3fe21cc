export { markReadUpTo } from './mark-read.ts';
export { reply } from './reply.ts';
export { sendMessage } from './send-message.ts';
