import { graphql } from './graphql';

/** A conversation, which is also fetched ahead for use without a network. */
export const ThreadQuery = graphql(`
  query Thread($id: ID!, $after: String) {
    me {
      id
      thread(id: $id) {
        id
        subject
        unread
        messages(first: 30, after: $after) {
          nodes {
            id
            sender
            authorName
            body
            sentAt
            attachments {
              id
              name
              mime
              sizeBytes
            }
            receipt {
              category
              contractNumber
            }
          }
          pageInfo {
            hasNextPage
            endCursor
          }
        }
      }
    }
  }
`);
