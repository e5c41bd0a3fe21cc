import { useSync } from '../../api/sync';
import { Chip } from '../../ui/Chip';
import { useReadMarks } from './read-marks';
import { useDocumentTexts } from './texts';

export function UnreadDocuments() {
  const t = useDocumentTexts();
  const marks = useReadMarks();
  const count = (useSync().data?.unreadDocuments ?? 0) - marks.length;
  return count > 0 && <Chip tone="info" label={t('unreadCount', { count })} />;
}
