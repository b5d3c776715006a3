import { client } from '@tamnat/mobile/src/api/client';

/** Makes the app's next POST take effect on the server as `user`, and then fail in the app. */
export function dropNextPostResponse(user) {
  jest.spyOn(client, 'post').mockImplementationOnce(async (url, body) => {
    await user.post(url, body);
    throw new Error(`the response to ${url} was dropped`);
  });
}
