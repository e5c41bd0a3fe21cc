import { FileX } from 'lucide-react';
import { useState } from 'react';
import { Blank, Missing } from '../../ui/states.tsx';
import styles from './files.module.css';
import { PdfView } from './PdfView.tsx';
import type { Attachment } from './queries.ts';
import { useTexts } from './texts.ts';
import { useLink } from './use-link.ts';
import { Tools } from './Tools.tsx';

function PhotoView({ url, name, onBroke }: { url: string; name: string; onBroke: () => void }) {
  const [zoom, setZoom] = useState(1);
  const [turns, setTurns] = useState(0);
  // The picture is fitted into a box that turns with it, so that a turned one fits too.
  const [width, height] = turns % 2 === 0 ? ['cqw', 'cqh'] : ['cqh', 'cqw'];
  return (
    <>
      <div className={styles.photo} role="group" aria-label={name} tabIndex={0}>
        <div style={{ width: `${zoom * 100}%`, height: `${zoom * 100}%` }}>
          <img
            src={url}
            alt={name}
            onError={onBroke}
            style={{ width: `100${width}`, height: `100${height}`, rotate: `${turns * 90}deg` }}
          />
        </div>
      </div>
      <Tools
        onZoom={(factor) => setZoom(Math.min(6, Math.max(1, zoom * factor)))}
        onTurn={() => setTurns(turns + 1)}
      />
    </>
  );
}

/** A photo or a PDF, in a frame of fixed height. */
export function FileView({ file }: { file: Attachment }) {
  const t = useTexts();
  const link = useLink(file);
  const View = file.mime === 'application/pdf' ? PdfView : PhotoView;
  return (
    <div className={styles.frame}>
      {link.data === undefined && <Missing live={link} />}
      {link.data === null && <Blank icon={FileX} title={t('gone')} hint={t('goneHint')} />}
      {link.data && <View url={link.data} name={file.name} onBroke={link.broke} />}
    </div>
  );
}
