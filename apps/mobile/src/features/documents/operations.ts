import type { Client } from 'urql';
import { request } from '../../api/client';
import { download } from '../../api/download';
import { graphql, type ResultOf } from '../../api/graphql';

export const DocumentsQuery = graphql(`
  query Documents($type: DocumentType, $contractId: ID, $first: Int!, $after: String) {
    me {
      id
      documents(type: $type, contractId: $contractId, first: $first, after: $after) {
        nodes {
          id
          contractId
          type
          title
          createdAt
          read
          fileName
          mime
          sizeBytes
        }
        pageInfo {
          hasNextPage
          endCursor
        }
      }
    }
  }
`);

export type Document = ResultOf<typeof DocumentsQuery>['me']['documents']['nodes'][number];

const DocumentLink = graphql(`
  query DocumentLink($id: ID!) {
    me {
      id
      document(id: $id) {
        id
        title
        read
        name: fileName
        mime
        sizeBytes
        url
      }
    }
  }
`);

const AttachmentLink = graphql(`
  query AttachmentLink($id: ID!) {
    me {
      id
      attachment(id: $id) {
        id
        name
        mime
        sizeBytes
        url
      }
    }
  }
`);

export const MarkDocumentRead = graphql(`
  mutation MarkDocumentRead($id: ID!) {
    markDocumentRead(id: $id) {
      document {
        id
        read
      }
    }
  }
`);

export const findDocument = async (client: Client, id: string) =>
  (await request(client, DocumentLink, { id })).me.document;

export const downloadDocument = (client: Client, id: string) =>
  download(() => findDocument(client, id));

export const downloadAttachment = (client: Client, id: string) =>
  download(async () => (await request(client, AttachmentLink, { id })).me.attachment);
