import { createURL } from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';

import { startLineAuthorization } from '../../api/accounts';
import { resolveApiUrl } from '../../api/client';
import { AppError } from '../../lib/errors';

async function requestCredentials({ disableAutoLogin }) {
  const returnUrl = createURL('line-callback');
  const { authorizationUrl, state, codeVerifier } = await startLineAuthorization({
    returnUrl,
    disableAutoLogin,
  });
  const result = await openAuthSessionAsync(resolveApiUrl(authorizationUrl), returnUrl);
  if (result.type !== 'success') {
    return null;
  }

  const params = new URL(result.url).searchParams;
  const error = params.get('error');
  if (error?.toUpperCase() === 'ACCESS_DENIED') {
    return null;
  }
  if (!error && params.get('state') === state) {
    return { code: params.get('code'), state, codeVerifier };
  }
  // LINE signals a failed automatic login only by returning another state.
  if (!error && !disableAutoLogin) {
    return requestCredentials({ disableAutoLogin: true });
  }
  throw new AppError({
    code: 'line_rejected',
    message: `LINE returned ${error ?? 'another state'}`,
  });
}

export const lineSignIn = {
  isAutomatic: false,
  getCredentials: () => requestCredentials({ disableAutoLogin: false }),
};
