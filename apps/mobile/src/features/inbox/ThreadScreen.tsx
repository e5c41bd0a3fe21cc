import { space } from '@insurance/tokens';
import { useIsFocused } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useClient } from 'urql';
import { request } from '../../api/client';
import { graphql } from '../../api/graphql';
import { useRefreshWithSync, useSync } from '../../api/sync';
import { useList } from '../../api/use-list';
import { keyboard } from '../../device/keyboard';
import type { ScreenProps } from '../../routes';
import { Button } from '../../ui/Button';
import { BackBar, Frame, layout, ScreenTitle } from '../../ui/Screen';
import { EmptyState, QueryStatus } from '../../ui/states';
import { Bubble } from './Bubble';
import { Composer } from './Composer';
import { useInboxTexts } from './texts';

const ThreadQuery = graphql(`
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

const MarkRead = graphql(`
  mutation MarkRead($messageId: ID!) {
    markRead(messageId: $messageId) {
      thread {
        id
        unread
      }
    }
  }
`);

/** Tells the API how far the customer has read. If that fails, the thread just stays unread. */
function useMarkRead(messageId: string | undefined) {
  const client = useClient();
  const isFocused = useIsFocused();
  const { refresh } = useSync();
  useEffect(() => {
    if (messageId && isFocused)
      request(client, MarkRead, { messageId }).then(refresh, () => undefined);
  }, [client, messageId, isFocused, refresh]);
}

export function ThreadScreen({ route }: ScreenProps<'Thread'>) {
  const { id } = route.params;
  const t = useInboxTexts();
  const messages = useList(ThreadQuery, { id }, ({ me }) => me.thread?.messages);
  const thread = messages.data?.me.thread;
  useRefreshWithSync(messages.refresh);
  useMarkRead(thread?.unread ? messages.items[0]?.id : undefined);

  // Whoever has just written wants to see it, however far back they had scrolled.
  const list = useRef<FlashListRef<(typeof messages.items)[number]>>(null);
  const [newest] = messages.items;
  const ownNewestId = newest?.sender === 'CUSTOMER' ? newest.id : undefined;
  useEffect(() => {
    if (ownNewestId) list.current?.scrollToEnd({ animated: false });
  }, [ownNewestId]);

  const column = [layout.column, layout.gutter, styles.item];

  return (
    <Frame>
      <BackBar>
        <ScreenTitle size="heading" numberOfLines={2} windowTitle={t('conversation')}>
          {thread?.subject ?? t('conversation')}
        </ScreenTitle>
      </BackBar>
      <keyboard.AvoidingView>
        <View style={[layout.column, layout.gutter]}>
          <QueryStatus query={messages} />
          {thread === null && (
            <EmptyState glyph={MessagesSquare} title={t('gone')} body={t('goneBody')} />
          )}
        </View>
        {thread && (
          <>
            <FlashList
              ref={list}
              data={[...messages.items].reverse()}
              keyExtractor={(message) => message.id}
              renderItem={({ item }) => (
                <View style={column}>
                  <Bubble message={item} />
                </View>
              )}
              ListHeaderComponent={
                messages.loadMore && (
                  <Button kind="quiet" label={t('earlier')} onPress={messages.loadMore} />
                )
              }
              maintainVisibleContentPosition={{
                startRenderingFromBottom: true,
                autoscrollToBottomThreshold: 0.5,
              }}
              keyboardDismissMode="interactive"
              tabIndex={0}
            />
            <Composer threadId={id} />
          </>
        )}
      </keyboard.AvoidingView>
    </Frame>
  );
}

const styles = StyleSheet.create({ item: { paddingVertical: space.s } });
