import { useSync } from '../../api/sync';
import type { ScreenProps } from '../../routes';
import { Submit } from '../../ui/forms/Submit';
import { TextField } from '../../ui/forms/TextField';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useContractName } from '../contracts';
import { useInboxTexts } from './texts';
import { useMessageForm } from './use-message-form';

export function NewMessageScreen({ navigation, route }: ScreenProps<'NewMessage'>) {
  const t = useInboxTexts();
  const customer = useSync().data;
  const nameOf = useContractName();
  const contract = customer?.contracts.find(({ id }) => id === route.params?.contractId);
  const form = useMessageForm({
    subject: contract && `${nameOf(contract)} ${contract.number}`,
    onSent: (id) => navigation.replace('Thread', { id }),
  });

  return (
    <Screen title={t('newMessage')}>
      {customer && <Text colour="muted">{t('to', { agency: customer.agency.name })}</Text>}
      <TextField control={form.control} name="subject" label={t('subject')} optional />
      <TextField control={form.control} name="body" kind="longText" label={t('body')} />
      <Submit form={form} label={t('send')} />
    </Screen>
  );
}
