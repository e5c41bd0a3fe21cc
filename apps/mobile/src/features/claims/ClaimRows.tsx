import { claimRules, whoseTurn } from '@insurance/domain/claim-rules';
import { cleanLine } from '@insurance/domain/text';
import { claimStateTones, type Tone } from '@insurance/tokens';
import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useSync } from '../../api/sync';
import { useFormats } from '../../language/language';
import { jobStatus } from '../../outbox/job';
import { useJobs } from '../../outbox/use-outbox';
import { LinkRow } from '../../ui/Card';
import { Chip } from '../../ui/Chip';
import { IconTile, type Glyph } from '../../ui/Icon';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { kindGlyphs, useContractName } from '../contracts';
import { useClaimWords, type ClaimSummary } from './claim';
import { daysLeft, useClaimDrafts } from './drafts';
import { claimJob, informationJob } from './jobs';
import { useClaimTexts } from './texts';

/** A draft, a claim on its way, or one that the agency has: all as a list shows them. */
export interface Entry {
  id: string;
  opens: 'Claim' | 'NewClaim';
  glyph: Glyph;
  title: string;
  chip: { label: string; tone: Tone };
  /** Whose turn it is. */
  next?: string;
  detail?: string;
  /** What tells a draft from the others, also in a brief row. */
  draft?: { saved: string; excerpt: string };
}

export function useEntries(claims: readonly ClaimSummary[]): Entry[] {
  const t = useClaimTexts();
  const words = useClaimWords();
  const format = useFormats();
  const nameOf = useContractName();
  const customer = useSync().data;
  const additions = useJobs(informationJob).filter(({ result }) => !result);

  function titleFor(contractId: string) {
    const contract = customer?.contracts.find(({ id }) => id === contractId);
    return contract ? nameOf(contract) : t('newClaim');
  }

  const drafts = useClaimDrafts().map((draft): Entry => {
    const count = daysLeft(draft);
    const isDue = count <= claimRules.draftWarningDays;
    const savedAt = new Date(draft.savedAt).toISOString();
    return {
      id: draft.id,
      opens: 'NewClaim',
      glyph: PencilLine,
      title: titleFor(draft.contractId),
      chip: { label: t('draft'), tone: isDue ? 'danger' : 'neutral' },
      next: isDue ? t('draftDue', { count }) : t('draftNotSent'),
      draft: {
        saved: t('draftSaved', { day: format.dayOf(savedAt), time: format.timeOf(savedAt) }),
        excerpt: [draft.place, draft.description]
          .map((text) => cleanLine(text))
          .filter(Boolean)
          .join(' · '),
      },
    };
  });

  const outgoing = useJobs(claimJob)
    .filter(({ id }) => !customer?.claims.nodes.some((claim) => claim.id === id))
    .map((job): Entry => {
      const status = jobStatus(job);
      const stage = status === 'sent' || status === 'refused' ? status : 'waiting';
      const tones = { sent: 'info', refused: 'danger', waiting: 'warning' } as const;
      return {
        id: job.id,
        opens: 'NewClaim',
        glyph: Clock,
        title: titleFor(job.input.contractId),
        chip: { label: t(stage), tone: tones[stage] },
        next: t(`${stage}Next`),
      };
    });

  const known = claims.map((claim): Entry => {
    const turn = whoseTurn(claim.state);
    const hasUnsent = additions.some(({ input }) => input.claimId === claim.id);
    return {
      id: claim.id,
      opens: 'Claim',
      glyph: kindGlyphs[claim.contractKind],
      title: words.name(claim),
      chip: { label: words.state(claim), tone: claimStateTones[claim.state] },
      next: hasUnsent ? t('additionUnsent') : turn ? t(`turn${turn}`) : undefined,
      detail: `${claim.number} · ${format.dayOf(claim.occurredAt)}`,
    };
  });

  return [...outgoing, ...drafts, ...known];
}

export function EntryRow({ entry, brief }: { entry: Entry; brief?: boolean }) {
  const navigation = useNavigation();
  const { id, opens, glyph, title, chip, next, detail, draft } = entry;
  const open = () =>
    opens === 'Claim'
      ? navigation.navigate('Claim', { id })
      : navigation.navigate('NewClaim', { draftId: id });
  return (
    <LinkRow leading={<IconTile glyph={glyph} />} onPress={open}>
      <Text strong>{title}</Text>
      {draft?.excerpt ? (
        <Text size="small" numberOfLines={2}>
          {draft.excerpt}
        </Text>
      ) : null}
      {draft && (
        <Text size="small" colour="muted" figures>
          {draft.saved}
        </Text>
      )}
      {!brief && detail && (
        <Text size="small" colour="muted" figures>
          {detail}
        </Text>
      )}
      <Row>
        <Chip {...chip} />
      </Row>
      {next && <Text size="small">{next}</Text>}
    </LinkRow>
  );
}
