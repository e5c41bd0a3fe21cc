import { addressLines } from '@insurance/domain/address';
import { languages } from '@insurance/domain/formats';
import { useSync, type Customer } from '../../api/sync';
import { languageNames, setLanguage, useFormats, useLanguage } from '../../language/language';
import { signOut } from '../../session/session';
import { FactRow, RowGroup, Section } from '../../ui/Card';
import { RadioGroup } from '../../ui/Choice';
import { TabScreen } from '../../ui/Screen';
import { Loaded } from '../../ui/states';
import { SignOutButton } from '../unsent-work';
import { useProfileTexts } from './texts';

function Details({ customer }: { customer: Customer }) {
  const t = useProfileTexts();
  const format = useFormats();
  const { name, customerNumber, birthDate, address, phone, email } = customer;
  return (
    <Section title={name}>
      <RowGroup>
        <FactRow label={t('customerNumber')} value={customerNumber} />
        {birthDate && <FactRow label={t('birthDate')} value={format.day(birthDate)} />}
        <FactRow label={t('address')} value={addressLines(address).join(', ') || t('notOnFile')} />
        <FactRow label={t('phone')} value={phone ?? t('notOnFile')} />
        <FactRow label={t('email')} value={email ?? t('notOnFile')} />
      </RowGroup>
    </Section>
  );
}

export function ProfileScreen() {
  const t = useProfileTexts();
  const sync = useSync();
  const language = useLanguage();
  return (
    <TabScreen title={t('profile')}>
      <Loaded query={sync}>{(customer) => <Details customer={customer} />}</Loaded>
      <Section title={t('language')}>
        <RadioGroup
          label={t('language')}
          options={languages.map((value) => ({ value, label: languageNames[value] }))}
          value={language}
          onChange={setLanguage}
        />
      </Section>
      <SignOutButton label={t('signOut')} onPress={signOut} />
    </TabScreen>
  );
}
