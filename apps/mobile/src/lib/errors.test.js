import { MESSAGES_BY_CODE } from './errors';
import openApiDocument from '../../../server/openapi.json';

test("each of the server's error codes has a Thai message", () => {
  const serverCodes = openApiDocument.components.schemas.ErrorCode.enum;

  expect(serverCodes.filter((code) => !MESSAGES_BY_CODE[code])).toEqual([]);
});
