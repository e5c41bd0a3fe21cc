import { informationForm } from '@insurance/domain/claim-forms';
import { claimStateAfter } from '@insurance/domain/claim-rules';
import { maxFiles } from '@insurance/domain/file-rules';
import { track } from '../../../analytics';
import type { ScreenProps } from '../../../routes';
import { useDraft } from '../../../storage/use-draft';
import { useVault } from '../../../storage/use-vault';
import { Button } from '../../../ui/Button';
import { FailureNotice } from '../../../ui/forms/FailureNotice';
import { TextField } from '../../../ui/forms/TextField';
import { Screen } from '../../../ui/Screen';
import { AttachmentField, discardFiles } from '../../files';
import { SendButton, useOutboxForm } from '../../inbox';
import { informationPlace } from '../drafts';
import { informationJob } from '../jobs';
import { Requests } from './Requests';
import { useDetailTexts } from './texts';
import { useClaim } from './use-claim';

export function AddInformationScreen({ route, navigation }: ScreenProps<'AddInformation'>) {
  const { claimId } = route.params;
  const t = useDetailTexts();
  const { work } = useVault();
  const { claim } = useClaim(claimId);
  const place = informationPlace(claimId);
  const draft = useDraft(place);
  const showClaim = () => navigation.popTo('Claim', { id: claimId });
  const form = useOutboxForm({
    place,
    schema: informationForm,
    blank: { text: '' },
    kind: informationJob,
    toInput: ({ text }) => ({ claimId, text }),
    onQueued() {
      track('claim_information_added');
      showClaim();
    },
  });

  async function discard() {
    await draft.discard();
    showClaim();
    await discardFiles(work, form.attachments.files);
  }

  return (
    <Screen title={t('add')}>
      {claim && <Requests claim={claim} />}
      <AttachmentField {...form.attachments} max={maxFiles.claim} error={form.attachmentError} />
      <TextField
        control={form.control}
        name="text"
        kind="longText"
        label={t('text')}
        hint={t('textHint')}
      />
      {claim && !claimStateAfter(claim.state, 'ADD_INFORMATION') ? (
        <>
          <FailureNotice failure={{ reason: 'CLAIM_CLOSED' }} />
          <Button kind="secondary" label={t('discard')} onPress={discard} />
        </>
      ) : (
        <SendButton form={form} />
      )}
    </Screen>
  );
}
