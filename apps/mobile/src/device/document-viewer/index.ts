import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { attempt } from '../result';
import type { DocumentViewer } from './types';

const copies = () => new Directory(Paths.cache, 'opened-documents');

function removeCopies() {
  if (copies().exists) copies().delete();
}

export const documentViewer: DocumentViewer = {
  // The copy outlives this call, because on Android the other app reads it afterwards.
  openPdf: (title, content) =>
    attempt(async () => {
      removeCopies();
      copies().create();
      const file = new File(copies(), `${title.replace(/[^\p{L}\p{N} -]/gu, '_')}.pdf`);
      await file.write(content);
      await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
    }),
  removeCopies: () => attempt(removeCopies),
};
