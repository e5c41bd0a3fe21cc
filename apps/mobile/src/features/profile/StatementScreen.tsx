import { statementKinds } from '@insurance/domain/profile-rules';
import FileText from 'lucide-react-native/icons/file-text';
import { useCallback, useEffect, useState } from 'react';
import { publicClient, request } from '../../api/client';
import { graphql, type ResultOf } from '../../api/graphql';
import { useInsurer } from '../../api/insurer';
import { useOnline } from '../../api/transport';
import { useLanguage } from '../../language/language';
import type { ScreenProps } from '../../routes';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Stack } from '../../ui/Stack';
import { EmptyState, FailedState, Loading } from '../../ui/states';
import { Heading, Text } from '../../ui/Text';
import { useProfileTexts } from './texts';

const StatementQuery = graphql(`
  query Statement($kind: StatementKind!) {
    statement(kind: $kind) {
      de
      en
    }
  }
`);

type Answer = ResultOf<typeof StatementQuery>;

function Wording({ statement }: Answer) {
  const t = useProfileTexts();
  const language = useLanguage();
  const isDemo = useInsurer()?.isDemo;
  if (!statement) return <EmptyState glyph={FileText} title={t('none')} body={t('noneBody')} />;

  const wording = statement[language];
  const blocks = (wording ?? statement.de).split(/\n\s*\n/);
  return (
    <>
      {isDemo && <Notice tone="info" text={t('sample')} />}
      {!wording && <Notice tone="info" text={t('germanOnly')} />}
      <Stack gap="m" {...{ lang: wording ? language : 'de' }}>
        {blocks.map((block, index) =>
          block.startsWith('# ') ? (
            <Heading key={index}>{block.slice(2)}</Heading>
          ) : (
            <Text key={index} selectable>
              {block}
            </Text>
          ),
        )}
      </Stack>
    </>
  );
}

export function StatementScreen({ route }: ScreenProps<'Statement'>) {
  const t = useProfileTexts();
  const online = useOnline();
  // A browser's address can hold anything.
  const kind = statementKinds.find((known) => known === route.params.kind) ?? 'IMPRINT';
  const [answer, setAnswer] = useState<Answer>();
  const [failed, setFailed] = useState(false);
  const load = useCallback(
    () => request(publicClient, StatementQuery, { kind }).then(setAnswer, () => setFailed(true)),
    [kind],
  );
  useEffect(() => void load(), [load, online]);

  const missing = failed ? <FailedState onRetry={load} /> : <Loading />;
  return <Screen title={t(kind)}>{answer ? <Wording {...answer} /> : missing}</Screen>;
}
