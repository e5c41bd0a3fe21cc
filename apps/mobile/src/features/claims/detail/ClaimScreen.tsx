import { claimStateAfter } from '@insurance/domain/claim-rules';
import { formatIban } from '@insurance/domain/iban-format';
import { claimStateTones } from '@insurance/tokens';
import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useSync } from '../../../api/sync';
import { useJobs } from '../../../outbox/use-outbox';
import type { ScreenProps } from '../../../routes';
import { useDraft } from '../../../storage/use-draft';
import { Button } from '../../../ui/Button';
import { FactRow, RowGroup, Section } from '../../../ui/Card';
import { Chip } from '../../../ui/Chip';
import { Screen } from '../../../ui/Screen';
import { Row, Stack } from '../../../ui/Stack';
import { EmptyState, QueryStatus } from '../../../ui/states';
import { Text } from '../../../ui/Text';
import { JobProgress } from '../../files';
import { useReturnToDraft } from '../../inbox';
import { useClaimWords, type ClaimSummary } from '../claim';
import { informationPlace } from '../drafts';
import { informationJob } from '../jobs';
import { Requests } from './Requests';
import { useDetailTexts } from './texts';
import { Timeline } from './Timeline';
import { useClaim, type Claim } from './use-claim';

function Standing({ claim }: { claim: ClaimSummary }) {
  const t = useDetailTexts();
  const words = useClaimWords();
  return (
    <Stack gap="m">
      <Text strong>{words.name(claim)}</Text>
      <Row gap="m" wrap>
        <Chip label={words.state(claim)} tone={claimStateTones[claim.state]} />
        <Text colour="muted" figures selectable>
          {claim.number}
        </Text>
      </Row>
      <Text role="status">{t(claim.state)}</Text>
    </Stack>
  );
}

/** Additions that the timeline does not show yet, and the way to make another. */
function Additions({ claim, arrived = [] }: { claim: ClaimSummary; arrived?: { id: string }[] }) {
  const t = useDetailTexts();
  const navigation = useNavigation();
  const returnToDraft = useReturnToDraft();
  const place = informationPlace(claim.id);
  const hasDraft = useDraft(place).value !== undefined;
  const jobs = useJobs(informationJob).filter(
    ({ id, input }) => input.claimId === claim.id && !arrived.some((event) => event.id === id),
  );
  const write = () => navigation.navigate('AddInformation', { claimId: claim.id });
  const isAwaited = claim.state === 'INFO_REQUESTED' && jobs.length === 0;

  return (
    <>
      {jobs.map((job) => (
        <Section key={job.id} title={t('unsent')}>
          {job.input.text && <Text selectable>{job.input.text}</Text>}
          <JobProgress
            job={job}
            needsFile={!job.input.text}
            onEdit={async () => (await returnToDraft(job, place, 'text')) && write()}
          />
        </Section>
      ))}
      {(hasDraft || claimStateAfter(claim.state, 'ADD_INFORMATION')) && (
        <Button
          kind={isAwaited ? 'primary' : 'secondary'}
          glyph={hasDraft ? undefined : Plus}
          label={t(hasDraft ? 'continueAdding' : 'add')}
          onPress={write}
        />
      )}
    </>
  );
}

function Details({ claim }: { claim: Claim }) {
  const t = useDetailTexts();
  const words = useClaimWords();
  const navigation = useNavigation();
  return (
    <Section title={t('details')}>
      <RowGroup>
        <FactRow label={t('contract')} value={claim.contractNumber} />
        <FactRow label={t('when')} value={words.moment(claim.occurredAt)} />
        <FactRow label={t('where')} value={claim.place} />
        {claim.iban && <FactRow label={t('payout')} value={formatIban(claim.iban)} />}
      </RowGroup>
      <Button
        kind="secondary"
        glyph={MessageCircle}
        label={t('write')}
        onPress={() =>
          navigation.navigate('NewMessage', { contractId: claim.contractId ?? undefined })
        }
      />
    </Section>
  );
}

export function ClaimScreen({ route }: ScreenProps<'Claim'>) {
  const t = useDetailTexts();
  const { query, claim } = useClaim(route.params.id);
  // The sync knows enough to add to a claim that was never opened, without a network too.
  const synced = useSync().data?.claims.nodes.find(({ id }) => id === route.params.id);
  const summary = claim ?? synced;

  return (
    <Screen title={t('claim')}>
      {summary && <Standing claim={summary} />}
      {claim && <Requests claim={claim} />}
      {summary && <Additions claim={summary} arrived={claim?.events} />}
      <QueryStatus query={query} />
      {claim === null && <EmptyState glyph={SearchX} title={t('gone')} body={t('goneBody')} />}
      {claim && <Timeline claim={claim} />}
      {claim && <Details claim={claim} />}
    </Screen>
  );
}
