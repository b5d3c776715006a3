import { create as createAxios } from 'axios';

import { AppError } from '../lib/errors';

const REQUEST_TIMEOUT_MS = 15_000;

let handleUnauthenticated;

/** Resolves with the response's body, and rejects with an `AppError`. */
export const client = createAxios({
  timeout: REQUEST_TIMEOUT_MS,
  paramsSerializer: { indexes: null },
});

client.interceptors.response.use(
  (response) => response.data,
  ({ response, config, message }) => {
    if (!response) {
      throw new AppError({ code: 'network_unavailable', message });
    }
    // A late answer to the previous user's request must not sign out the current user.
    const { Authorization } = getAuthorizationHeaders();
    if (
      response.status === 401 &&
      Authorization &&
      config.headers.Authorization === Authorization
    ) {
      handleUnauthenticated();
    }
    throw createResponseError(response.status, response.data);
  },
);

/** `body` is not an `ErrorResponse` if a proxy answered instead of the API. */
export function createResponseError(status, body) {
  return new AppError(
    body?.code ? body : { code: 'server_error', message: `HTTP status ${status}` },
  );
}

export function configureClient({ apiUrl, onUnauthenticated }) {
  client.defaults.baseURL = apiUrl;
  handleUnauthenticated = onUnauthenticated;
}

export function setClientToken(token) {
  client.defaults.headers.common.Authorization = token && `Bearer ${token}`;
}

export function getAuthorizationHeaders() {
  return { Authorization: client.defaults.headers.common.Authorization };
}

/** Makes a URL from a response, such as a signed media URL, absolute. */
export const resolveApiUrl = (url) => client.getUri({ url });
