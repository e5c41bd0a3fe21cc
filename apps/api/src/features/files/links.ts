import type { Services } from '../../services.ts';
import { tokenKind } from '../../signed-tokens.ts';

export const fileToken = tokenKind<{ sub: string; file: string }>('file');
export const downloadPath = '/files/download';
const validSeconds = 5 * 60;

export async function signedLink(services: Services, file: { customerId: string; fileId: string }) {
  const claims = { sub: file.customerId, file: file.fileId };
  return `${downloadPath}?token=${await fileToken.sign(services, claims, validSeconds)}`;
}

/** Lets a clerk upload for one customer. Their cookie will not do: it counts only with JSON. */
export const uploadTicket = tokenKind<{ sub: string }>('upload');

export const issueUploadTicket = (services: Services, customerId: string) =>
  uploadTicket.sign(services, { sub: customerId }, validSeconds);
