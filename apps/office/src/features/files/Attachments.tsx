import { FileText, Image } from 'lucide-react';
import { useState } from 'react';
import { useFormats } from '../../ui/i18n.ts';
import { FileDialog } from './FileDialog.tsx';
import styles from './files.module.css';
import type { Attachment } from './queries.ts';
import { useTexts } from './texts.ts';
import { useLink } from './use-link.ts';

function Thumbnail({ file }: { file: Attachment }) {
  const { data: url, broke } = useLink(file);
  return url ? <img src={url} alt="" onError={broke} /> : <Image size={28} strokeWidth={1.5} />;
}

/** A tile for each file. It opens the viewer, which steps through all of them. */
export function Attachments({ files }: { files: readonly Attachment[] }) {
  const t = useTexts();
  const format = useFormats();
  const [shown, setShown] = useState<number>();
  if (files.length === 0) return null;

  return (
    <>
      <ul className={styles.tiles} aria-label={t('attachments')}>
        {files.map((file, index) => (
          <li key={`${index} ${file.id}`}>
            <button type="button" className={styles.tile} onClick={() => setShown(index)}>
              <span className={styles.picture}>
                {file.mime === 'application/pdf' ? (
                  <FileText size={28} strokeWidth={1.5} />
                ) : (
                  <Thumbnail file={file} />
                )}
              </span>
              <strong dir="auto">{file.name}</strong>
              <span className={styles.size}>{format.fileSize(file.sizeBytes)}</span>
            </button>
          </li>
        ))}
      </ul>
      <FileDialog files={files} shown={shown} onShow={setShown} />
    </>
  );
}
