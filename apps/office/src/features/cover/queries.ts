import type { ResultOf } from 'gql.tada';
import { graphql, workOutcomeFields } from '../../api/graphql.ts';
import { subjectOf, type ItemSummary } from '../../api/item-work.ts';
import { currentLanguage } from '../../ui/i18n.ts';
import { subjects } from './texts.ts';

export const purchaseFields = graphql(`
  fragment PurchaseFields on WorkItem {
    purchase {
      contractNumber
      boughtAt
      start
      end
      tag
      previousTag
      vehicleMake
      vehicleNumber
      withdrawnAt
      grossCents
      collectOn
      debitState
      debitedIban
      refundPaidAt
    }
  }
`);
export type PurchaseItem = ResultOf<typeof purchaseFields>;

function summarise(item: PurchaseItem, subject: keyof typeof subjects.en): ItemSummary {
  const { contractNumber, boughtAt, withdrawnAt } = subjectOf(item.purchase);
  return {
    subject: subjects[currentLanguage()][subject],
    preview: contractNumber,
    previewIsOurs: false,
    updatedAt: withdrawnAt ?? boughtAt,
  };
}

export const summariseTag = (item: PurchaseItem) =>
  summarise(item, item.purchase?.withdrawnAt ? 'tagWithdrawn' : 'tag');
export const summariseRefund = (item: PurchaseItem) => summarise(item, 'refund');

export const issueTagMutation = graphql(
  `
    mutation IssueTag($input: PurchaseWorkInput!, $tag: String) {
      issueTag(input: $input, tag: $tag) {
        ...WorkOutcomeFields
      }
    }
  `,
  [workOutcomeFields],
);

export const confirmRefundMutation = graphql(
  `
    mutation ConfirmRefund($input: PurchaseWorkInput!) {
      confirmRefund(input: $input) {
        ...WorkOutcomeFields
      }
    }
  `,
  [workOutcomeFields],
);
