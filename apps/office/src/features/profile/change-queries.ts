import type { ResultOf } from 'gql.tada';
import { graphql, workOutcomeFields } from '../../api/graphql.ts';
import { subjectOf, type ItemSummary } from '../../api/item-work.ts';
import { changeText } from './change-texts.ts';

export const changeSummary = graphql(`
  fragment ChangeSummary on WorkItem {
    profileChange {
      part
      state
      requestedAt
    }
  }
`);

export function summariseChange(item: ResultOf<typeof changeSummary>): ItemSummary {
  const { part, state, requestedAt } = subjectOf(item.profileChange);
  return {
    subject: changeText(part),
    preview: changeText(state),
    previewIsOurs: false,
    updatedAt: requestedAt,
  };
}

const values = graphql(`
  fragment ChangeValues on ProfileValues {
    street
    postcode
    city
    country
    readablePhone
    email
    holder
    iban
  }
`);

export const changeDetail = graphql(
  `
    fragment ChangeDetail on WorkItem {
      profileChange {
        part
        state
        verified
        rejectionReason
        before {
          ...ChangeValues
        }
        after {
          ...ChangeValues
        }
      }
    }
  `,
  [values],
);

export type ChangeItem = ResultOf<typeof changeDetail>;

export const decideMutation = graphql(
  `
    mutation DecideProfileChange($input: DecideProfileChangeInput!) {
      decideProfileChange(input: $input) {
        ...WorkOutcomeFields
      }
    }
  `,
  [workOutcomeFields],
);
