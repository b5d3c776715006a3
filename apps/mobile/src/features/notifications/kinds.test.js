import { KINDS } from './kinds';
import openApi from '../../../../server/openapi.json';

test("each of the server's notification kinds is handled", () => {
  const serverKinds = openApi.components.schemas.NotificationKind.enum;

  expect(Object.keys(KINDS)).toEqual(expect.arrayContaining(serverKinds));
});
