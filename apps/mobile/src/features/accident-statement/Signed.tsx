import { instantAt } from '@insurance/domain/wall-clock';
import { useNavigation } from '@react-navigation/native';
import Eye from 'lucide-react-native/icons/eye';
import Share2 from 'lucide-react-native/icons/share-2';
import { useEffect, useEffectEvent, useState } from 'react';
import { readBundledFont } from '../../device/bundled-font';
import { documentViewer } from '../../device/document-viewer';
import type { NamedFile } from '../../device/document-viewer/types';
import { randomUUID } from '../../device/random';
import { useFormats } from '../../language/language';
import { storedName } from '../../outbox/job';
import { useVault } from '../../storage/use-vault';
import { Button } from '../../ui/Button';
import { useAction } from '../../ui/forms/use-action';
import { Notice } from '../../ui/Notice';
import { Stack } from '../../ui/Stack';
import { Loading } from '../../ui/states';
import { Text } from '../../ui/Text';
import { useUiTexts } from '../../ui/texts';
import { tickedBy, type Wording } from './answers';
import { createClaimDraft } from '../claims';
import { useShowFile } from '../documents';
import { useStatementTexts } from './screen-texts';
import { sides, type Statement } from './statement';
import { Answers } from './steps/Answers';
import { useFormWords, type FormWords } from './texts';

async function makePdf(statement: Statement, wording: Wording): Promise<NamedFile> {
  const [{ renderStatement }, font] = await Promise.all([
    import('./pdf/render-statement'),
    readBundledFont(),
  ]);
  return {
    name: `${wording.words('title')} ${statement.scene.day}.pdf`,
    mime: 'application/pdf',
    content: new Uint8Array(await renderStatement(statement, wording, font)),
  };
}

/** A start for the claim's description, which the customer can still change. */
const describe = ({ parties, accounts }: Statement, words: FormWords) =>
  sides
    .map((side) => {
      const { damage, remarks } = accounts[side];
      const vehicle = `${words('vehicleSide', { side })} (${parties[side].plate})`;
      return [vehicle, ...tickedBy(accounts[side], words), damage, remarks]
        .filter(Boolean)
        .join('\n');
    })
    .join('\n\n');

function Actions({ statement, pdf }: { statement: Statement; pdf: NamedFile }) {
  const t = useStatementTexts();
  const words = useFormWords();
  const navigation = useNavigation();
  const showFile = useShowFile();
  const { work } = useVault();
  const { run, busy, failure } = useAction();

  async function startClaim() {
    const { name, mime, content } = pdf;
    const file = { id: randomUUID(), name, mime, size: content.length };
    await work.putFile(storedName(file), content);
    const draftId = await createClaimDraft(work, {
      contractId: statement.contractId ?? undefined,
      occurredAt: instantAt(statement.scene)?.toISOString(),
      place: statement.scene.place,
      description: describe(statement, words),
      files: [file],
    });
    navigation.navigate('NewClaim', { draftId });
    return undefined;
  }

  return (
    <>
      <Stack gap="m">
        <Text>{t('shareHint')}</Text>
        <Button glyph={Share2} label={t('share')} onPress={() => documentViewer.share(pdf)} />
        <Button
          kind="secondary"
          glyph={Eye}
          label={t('view')}
          onPress={() => showFile({ ...pdf, read: () => Promise.resolve(pdf.content.slice()) })}
        />
      </Stack>
      <Stack gap="m">
        <Text>{t('claimHint')}</Text>
        {failure && <Notice tone="danger" text={t('deviceFull')} />}
        <Button kind="secondary" label={t('claim')} busy={busy} onPress={() => run(startClaim)} />
      </Stack>
    </>
  );
}

export function Signed({ statement }: { statement: Statement }) {
  const t = useStatementTexts();
  const ui = useUiTexts();
  const wording = { words: useFormWords(), format: useFormats() };
  const [pdf, setPdf] = useState<NamedFile | 'failed'>();
  // Made ahead, because a browser opens its share sheet only straight from a tap.
  const make = () => void makePdf(statement, wording).then(setPdf, () => setPdf('failed'));
  const makeOnce = useEffectEvent(make);
  useEffect(() => makeOnce(), []);

  return (
    <>
      <Notice tone="success" text={t('signed')} />
      {pdf === undefined && <Loading />}
      {pdf === 'failed' && (
        <Notice tone="danger" text={t('pdfFailed')}>
          <Button kind="secondary" label={ui('retry')} onPress={make} />
        </Notice>
      )}
      {typeof pdf === 'object' && <Actions statement={statement} pdf={pdf} />}
      <Answers statement={statement} />
    </>
  );
}
