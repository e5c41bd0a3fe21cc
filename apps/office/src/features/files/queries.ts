import type { ResultOf } from 'gql.tada';
import { pick, read } from '../../api/client.ts';
import { graphql } from '../../api/graphql.ts';

/** Without a link, since that would have expired by the time it is used. */
export const attachmentFields = graphql(`
  fragment AttachmentFields on Attachment {
    id
    customerId
    name
    mime
    sizeBytes
  }
`);

export type Attachment = ResultOf<typeof attachmentFields>;

const linkQuery = graphql(`
  query AttachmentLink($customerId: ID!, $id: ID!) {
    attachment(customerId: $customerId, id: $id) {
      url
    }
  }
`);

/** Null once the file is gone. */
export const freshLink = async ({ customerId, id }: Pick<Attachment, 'customerId' | 'id'>) =>
  pick(await read(linkQuery, { customerId, id }), ({ attachment }) => attachment?.url ?? null);

export const ticketQuery = graphql(`
  query UploadTicket($customerId: ID!) {
    customer(id: $customerId) {
      uploadTicket
    }
  }
`);
