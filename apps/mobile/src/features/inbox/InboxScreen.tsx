import { useFocusEffect, useNavigation } from '@react-navigation/native';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { useCallback } from 'react';
import { graphql } from '../../api/graphql';
import { useSync, type Customer } from '../../api/sync';
import { useList } from '../../api/use-list';
import { useFormats } from '../../language/language';
import { Button } from '../../ui/Button';
import { LinkRow, RowGroup } from '../../ui/Card';
import { Chip } from '../../ui/Chip';
import { List } from '../../ui/List';
import { Frame, TabTitle } from '../../ui/Screen';
import { Row } from '../../ui/Stack';
import { EmptyState } from '../../ui/states';
import { Text } from '../../ui/Text';
import { useInboxTexts } from './texts';

/** Its first page is part of the start query, so the inbox opens from the cache. */
const ThreadsQuery = graphql(`
  query Threads($after: String) {
    me {
      id
      threads(first: 20, after: $after) {
        nodes {
          id
          subject
          updatedAt
          unread
          preview {
            sender
            text
          }
        }
        pageInfo {
          hasNextPage
          endCursor
        }
      }
    }
  }
`);

function ThreadRow({ thread }: { thread: Customer['threads']['nodes'][number] }) {
  const t = useInboxTexts();
  const format = useFormats();
  const navigation = useNavigation();
  const { id, subject, unread, preview, updatedAt } = thread;
  const text = preview.text.replace(/\s+/g, ' ');
  return (
    <RowGroup>
      <LinkRow onPress={() => navigation.navigate('Thread', { id })}>
        <Text strong>{subject}</Text>
        <Text colour={unread > 0 ? 'text' : 'muted'} size="small" numberOfLines={2}>
          {preview.sender === 'CUSTOMER' ? t('yourPreview', { text }) : text}
        </Text>
        <Row gap="s" wrap>
          {unread > 0 && <Chip tone="info" label={t('unread', { count: unread })} />}
          <Text size="small" colour="muted">
            {format.recent(updatedAt)}
          </Text>
        </Row>
      </LinkRow>
    </RowGroup>
  );
}

export function InboxScreen() {
  const t = useInboxTexts();
  const navigation = useNavigation();
  const { refresh, failed } = useSync();
  const threads = useList(ThreadsQuery, {}, ({ me }) => me.threads);
  useFocusEffect(useCallback(() => void refresh(), [refresh]));

  const write = () => navigation.navigate('NewMessage');
  const action = <Button glyph={SquarePen} label={t('write')} onPress={write} />;
  return (
    <Frame inTabs>
      <List
        query={{ ...threads, refresh, failed: failed || threads.failed }}
        items={threads.items}
        header={<TabTitle title={t('inbox')} action={threads.items.length > 0 && action} />}
        renderItem={(thread) => <ThreadRow thread={thread} />}
        empty={
          <EmptyState glyph={MessagesSquare} title={t('none')} body={t('noneBody')}>
            {action}
          </EmptyState>
        }
      />
    </Frame>
  );
}
