import { LiffMockPlugin } from '@line/liff-mock';
import { liff } from '@tamnat/mini-app/src/liff';

const CALLBACK_PATH = '/stand-in-callback';
const LOGOUT_COUNT_KEY = 'standIn.logoutCount';
// The server's stand-in rejects this ID token as expired, and takes any other as a login id.
const EXPIRED_ID_TOKEN = 'expired';
const ID_TOKEN_LIFETIME_SECONDS = 3600;

const getLogoutCount = () => Number(sessionStorage.getItem(LOGOUT_COUNT_KEY));

/** Returns the login id that was chosen on the stand-in LINE page, or null. */
function consumeCallback() {
  if (location.pathname !== CALLBACK_PATH) {
    return null;
  }
  const params = new URLSearchParams(location.search);
  history.replaceState(null, '', params.get('state'));
  return params.get('code');
}

function buildTokenData(loginId, isExpired) {
  const exp = isExpired ? 0 : Date.now() / 1000 + ID_TOKEN_LIFETIME_SECONDS;
  return {
    isLoggedIn: loginId !== null,
    getAccessToken: loginId,
    getIDToken: isExpired ? EXPIRED_ID_TOKEN : loginId,
    getDecodedIDToken: { sub: loginId, exp },
  };
}

/**
 * LINE's LIFF Mock, plus the redirects that it lacks.
 *
 * @param {object} options
 * @param {string} options.apiUrl The server with the stand-in LINE page.
 * @param {string} [options.login] Runs inside LINE as this user. Without it, runs outside LINE.
 * @param {boolean} [options.failsInit]
 * @param {number} [options.expiredTokenCount] How many logins yield an expired ID token.
 * @param {object} [options.mockData] Results of other LIFF methods, by name.
 */
export function createStandInLiff({ apiUrl, login, failsInit, expiredTokenCount = 0, mockData }) {
  liff.use(new LiffMockPlugin());
  const overrides = {
    async init(config) {
      if (failsInit) {
        throw new Error('INIT_FAILED');
      }
      await liff.init({ ...config, mock: true });
      const isExpired = getLogoutCount() < expiredTokenCount;
      liff.$mock.set({ ...buildTokenData(login ?? consumeCallback(), isExpired), ...mockData });
    },
    isInClient: () => Boolean(login),
    login({ redirectUri }) {
      const params = { redirect_uri: location.origin + CALLBACK_PATH, state: redirectUri };
      location.assign(`${apiUrl}/dev/line/authorize?${new URLSearchParams(params)}`);
    },
    logout: () => sessionStorage.setItem(LOGOUT_COUNT_KEY, getLogoutCount() + 1),
    openWindow: ({ url }) => window.open(url),
    shareTargetPicker: async ([{ text }]) => console.info(`shareTargetPicker: ${text}`),
  };
  return Object.setPrototypeOf(overrides, liff);
}
