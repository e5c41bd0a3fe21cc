import { attempt } from '../result';
import type { DocumentViewer } from './types';

let copy = '';

function download(file: File) {
  URL.revokeObjectURL(copy);
  copy = URL.createObjectURL(file);
  Object.assign(document.createElement('a'), { href: copy, download: file.name }).click();
}

const share: DocumentViewer['share'] = async ({ name, mime, content }) => {
  const file = new File([content], name, { type: mime });
  try {
    await navigator.share({ files: [file] });
    return { status: 'ok', value: undefined };
  } catch (error) {
    if (error instanceof Error && error.name === 'AbortError') return { status: 'cancelled' };
    // This browser shares nothing, or not this type.
    return attempt(() => download(file));
  }
};

export const documentViewer: DocumentViewer = {
  share,
  removeCopies: () => attempt(() => URL.revokeObjectURL(copy)),
};
