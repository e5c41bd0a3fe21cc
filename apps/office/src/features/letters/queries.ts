import { graphql, problemFields } from '../../api/graphql.ts';

export const printQueueQuery = graphql(`
  query PrintQueue {
    lettersWaiting
    lettersToPrint {
      id
      customerNumber
      purpose
      createdAt
      downloadedAt
    }
  }
`);

export const downloadMutation = graphql(
  `
    mutation DownloadLetters($ids: [ID!]!) {
      downloadLetters(ids: $ids) {
        file {
          pdfBase64
        }
        problems {
          ...ProblemFields
        }
      }
    }
  `,
  [problemFields],
);

export const confirmMutation = graphql(
  `
    mutation ConfirmPrinted($ids: [ID!]!) {
      confirmPrinted(ids: $ids) {
        problems {
          ...ProblemFields
        }
      }
    }
  `,
  [problemFields],
);

export const postedCodeQuery = graphql(`
  query PostedCode($id: ID!) {
    customer(id: $id) {
      activatedAt
      postedCode {
        expiresAt
        printedAt
      }
    }
  }
`);

export const orderMutation = graphql(
  `
    mutation OrderLetter($customerId: ID!) {
      orderLetter(customerId: $customerId) {
        problems {
          ...ProblemFields
        }
      }
    }
  `,
  [problemFields],
);
