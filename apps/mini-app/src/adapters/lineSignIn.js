/** LIFF obtains tokens only while a page loads, so a login ends on the next page load. */
import { AppError } from '@tamnat/mobile/src/lib/errors';

const PENDING_LOGIN_KEY = 'tamnat.pendingLogin';

function consumePendingLogin() {
  const isPending = sessionStorage.getItem(PENDING_LOGIN_KEY) !== null;
  sessionStorage.removeItem(PENDING_LOGIN_KEY);
  return isPending;
}

function startLogin({ liff, isInitialized }) {
  sessionStorage.setItem(PENDING_LOGIN_KEY, 'true');
  // LIFF stays logged in for 12 hours, although its ID token expires after one.
  if (isInitialized && liff.isLoggedIn()) {
    liff.logout();
  }
  if (isInitialized && !liff.isInClient()) {
    liff.login({ redirectUri: location.href });
  } else {
    // Runs liff.init again, which is also the only way to log in inside LINE.
    location.reload();
  }
}

function readCredentials({ liff, isInitialized }) {
  if (!isInitialized) {
    throw new AppError({ code: 'line_unavailable', message: 'liff.init failed' });
  }
  return { idToken: liff.getIDToken(), accessToken: liff.getAccessToken() };
}

/** Outside LINE an earlier login is never reused, since the browser may be shared. */
function hasReusableToken({ liff, isInitialized }) {
  return isInitialized && liff.isInClient() && liff.getDecodedIDToken()?.exp * 1000 > Date.now();
}

/** @param {import('.').LiffState} liffState */
export function createLineSignIn(liffState) {
  const { liff, isInitialized } = liffState;
  const wasLoginPending = consumePendingLogin();
  // A result is read once, even a failed one, so that a login never restarts without a tap.
  let hasLoginResult = isInitialized
    ? wasLoginPending && (liff.isInClient() || liff.isLoggedIn())
    : wasLoginPending || liff.isInClient();

  return {
    get isAutomatic() {
      return hasLoginResult || liff.isInClient();
    },

    async getCredentials() {
      if (!hasLoginResult && !hasReusableToken(liffState)) {
        startLogin(liffState);
        return null;
      }
      hasLoginResult = false;
      return readCredentials(liffState);
    },
  };
}
