import { useEffect } from 'react';
import { track } from '../../../analytics';
import { useSync } from '../../../api/sync';
import { randomUUID } from '../../../device/random';
import { useJobs } from '../../../outbox/use-outbox';
import type { ScreenProps } from '../../../routes';
import { Screen } from '../../../ui/Screen';
import { QueryStatus } from '../../../ui/states';
import { claimJob } from '../jobs';
import { useClaimTexts } from '../texts';
import { Sending } from './Sending';
import { Sent } from './Sent';
import { Wizard } from './Wizard';

/** One id names the draft, its job and the claim, so this screen follows it through all three. */
export function NewClaimScreen({ route, navigation }: ScreenProps<'NewClaim'>) {
  const { draftId = '', contractId } = route.params ?? {};
  const t = useClaimTexts();
  const sync = useSync();
  const job = useJobs(claimJob).find(({ id }) => id === draftId);

  // With the id in the address, a browser's reload comes back to the same claim.
  useEffect(() => {
    if (draftId) return;
    track('claim_started');
    navigation.setParams({ draftId: randomUUID() });
  }, [draftId, navigation]);

  const customer = sync.data;
  if (!draftId || !customer) {
    return (
      <Screen title={t('newClaim')}>
        <QueryStatus query={sync} />
      </Screen>
    );
  }
  const receipt = job?.result ?? customer.claims.nodes.find(({ id }) => id === draftId);
  if (receipt) return <Sent receipt={receipt} agency={customer.agency} />;
  if (job) return <Sending job={job} />;
  return <Wizard id={draftId} contractId={contractId} customer={customer} />;
}
