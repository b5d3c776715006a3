import { screen } from '@testing-library/react-native';

import { createUser } from '../support/factories';
import { launchApp, server } from './support/app';

test('the end of a session deletes the cached files', async () => {
  const customer = await createUser(server);
  await customer.delete('/auth/session');

  const { files } = launchApp({ user: customer });

  await screen.findByRole('button', { name: 'ล็อกอินด้วย LINE' });
  expect(files.clearCache).toHaveBeenCalled();
});
