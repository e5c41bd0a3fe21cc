import { useFormats } from '../../language/language';
import { RowGroup } from '../../ui/Card';
import { FileRow } from './FileRow';
import { useOpenFile, type Attachment } from './open-file';
import { useFileTexts } from './texts';

/** Files that the server has. Each one opens. */
export function AttachmentList({ attachments }: { attachments: readonly Attachment[] }) {
  const t = useFileTexts();
  const format = useFormats();
  const open = useOpenFile();
  if (attachments.length === 0) return null;
  return (
    <RowGroup>
      {attachments.map((attachment) => (
        <FileRow
          key={attachment.id}
          name={attachment.name}
          mime={attachment.mime}
          detail={`${t('done')} · ${format.fileSize(attachment.sizeBytes)}`}
          onOpen={() => open.sent(attachment)}
        />
      ))}
    </RowGroup>
  );
}
