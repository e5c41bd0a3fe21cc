// react-native-pdf as far as the app can tell: it reads a local file, and fails with a message.
import { useEffect } from 'react';
import { Text } from 'react-native';
import { disk } from './file-system';

/** The one password that opens an encrypted file here. */
export const pdfPassword = 'openpassword';

export default function Pdf({ source, password, onLoadComplete, onError }) {
  const content = disk.files.get(decodeURI(source.uri))?.toString('latin1') ?? '';
  const isPdf = content.startsWith('%PDF-');
  const locked = content.includes('/Encrypt') && password !== pdfPassword;
  useEffect(() => {
    if (!isPdf) onError(new Error('Load pdf failed.'));
    else if (locked) onError(new Error('Password required or incorrect password.'));
    else onLoadComplete(1, source.uri);
  }, []);
  return isPdf && !locked && <Text>PDF of {content.length} bytes</Text>;
}
