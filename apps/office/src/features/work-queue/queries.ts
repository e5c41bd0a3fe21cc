import type { ResultOf } from 'gql.tada';
import { graphql, workOutcomeFields } from '../../api/graphql.ts';
import { kindDetails, kindSummaries } from './kinds.tsx';

const rowFields = graphql(
  `
    fragment RowFields on WorkItem {
      id
      state
      since
      urgent
      customer {
        id
        name
      }
      ...KindSummaries
    }
  `,
  [kindSummaries],
);
export type Row = ResultOf<typeof rowFields>;

export const queueQuery = graphql(
  `
    query Queue($state: WorkState!, $after: String) {
      queue(state: $state, after: $after) {
        nodes {
          ...RowFields
        }
        pageInfo {
          endCursor
          hasNextPage
        }
      }
    }
  `,
  [rowFields],
);

export const customerItemsQuery = graphql(
  `
    query CustomerItems($customerId: ID!, $after: String) {
      customer(id: $customerId) {
        workItems(first: 20, after: $after) {
          nodes {
            ...RowFields
          }
          pageInfo {
            endCursor
            hasNextPage
          }
        }
      }
    }
  `,
  [rowFields],
);

export const countsQuery = graphql(`
  query QueueCounts {
    NEEDS_ACTION: queueCount(state: NEEDS_ACTION)
    WAITING: queueCount(state: WAITING)
    DONE: queueCount(state: DONE)
  }
`);

export const itemQuery = graphql(
  `
    query Item($id: ID!) {
      workItem(id: $id) {
        version
        ...RowFields
        ...KindDetails
      }
    }
  `,
  [rowFields, kindDetails],
);
export type Item = NonNullable<ResultOf<typeof itemQuery>['workItem']>;

export const moveMutation = graphql(
  `
    mutation Move($input: MoveWorkItemInput!) {
      moveWorkItem(input: $input) {
        ...WorkOutcomeFields
      }
    }
  `,
  [workOutcomeFields],
);
