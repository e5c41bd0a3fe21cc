import { maxFiles } from '@insurance/domain/file-rules';
import { useSync } from '../../api/sync';
import type { ScreenProps } from '../../routes';
import { TextField } from '../../ui/forms/TextField';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useContractName } from '../contracts';
import { AttachmentField } from '../files';
import { places } from './drafts';
import { SendButton } from './SendButton';
import { useInboxTexts } from './texts';
import { useMessageForm } from './use-message-form';

export function NewMessageScreen({ navigation, route }: ScreenProps<'NewMessage'>) {
  const t = useInboxTexts();
  const customer = useSync().data;
  const nameOf = useContractName();
  const contractId = route.params?.contractId;
  const contract = customer?.contracts.find(({ id }) => id === contractId);
  const form = useMessageForm({
    place: places.newMessage(contractId),
    subject: contract && `${nameOf(contract)} ${contract.number}`,
    onQueued: (id) => navigation.replace('Outgoing', { id }),
  });

  return (
    <Screen title={t('newMessage')}>
      {customer && <Text colour="muted">{t('to', { agency: customer.agency.name })}</Text>}
      <TextField control={form.control} name="subject" label={t('subject')} optional />
      <TextField control={form.control} name="body" kind="longText" label={t('body')} />
      <AttachmentField {...form.attachments} max={maxFiles.message} error={form.attachmentError} />
      <SendButton form={form} />
    </Screen>
  );
}
