import { formats } from '@insurance/domain/formats';
import type { ResultOf } from 'gql.tada';
import { graphql, workOutcomeFields } from '../../api/graphql.ts';
import { subjectOf, type ItemSummary } from '../../api/item-work.ts';
import { currentLanguage } from '../../ui/i18n.ts';
import { privacyText } from './texts.ts';

export const deletionSummary = graphql(`
  fragment DeletionSummary on WorkItem {
    deletion {
      requestedAt
      dueAt
      erasedAt
    }
  }
`);

export function summariseDeletion(item: ResultOf<typeof deletionSummary>): ItemSummary {
  const { requestedAt, dueAt, erasedAt } = subjectOf(item.deletion);
  const day = formats[currentLanguage()].dayOf(erasedAt ?? dueAt);
  return {
    subject: privacyText('subject'),
    preview: `${privacyText(erasedAt ? 'erased' : 'due')} ${day}`,
    previewIsOurs: false,
    updatedAt: requestedAt,
  };
}

export const deletionDetail = graphql(`
  fragment DeletionDetail on WorkItem {
    deletion {
      requestedAt
      dueAt
      erasedAt
      conversations {
        id
        subject
        updatedAt
        hasReceipt
      }
    }
  }
`);

export type DeletionItem = ResultOf<typeof deletionDetail>;

export const completeMutation = graphql(
  `
    mutation CompleteDeletion($input: CompleteDeletionInput!) {
      completeDeletion(input: $input) {
        ...WorkOutcomeFields
      }
    }
  `,
  [workOutcomeFields],
);
