const INIT_TIMEOUT_MS = 15_000;

/** Does what a successful `liff.init` does to the URL: opens the linked path, and drops the tokens. */
function restoreLinkedUrl() {
  const linkedPath =
    new URLSearchParams(location.search).get('liff.state') ?? location.pathname + location.search;
  history.replaceState(null, '', `${location.origin}/${linkedPath.replace(/^\/+/, '')}`);
}

/** Resolves with the error if `liff.init` fails or times out, and otherwise with null. */
export async function initializeLiff(liff, liffId) {
  const timeout = new Promise((_, reject) => {
    setTimeout(reject, INIT_TIMEOUT_MS, new Error(`liff.init exceeded ${INIT_TIMEOUT_MS} ms`));
  });
  try {
    await Promise.race([liff.init({ liffId }), timeout]);
    return null;
  } catch (error) {
    restoreLinkedUrl();
    return error;
  }
}
