const TOKEN_KEY = 'tamnat.token';

/** @param {import('.').LiffState} liffState */
export function createTokenStorage({ liff, isInitialized }) {
  const lineUserId = isInitialized && liff.isInClient() ? liff.getDecodedIDToken()?.sub : undefined;
  return {
    /** Withholds a token that was stored while another user was logged in to the LINE app. */
    async getToken() {
      const stored = JSON.parse(localStorage.getItem(TOKEN_KEY));
      const isOtherUser = lineUserId && stored?.lineUserId && stored.lineUserId !== lineUserId;
      return stored && !isOtherUser ? stored.token : null;
    },
    setToken: async (token) =>
      localStorage.setItem(TOKEN_KEY, JSON.stringify({ token, lineUserId })),
    deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
  };
}
