import { attempt } from '../result';
import type { DocumentViewer } from './types';

let copy = '';

export const documentViewer: DocumentViewer = {
  openPdf: (title, content) =>
    attempt(() => {
      URL.revokeObjectURL(copy);
      copy = URL.createObjectURL(new Blob([content], { type: 'application/pdf' }));
      Object.assign(document.createElement('a'), { href: copy, download: `${title}.pdf` }).click();
    }),
  removeCopies: () => attempt(() => URL.revokeObjectURL(copy)),
};
