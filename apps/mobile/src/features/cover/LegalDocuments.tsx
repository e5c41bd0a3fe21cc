import FileText from 'lucide-react-native/icons/file-text';
import { asBytes, send, ServerFault } from '../../api/transport';
import { LinkRow, RowGroup } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { useShowFile } from '../documents';
import { useCoverTerms } from './texts';

async function fetchPdf(url: string) {
  const { status, body } = await send(url, {}, asBytes);
  if (status !== 200) throw new ServerFault(`The download answered ${status}`);
  return body;
}

interface Props {
  informationSheetUrl: string;
  termsUrl: string;
  caption: string;
}

export function LegalDocuments({ informationSheetUrl, termsUrl, caption }: Props) {
  const terms = useCoverTerms();
  const showFile = useShowFile();
  const documents = [
    { title: terms.informationSheet, url: informationSheetUrl },
    { title: terms.terms, url: termsUrl },
  ];
  return (
    <RowGroup>
      {documents.map(({ title, url }) => (
        <LinkRow
          key={title}
          leading={<Icon glyph={FileText} colour="brand" />}
          onPress={() =>
            showFile({ name: `${title}.pdf`, mime: 'application/pdf', read: () => fetchPdf(url) })
          }
        >
          <Text>{title}</Text>
          <Text size="small" colour="muted">
            {caption}
          </Text>
        </LinkRow>
      ))}
    </RowGroup>
  );
}
