import { signInCustomer } from '@insurance/test-support/clients';
import { waitFor } from '@testing-library/react-native';
import { keychain } from './fakes/secure-store';
import { expectText, openTab, press, signIn, usePhone } from './phone';

const demo = usePhone();

test('check 12, data deletion: a confirmation shows and the session ends', async () => {
  const otherDevice = await signInCustomer(demo.url);
  await signIn();
  await openTab('Profile');
  await press('Request data deletion');
  await expectText(/^This does not cancel your cover/);
  await press('I want my data to be deleted', 'checkbox');
  await press('Request deletion');

  await expectText(/^We have your deletion request/);
  await waitFor(() => expect([...keychain.values.keys()]).toEqual([]));
  expect((await otherDevice.raw('{ me { id } }')).status).toBe(401);
});
