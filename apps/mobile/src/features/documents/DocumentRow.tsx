import { useNavigation } from '@react-navigation/native';
import FileUp from 'lucide-react-native/icons/file-up';
import Mail from 'lucide-react-native/icons/mail';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useFormats } from '../../language/language';
import { LinkRow } from '../../ui/Card';
import { Chip } from '../../ui/Chip';
import { IconTile } from '../../ui/Icon';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import type { Document } from './operations';
import { useDocumentTexts } from './texts';

const glyphs = { POLICY: ShieldCheck, INVOICE: ReceiptText, LETTER: Mail, UPLOAD: FileUp };

interface Props {
  document: Document;
  /** Tells apart the invoices of one year, which all have the same title. */
  contractName?: string;
}

export function DocumentRow({ document, contractName }: Props) {
  const t = useDocumentTexts();
  const format = useFormats();
  const navigation = useNavigation();
  const { id, type, title, createdAt, read } = document;
  return (
    <LinkRow
      leading={<IconTile glyph={glyphs[type]} />}
      onPress={() => navigation.navigate('Viewer', { kind: 'document', id })}
    >
      <Text strong={!read}>{title}</Text>
      {contractName && !title.includes(contractName) && <Text size="small">{contractName}</Text>}
      <Row gap="s" wrap>
        {!read && <Chip tone="info" label={t('unread')} />}
        <Text size="small" colour="muted">
          {t(`one${type}`)} · {format.dayOf(createdAt)}
        </Text>
      </Row>
    </LinkRow>
  );
}
