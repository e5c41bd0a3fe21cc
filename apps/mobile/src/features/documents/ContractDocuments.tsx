import Download from 'lucide-react-native/icons/download';
import FileText from 'lucide-react-native/icons/file-text';
import { useClient } from 'urql';
import { graphql } from '../../api/graphql';
import { useRefreshWithSync } from '../../api/sync';
import { useList } from '../../api/use-list';
import { useFormats } from '../../language/language';
import { Button } from '../../ui/Button';
import { LinkRow, RowGroup, Section } from '../../ui/Card';
import { useAction } from '../../ui/forms/use-action';
import { Icon } from '../../ui/Icon';
import { Notice } from '../../ui/Notice';
import { Loading } from '../../ui/states';
import { Text } from '../../ui/Text';
import { useUiTexts } from '../../ui/texts';
import { openDocument } from './open-document';
import { useDocumentTexts } from './texts';

const DocumentsQuery = graphql(`
  query ContractDocuments($contractId: ID!, $after: String) {
    me {
      id
      documents(contractId: $contractId, first: 10, after: $after) {
        nodes {
          id
          title
          createdAt
        }
        pageInfo {
          hasNextPage
          endCursor
        }
      }
    }
  }
`);

export function ContractDocuments({ contractId }: { contractId: string }) {
  const t = useDocumentTexts();
  const ui = useUiTexts();
  const format = useFormats();
  const client = useClient();
  const { run, failure } = useAction();
  const { data, items, failed, loadMore, refresh } = useList(
    DocumentsQuery,
    { contractId },
    ({ me }) => me.documents,
  );
  useRefreshWithSync(refresh);

  return (
    <Section title={t('documents')}>
      {!data && !failed && <Loading />}
      {items.length === 0 && (data || failed) && (
        <Text colour="muted">{t(data ? 'none' : 'notLoaded')}</Text>
      )}
      {items.length > 0 && (
        <RowGroup>
          {items.map((document) => (
            <LinkRow
              key={document.id}
              leading={<Icon glyph={FileText} colour="brand" />}
              trailing={<Icon glyph={Download} colour="muted" size={20} />}
              onPress={() => run(() => openDocument(client, document))}
            >
              <Text>{document.title}</Text>
              <Text size="small" colour="muted">
                PDF · {format.dayOf(document.createdAt)}
              </Text>
            </LinkRow>
          ))}
        </RowGroup>
      )}
      {failure && <Notice tone="danger" text={t('notOpened')} />}
      {loadMore && <Button kind="quiet" label={ui('showMore')} onPress={loadMore} />}
    </Section>
  );
}
