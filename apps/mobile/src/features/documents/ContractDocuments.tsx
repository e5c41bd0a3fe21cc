import { Button } from '../../ui/Button';
import { RowGroup, Section } from '../../ui/Card';
import { Loading } from '../../ui/states';
import { Text } from '../../ui/Text';
import { useUiTexts } from '../../ui/texts';
import { DocumentRow } from './DocumentRow';
import { useDocumentTexts } from './texts';
import { useDocuments } from './use-documents';

export function ContractDocuments({ contractId }: { contractId: string }) {
  const t = useDocumentTexts();
  const ui = useUiTexts();
  const { query, items, olderLeftOut } = useDocuments({ contractId }, 10);
  const { data, failed, loadMore } = query;

  return (
    <Section title={t('documents')}>
      {!data && !failed && <Loading />}
      {items.length === 0 && !olderLeftOut && (data || failed) && (
        <Text colour="muted">{t(data ? 'noneForContract' : 'notLoaded')}</Text>
      )}
      {items.length > 0 && (
        <RowGroup>
          {items.map((document) => (
            <DocumentRow key={document.id} document={document} />
          ))}
        </RowGroup>
      )}
      {olderLeftOut && <Text colour="muted">{t('olderLeftOut')}</Text>}
      {loadMore && <Button kind="quiet" label={ui('showMore')} onPress={loadMore} />}
    </Section>
  );
}
