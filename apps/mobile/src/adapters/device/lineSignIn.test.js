import { openAuthSessionAsync } from 'expo-web-browser';

import { lineSignIn } from './lineSignIn';
import { startLineAuthorization } from '../../api/accounts';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('../../api/accounts', () => ({ startLineAuthorization: jest.fn() }));

function queueRedirect(query) {
  openAuthSessionAsync.mockResolvedValueOnce({
    type: 'success',
    url: `tamnat://line-callback?${query}`,
  });
}

beforeEach(() => {
  startLineAuthorization.mockResolvedValue({
    authorizationUrl: '/authorize',
    state: 's1',
    codeVerifier: 'v1',
  });
});

test('the code is returned with the verifier that the app holds', async () => {
  queueRedirect('code=c1&state=s1');

  expect(await lineSignIn.getCredentials()).toEqual({
    code: 'c1',
    state: 's1',
    codeVerifier: 'v1',
  });
});

test('declining consent is a cancellation', async () => {
  queueRedirect('error=ACCESS_DENIED');

  expect(await lineSignIn.getCredentials()).toBeNull();
});

test('a mismatched state is retried without automatic login', async () => {
  queueRedirect('code=c1&state=other');
  queueRedirect('code=c2&state=s1');

  await lineSignIn.getCredentials();

  expect(startLineAuthorization).toHaveBeenLastCalledWith({
    returnUrl: 'tamnat://line-callback',
    disableAutoLogin: true,
  });
});

test('a second mismatched state is refused', async () => {
  queueRedirect('code=c1&state=other');
  queueRedirect('code=c2&state=other');

  await expect(lineSignIn.getCredentials()).rejects.toMatchObject({ code: 'line_rejected' });
});
