import type { ResultOf } from 'gql.tada';
import type { ReactNode } from 'react';
import { graphql } from '../../api/graphql.ts';
import type { ItemSummary, ItemWork } from '../../api/item-work.ts';
import {
  Composer,
  conversationDetail,
  conversationSummary,
  summariseConversation,
  Timeline,
} from '../inbox/index.ts';

// The one place that knows the kinds of work item. Each adds its two fragments and its case in the
// two functions; a plain conversation is what remains.

export const kindSummaries = graphql(
  `
    fragment KindSummaries on WorkItem {
      ...ConversationSummary
    }
  `,
  [conversationSummary],
);

/** Fetched with the item's version, so a clerk never confirms a version without seeing its content. */
export const kindDetails = graphql(
  `
    fragment KindDetails on WorkItem {
      ...ConversationDetail
    }
  `,
  [conversationDetail],
);

export function summaryOf(item: ResultOf<typeof kindSummaries>): ItemSummary {
  return summariseConversation(item);
}

export function viewOf(
  item: ResultOf<typeof kindDetails>,
  work: ItemWork,
): { timeline: ReactNode; composer: ReactNode } {
  return { timeline: <Timeline item={item} work={work} />, composer: <Composer work={work} /> };
}
