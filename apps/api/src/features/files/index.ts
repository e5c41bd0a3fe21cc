export { serveDownloads } from './downloads.ts';
export { signedLink } from './links.ts';
