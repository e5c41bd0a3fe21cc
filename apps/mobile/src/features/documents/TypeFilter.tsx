import { documentTypes } from '@insurance/domain/document-rules';
import { Pills } from '../../ui/Pills';
import type { Document } from './operations';
import { useDocumentTexts } from './texts';

type Choice = Document['type'] | undefined;

export function TypeFilter({
  value,
  onChange,
}: {
  value: Choice;
  onChange: (type: Choice) => void;
}) {
  const t = useDocumentTexts();
  const types = ['' as const, ...documentTypes];
  return (
    <Pills
      label={t('filter')}
      options={types.map((type) => ({ value: type, label: t(`all${type}`) }))}
      value={value ?? ''}
      onChange={(type) => onChange(type || undefined)}
    />
  );
}
