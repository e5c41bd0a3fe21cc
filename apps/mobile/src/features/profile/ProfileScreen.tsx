import { useNavigation } from '@react-navigation/native';
import { useSync } from '../../api/sync';
import { signOut } from '../../session/session';
import { LinkRow, RowGroup, Section } from '../../ui/Card';
import { TabScreen } from '../../ui/Screen';
import { Loaded } from '../../ui/states';
import { Text } from '../../ui/Text';
import { LockToggle } from '../lock';
import { YourData } from '../privacy';
import { SignOutButton } from '../unsent-work';
import { Details } from './Details';
import { Settings } from './Settings';
import { StatementRows } from './StatementLinks';
import { useProfileTexts } from './texts';

export function ProfileScreen() {
  const t = useProfileTexts();
  const sync = useSync();
  const navigation = useNavigation();
  return (
    <TabScreen title={t('profile')}>
      <Loaded query={sync}>{(customer) => <Details customer={customer} />}</Loaded>
      <Section title={t('security')}>
        <LockToggle />
        <RowGroup>
          <LinkRow onPress={() => navigation.navigate('ChangePassword')}>
            <Text>{t('changePassword')}</Text>
          </LinkRow>
          <LinkRow onPress={() => navigation.navigate('Devices')}>
            <Text>{t('devices')}</Text>
          </LinkRow>
        </RowGroup>
      </Section>
      <Settings />
      <YourData />
      <Section title={t('legal')}>
        <StatementRows />
      </Section>
      <SignOutButton label={t('signOut')} onPress={signOut} />
    </TabScreen>
  );
}
