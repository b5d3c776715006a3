import liff from '@line/liff';
import { LiffMockPlugin } from '@line/liff-mock';

/** With a `login`, behaves as LINE's browser does for that user. */
export async function initializeMockLiff(login) {
  liff.use(new LiffMockPlugin());
  await liff.init({ liffId: 'stand-in', mock: true });
  liff.$mock.set({
    isInClient: Boolean(login),
    isLoggedIn: Boolean(login),
    getIDToken: login,
    getAccessToken: login,
  });
  return liff;
}
