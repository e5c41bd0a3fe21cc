import type { Client } from 'urql';
import { request } from '../../api/client';
import { graphql } from '../../api/graphql';
import { asBytes, send, ServerFault } from '../../api/transport';
import { documentViewer } from '../../device/document-viewer';

const DocumentLink = graphql(`
  query DocumentLink($id: ID!) {
    me {
      id
      document(id: $id) {
        id
        url
      }
    }
  }
`);

async function download(client: Client, id: string) {
  const { document } = (await request(client, DocumentLink, { id })).me;
  if (!document) throw new ServerFault('The document no longer exists');
  return send(document.url, {}, asBytes);
}

export async function openDocument(client: Client, { id, title }: { id: string; title: string }) {
  let reply = await download(client, id);
  // The link ran out on its way.
  if (reply.status === 403) reply = await download(client, id);
  if (reply.status !== 200) throw new ServerFault(`The download answered ${reply.status}`);
  const opened = await documentViewer.openPdf(title, reply.body);
  if (opened.status === 'unavailable') throw new Error('No viewer took the document');
  return undefined;
}
