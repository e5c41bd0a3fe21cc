import { claimWord } from '@insurance/domain/claim-texts';
import type { ResultOf } from 'gql.tada';
import { graphql, workOutcomeFields } from '../../api/graphql.ts';
import { subjectOf, type ItemSummary } from '../../api/item-work.ts';
import { currentLanguage } from '../../ui/i18n.ts';
import { attachmentFields } from '../files/index.ts';

export const claimSummary = graphql(`
  fragment ClaimSummary on WorkItem {
    claim {
      number
      description
      updatedAt
    }
  }
`);

export function summariseClaim(item: ResultOf<typeof claimSummary>): ItemSummary {
  const { number, description, updatedAt } = subjectOf(item.claim);
  const subject = `${claimWord[currentLanguage()]} ${number}`;
  return { subject, preview: description, previewIsOurs: false, updatedAt };
}

export const claimDetail = graphql(
  `
    fragment ClaimDetail on WorkItem {
      report: claim {
        state
        contractId
        contractNumber
        contractKind
        contractProduct
        occurredAt
        place
        description
        iban
        ibanOnFile
        events {
          id
          step
          at
          authorName
          text
          items
          amountCents
          attachments {
            ...AttachmentFields
          }
        }
      }
    }
  `,
  [attachmentFields],
);

export type ClaimItem = ResultOf<typeof claimDetail>;
export type Claim = NonNullable<ClaimItem['report']>;

export const actMutation = graphql(
  `
    mutation ActOnClaim($input: ActOnClaimInput!) {
      actOnClaim(input: $input) {
        ...WorkOutcomeFields
      }
    }
  `,
  [workOutcomeFields],
);

export const customerClaimsQuery = graphql(`
  query CustomerClaims($customerId: ID!, $after: String) {
    customer(id: $customerId) {
      claims(first: 10, after: $after) {
        nodes {
          id
          number
          state
          contractNumber
          occurredAt
          workItemId
        }
        pageInfo {
          endCursor
          hasNextPage
        }
      }
    }
  }
`);
